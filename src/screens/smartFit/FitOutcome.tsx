import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { PlanChanges } from '../../components/PlanChanges';
import type { FitResult } from '../../domain/talk/fitTalkToTarget';
import type { Section } from '../../domain/talk/Talk';
import { formatDuration } from '../../domain/time/formatDuration';

type FitOutcomeProps = {
  sections: Section[];
  result: FitResult<Section>;
  onChangeTarget: (targetSec: number) => void;
};

/** Each section's old and new time, or the reason why the target cannot be met. */
export function FitOutcome({ sections, result, onChangeTarget }: FitOutcomeProps): ReactElement {
  const { t } = useTranslation();
  if (result.ok) {
    return (
      <Card>
        <PlanChanges oldSections={sections} newSections={result.sections} />
      </Card>
    );
  }
  if (result.reason === 'noFlexibleSections') {
    return <Banner tone="danger" message={t('editor.smartFit.noFlexibleSections')} />;
  }
  const duration = formatDuration(result.minTargetSec);
  return (
    <Banner
      tone="danger"
      message={t('editor.smartFit.tooShort', { duration })}
      action={{
        label: t('editor.smartFit.useMinimum', { duration }),
        onPress: () => onChangeTarget(result.minTargetSec),
      }}
    />
  );
}
