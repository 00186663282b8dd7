import { getThresholdSec } from '../talk/getThresholdSec';
import type { Zone } from '../talk/Talk';
import type { RunZone, ZoneLevel } from './RunPlan';

function getWarningLevel(warningIndex: number, warningCount: number): ZoneLevel {
  const laterWarningCount = warningCount - 1 - warningIndex;
  if (warningCount === 1 || laterWarningCount === 1) return 'wrapUp';
  return laterWarningCount === 0 ? 'finishNow' : 'headsUp';
}

/** Converts percentages to seconds of `targetSec`, sorts the warnings and assigns each a level. */
export function resolveZones(zones: readonly Zone[], targetSec: number): RunZone[] {
  const resolvedZones = zones.map((zone): RunZone => ({
    remainingSec: getThresholdSec(zone, targetSec),
    colour: zone.colour,
    hapticPattern: zone.hapticPattern,
    level: 'inTime',
  }));
  const warningZones = resolvedZones
    .slice(1)
    .sort((first, second) => second.remainingSec - first.remainingSec)
    .map((zone, index) => ({ ...zone, level: getWarningLevel(index, zones.length - 1) }));
  return [...resolvedZones.slice(0, 1), ...warningZones];
}
