import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FinishTimeField } from '../../components/FinishTimeField';
import { ProBadge } from '../../components/ProBadge';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useFinishTime } from '../../components/useFinishTime';
import { createRunSetup } from '../../domain/run/RunSetup';
import type { Talk } from '../../domain/talk/Talk';
import { useTierGate } from '../../navigation/useTierGate';
import { FitPreview } from './FitPreview';
import { PreflightForm } from './PreflightForm';

export function LivePreflight({ talk }: { talk: Talk }): ReactElement {
  const { t } = useTranslation();
  const { ensureFeature } = useTierGate();
  const [hasFinishTime, setHasFinishTime] = useState(false);
  const [shouldFit, setShouldFit] = useState(false);
  const finishTime = useFinishTime(talk.targetSec);
  const resolvedFinish = hasFinishTime && finishTime.result.ok ? finishTime.result : null;
  const setup = createRunSetup({
    talk: { ...talk, targetSec: resolvedFinish?.targetSec ?? talk.targetSec },
    talkId: talk.id,
    finishTime: resolvedFinish && { wallMs: resolvedFinish.wallMs, shouldFit },
  });

  return (
    <PreflightForm setup={setup} isValid={!hasFinishTime || resolvedFinish !== null}>
      <RowGroup>
        <SwitchRow
          label={t('preflight.useFinishTime')}
          isChecked={hasFinishTime}
          onChange={setHasFinishTime}
        />
        {hasFinishTime && <FinishTimeField finishTime={finishTime} />}
        {resolvedFinish && (
          <SwitchRow
            label={t('preflight.fit.label')}
            description={t('preflight.fit.description')}
            isChecked={shouldFit}
            onChange={(isChecked) => setShouldFit(isChecked && ensureFeature('smartFit'))}
          >
            <ProBadge feature="smartFit" />
          </SwitchRow>
        )}
        {resolvedFinish && shouldFit && (
          <FitPreview talk={talk} targetSec={resolvedFinish.targetSec} />
        )}
      </RowGroup>
    </PreflightForm>
  );
}
