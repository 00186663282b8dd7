import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ResultBadge } from '../../components/ResultBadge';
import { SectionTimeline } from '../../components/SectionTimeline';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import type { Talk } from '../../domain/talk/Talk';
import { joinDetails } from '../../i18n/joinDetails';
import { useAppNavigation } from '../../navigation/routes';
import { useTalkMenu } from '../../navigation/useTalkMenu';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

export const TalkCard = observer(function TalkCard({ talk }: { talk: Talk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showTalkMenu = useTalkMenu();
  const latestResults = useStores().savedRunStore.latestResults.value;
  const result = latestResults?.get(talk.id);
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('TalkEditor', { talkId: talk.id })}>
        <Card>
          <View style={styles.title}>
            <TitleRow title={talk.title} durationSec={talk.targetSec} />
          </View>
          <SectionTimeline sections={talk.sections} />
          <SplitRow>
            <AppText variant="caption" colour="textSecondary">
              {joinDetails([
                t('common.sectionCount', { count: talk.sections.length }),
                talk.speakers.length > 0 &&
                  t('common.speakerCount', { count: talk.speakers.length }),
              ])}
            </AppText>
            {result && <ResultBadge result={result} />}
            {!result && latestResults && <Badge label={t('home.notRehearsed')} />}
          </SplitRow>
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          Icon={Ellipsis}
          colour="textSecondary"
          label={t('home.talkMenu.label', { title: talk.title })}
          onPress={() => showTalkMenu(talk)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  title: { marginRight: MIN_TOUCH_SIZE - SPACING.lg },
  menuButton: { position: 'absolute', top: 3, right: 0 },
});
