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
  const pendingKeys = getRunSignals(runPlan, previousProgress)
    .filter((signal) => signal.elapsedSec * 1000 > previousProgress.elapsedMs)
    .map((signal) => signal.key);
  const dueSignals = getRunSignals(runPlan, progress).filter(
    (signal) => signal.elapsedSec * 1000 <= progress.elapsedMs && pendingKeys.includes(signal.key),
  );
  return dueSignals.find((signal) => signal.hapticPattern !== 'none') ?? dueSignals[0] ?? null;
}
