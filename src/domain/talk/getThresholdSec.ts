import type { Zone } from './Talk';

/** Returns the remaining time at which `zone` starts in a talk of `targetSec`. */
export function getThresholdSec(zone: Zone, targetSec: number): number {
  return 'remainingSec' in zone
    ? zone.remainingSec
    : Math.round((targetSec * zone.remainingPct) / 100);
}
