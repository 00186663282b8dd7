import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '../../domain/talk/Talk';
import { formatDelta } from '../../domain/time/formatDelta';
import { formatDuration } from '../../domain/time/formatDuration';

const STEP_SECS = [-300, -60, 60, 300];

type TargetSteppersProps = { targetSec: number; onChange: (targetSec: number) => void };

/** Changes the target without the keyboard, which would cover the preview. */
export function TargetSteppers({ targetSec, onChange }: TargetSteppersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {STEP_SECS.map((stepSec) => {
        const newTargetSec = targetSec + stepSec;
        const duration = formatDuration(Math.abs(stepSec));
        return (
          <Button
            key={stepSec}
            variant="secondary"
            label={formatDelta(stepSec)}
            accessibilityLabel={t(
              stepSec > 0 ? 'editor.smartFit.longer' : 'editor.smartFit.shorter',
              { duration },
            )}
            isDisabled={newTargetSec < MIN_DURATION_SEC || newTargetSec > MAX_DURATION_SEC}
            onPress={() => onChange(newTargetSec)}
          />
        );
      })}
    </ButtonRow>
  );
}
