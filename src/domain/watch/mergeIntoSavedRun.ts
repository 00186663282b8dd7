import { getRunProgress } from '../run/getRunProgress';
import type { Run } from '../run/Run';
import { getNewEvents } from './getNewEvents';
import type { RunSnapshot } from './WatchMessage';

/** Events from a watch, and an `atMs` that the run is known to have reached there. */
export type RunUpdate = Pick<RunSnapshot, 'events' | 'atMs'>;

/**
 * Merges `update` into a run that the phone is not timing. Until its end arrives, such a run is
 * abandoned as of its last known activity, so it is in History even if the watch never returns.
 */
export function mergeIntoSavedRun(run: Run, update: RunUpdate): Run {
  const events = [...run.events, ...getNewEvents(run.events, update.events)];
  const lastAtMs = Math.max(run.abandonedAtMs ?? 0, update.atMs, ...events.map(({ atMs }) => atMs));
  const hasEnded = getRunProgress(run.plan, events, lastAtMs).state === 'ended';
  return { ...run, events, abandonedAtMs: hasEnded ? null : lastAtMs };
}
