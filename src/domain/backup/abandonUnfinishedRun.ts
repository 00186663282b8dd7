import { getRunProgress } from '../run/getRunProgress';
import type { Run } from '../run/Run';

/** A backup has no clock reading from which to resume a run, so that run is abandoned at `atMs`. */
export function abandonUnfinishedRun(run: Run, atMs: number): Run {
  const isFinished =
    run.abandonedAtMs !== null || getRunProgress(run.plan, run.events, atMs).state === 'ended';
  return isFinished ? run : { ...run, abandonedAtMs: atMs };
}
