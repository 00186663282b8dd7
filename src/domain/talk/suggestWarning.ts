import { DEFAULT_ZONES } from './defaultZones';
import { getThresholdSec } from './getThresholdSec';
import { NAMED_COLOURS } from './namedColours';
import type { Zone } from './Talk';

const HALFWAY_WARNING: Zone = {
  remainingPct: 50,
  colour: NAMED_COLOURS.blue,
  hapticPattern: 'short',
};

/** Returns a default warning whose time and colour no warning uses, or else a halfway warning. */
export function suggestWarning(warnings: readonly Zone[], targetSec: number): Zone {
  const isUnused = (candidate: Zone): boolean =>
    warnings.every(
      (warning) =>
        warning.colour !== candidate.colour &&
        getThresholdSec(warning, targetSec) !== getThresholdSec(candidate, targetSec),
    );
  return DEFAULT_ZONES.slice(1).find(isUnused) ?? HALFWAY_WARNING;
}
