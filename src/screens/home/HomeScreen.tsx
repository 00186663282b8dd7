import FileInput from 'lucide-react-native/icons/file-input';
import Presentation from 'lucide-react-native/icons/presentation';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { SplitRow } from '../../components/SplitRow';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import type { ScreenProps } from '../../navigation/routes';
import { useTalkFiles } from '../../navigation/useTalkFiles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { CurrentRunCard } from './CurrentRunCard';
import { NewTalkButtons } from './NewTalkButtons';
import { QuickStartCard } from './QuickStartCard';
import { TalkCard } from './TalkCard';

export const HomeScreen = observer(function HomeScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore, talkStore } = useStores();
  const { importTalk } = useTalkFiles();
  return (
    <ListScreen
      data={talkStore.activeTalks}
      renderItem={({ item }) => <TalkCard talk={item} />}
      beforeItems={
        <>
          <CurrentRunCard />
          <QuickStartCard />
          <SplitRow style={styles.quotaRow}>
            <AppText variant="caption" colour="textSecondary">
              {t('home.quota', {
                talkCount: talkStore.activeTalks.length,
                limit: TIER_LIMITS[entitlementStore.tier].maxTalkCount,
              })}
            </AppText>
            {talkStore.archivedTalks.length > 0 && (
              <Button
                variant="text"
                label={t('common.screenTitles.ArchivedTalks')}
                onPress={() => navigation.navigate('ArchivedTalks')}
              />
            )}
          </SplitRow>
        </>
      }
      ListEmptyComponent={
        <StateMessage
          Icon={Presentation}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        />
      }
      afterItems={
        <View style={styles.importRow}>
          <Button
            variant="text"
            Icon={FileInput}
            label={t('home.importTalk')}
            onPress={importTalk}
          />
        </View>
      }
      footer={<NewTalkButtons />}
    />
  );
});

const styles = StyleSheet.create({
  importRow: { alignItems: 'center' },
  quotaRow: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
