import type { ClockReading } from '../time/ClockReading';
import { getIntervalMs } from '../time/getIntervalMs';
import type { RunAnchor } from './RunAnchor';

export const ABANDONMENT_TIMEOUT_MS = 6 * 3600 * 1000;

/** Returns an unfinished run's `atMs` at `reading`, or `null` if the run counts as abandoned. */
export function getResumedAtMs(anchor: RunAnchor, reading: ClockReading): number | null {
  const inactiveMs = getIntervalMs(anchor, reading);
  return inactiveMs > ABANDONMENT_TIMEOUT_MS ? null : Math.round(anchor.atMs + inactiveMs);
}
