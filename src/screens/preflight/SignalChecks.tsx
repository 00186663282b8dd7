import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../components/ServicesContext';
import { PREFLIGHT_CHECKS, type PreflightCheck, type PreflightResult } from '../../domain/run/Run';
import type { RunZone } from '../../domain/run/RunPlan';
import { ColourFlash } from './ColourFlash';
import { SignalCheckRow } from './SignalCheckRow';

const EMPTY_RESULT: PreflightResult = { visual: null, haptic: null, audio: null };

type SignalChecksProps = {
  zones: RunZone[];
  result: PreflightResult | null;
  onChange: (result: PreflightResult) => void;
};

/** Marking a check starts the next one that has no result. */
export function SignalChecks({ zones, result, onChange }: SignalChecksProps): ReactElement {
  const { t } = useTranslation();
  const { audio, haptics, logError } = useServices();
  const [activeCheck, setActiveCheck] = useState<PreflightCheck>();
  const [isFlashShown, setIsFlashShown] = useState(false);
  const closeFlash = useCallback(() => setIsFlashShown(false), []);
  const currentResult = result ?? EMPTY_RESULT;

  function startCheck(check: PreflightCheck | undefined): void {
    setActiveCheck(check);
    if (check === 'visual') setIsFlashShown(true);
    if (check === 'haptic') haptics.playPattern('double');
    if (check === 'audio') {
      audio.playTone('warning').catch((error: unknown) => logError('Play tone', error));
    }
  }

  function markCheck(check: PreflightCheck, hasPassed: boolean): void {
    const newResult = { ...currentResult, [check]: hasPassed };
    onChange(newResult);
    startCheck(PREFLIGHT_CHECKS.find((candidate) => newResult[candidate] === null));
  }

  return (
    <>
      <RowGroup title={t('preflight.checks.title')}>
        {PREFLIGHT_CHECKS.map((check) => (
          <SignalCheckRow
            key={check}
            check={check}
            hasPassed={currentResult[check]}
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
