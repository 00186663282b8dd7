import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../components/ServicesContext';
import type { PreflightResult } from '../../domain/run/Run';
import type { RunZone } from '../../domain/run/RunPlan';
import { ColourFlash } from './ColourFlash';
import { SignalCheckRow } from './SignalCheckRow';

type Check = keyof PreflightResult;

const CHECKS: Check[] = ['visual', 'haptic', 'audio'];
const EMPTY_RESULT: PreflightResult = { visual: null, haptic: null, audio: null };

type SignalChecksProps = {
  zones: RunZone[];
  result: PreflightResult | null;
  onChange: (result: PreflightResult) => void;
};

/** Marking a check starts the next one that has no verdict. */
export function SignalChecks({ zones, result, onChange }: SignalChecksProps): ReactElement {
  const { t } = useTranslation();
  const { audio, haptics, logError } = useServices();
  const [activeCheck, setActiveCheck] = useState<Check>();
  const [isFlashShown, setIsFlashShown] = useState(false);
  const closeFlash = useCallback(() => setIsFlashShown(false), []);
  const verdicts = result ?? EMPTY_RESULT;

  function startCheck(check: Check | undefined): void {
    setActiveCheck(check);
    if (check === 'visual') setIsFlashShown(true);
    if (check === 'haptic') haptics.playPattern('double');
    if (check === 'audio') {
      audio.playTone('warning').catch((error: unknown) => logError('Play tone', error));
    }
  }

  function markCheck(check: Check, hasPassed: boolean): void {
    const newVerdicts = { ...verdicts, [check]: hasPassed };
    onChange(newVerdicts);
    startCheck(CHECKS.find((candidate) => newVerdicts[candidate] === null));
  }

  return (
    <>
      <RowGroup title={t('preflight.checks.title')}>
        {CHECKS.map((check) => (
          <SignalCheckRow
            key={check}
            check={check}
            hasPassed={verdicts[check]}
            isActive={check === activeCheck}
            onStart={() => startCheck(check)}
            onMark={(hasPassed) => markCheck(check, hasPassed)}
          />
        ))}
      </RowGroup>
      {isFlashShown && <ColourFlash zones={zones} onClose={closeFlash} />}
    </>
  );
}
