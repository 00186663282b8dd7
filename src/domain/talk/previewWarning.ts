import { getCurrentZone } from '../run/getCurrentZone';
import { resolveZones } from '../run/resolveZones';
import type { ZoneLevel } from '../run/RunPlan';
import { getThresholdSec } from './getThresholdSec';
import type { Talk, Zone } from './Talk';

type WarningPreview = {
  remainingSec: number;
  level: ZoneLevel;
  isActiveAtStart: boolean;
  /** True if another warning starts at the same time, so that only one of them is shown. */
  hasDuplicateThreshold: boolean;
};

/** Describes `warning`, one of `talk.zones`, as a run of `talk` would apply it. */
export function previewWarning(talk: Talk, warning: Zone): WarningPreview {
  const runZones = resolveZones(talk.zones, talk.targetSec);
  const remainingSec = getThresholdSec(warning, talk.targetSec);
  const simultaneousWarnings = runZones
    .slice(1)
    .filter((zone) => zone.remainingSec === remainingSec);
  return {
    remainingSec,
    level: getCurrentZone(runZones, remainingSec * 1000).level,
    isActiveAtStart: remainingSec >= talk.targetSec,
    hasDuplicateThreshold: simultaneousWarnings.length > 1,
  };
}
