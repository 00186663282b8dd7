import { getElement } from '../getElement';
import type { RunProgress } from './getRunProgress';
import { getRunSignals, type RunSignal } from './getRunSignals';
import type { RunPlan } from './RunPlan';

/**
 * Returns the signal to play on the change from `previousProgress` to `progress`: one whose time
 * was in the future and no longer is. Of several, it returns the first that vibrates.
 */
export function getDueSignal(
  runPlan: RunPlan,
  previousProgress: RunProgress,
  progress: RunProgress,
): RunSignal | null {
  const pendingSignals = getRunSignals(runPlan, previousProgress).filter(
    (signal) => signal.elapsedSec * 1000 > previousProgress.elapsedMs,
  );
  const dueSignals = getRunSignals(runPlan, progress).filter(
    (signal) =>
      signal.elapsedSec * 1000 <= progress.elapsedMs &&
      pendingSignals.some(({ key }) => key === signal.key),
  );

  // After an automatic advance, `progress` no longer lists the previous section's end.
  const previousSection = getElement(previousProgress.sections, previousProgress.sectionIndex);
  if (progress.autoAdvancedSectionIds.includes(previousSection.id)) {
    dueSignals.push(...pendingSignals.filter(({ kind }) => kind === 'sectionEnd'));
  }
  return dueSignals.find((signal) => signal.hapticPattern !== 'none') ?? dueSignals[0] ?? null;
}
