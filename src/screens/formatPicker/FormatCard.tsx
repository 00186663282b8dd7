import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { SectionTimeline } from '../../components/SectionTimeline';
import { SplitRow } from '../../components/SplitRow';
import { TitleRow } from '../../components/TitleRow';
import { createRunSetup } from '../../domain/run/RunSetup';
import { createTalkFromFormat, type FormatId } from '../../domain/talk/talkFormats';
import { formatDuration } from '../../domain/time/formatDuration';
import { useCreateTalk } from '../../navigation/useCreateTalk';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { SPACING } from '../../theme/metrics';

export function FormatCard({ formatId }: { formatId: FormatId }): ReactElement {
  const { t } = useTranslation();
  const createTalk = useCreateTalk();
  const launchRun = useLaunchRun();
  const title = t(`formats.names.${formatId}`);
  const talk = createTalkFromFormat(formatId, title, (key) => t(`formats.sections.${key}`));
  return (
    <Card>
      <View accessible style={styles.preview}>
        <TitleRow title={title} durationSec={talk.targetSec} />
        <SectionTimeline sections={talk.sections} />
        {talk.sections.map((section) => (
          <SplitRow key={section.id}>
            <AppText variant="caption">{section.name}</AppText>
            <AppText variant="caption" colour="textSecondary">
              {formatDuration(section.plannedSec)}
            </AppText>
          </SplitRow>
        ))}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('formats.runNow')}
          accessibilityLabel={`${t('formats.runNow')}: ${title}`}
          onPress={() => void launchRun(createRunSetup({ talk }))}
        />
        <Button
          variant="secondary"
          label={t('formats.createTalk')}
          accessibilityLabel={`${t('formats.createTalk')}: ${title}`}
          onPress={() => createTalk(talk)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
});
