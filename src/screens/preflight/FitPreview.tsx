import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { PlanChanges } from '../../components/PlanChanges';
import { fitTalkToTarget } from '../../domain/talk/fitTalkToTarget';
import type { Talk } from '../../domain/talk/Talk';
import { formatDuration } from '../../domain/time/formatDuration';
import { SPACING } from '../../theme/metrics';

export function FitPreview({ talk, targetSec }: { talk: Talk; targetSec: number }): ReactElement {
  const { t } = useTranslation();
  const result = fitTalkToTarget(talk, targetSec);
  return (
    <View style={styles.preview}>
      {result.ok ? (
        <PlanChanges oldSections={talk.sections} newSections={result.sections} />
      ) : (
        <Banner
          message={
            result.reason === 'targetTooShort'
              ? t('preflight.fit.tooShort', { duration: formatDuration(result.minTargetSec) })
              : t('preflight.fit.noFlexibleSections')
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: SPACING.lg },
});
