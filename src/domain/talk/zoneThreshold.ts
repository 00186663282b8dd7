import { formatDuration } from '../time/formatDuration';
import type { FieldResult } from './FieldResult';
import { getThresholdSec } from './getThresholdSec';
import { MIN_DURATION_SEC, type Zone } from './Talk';
import { validateDuration } from './validateDuration';
import { validateInteger } from './validateInteger';

const MIN_WARNING_PCT = 1;
const MAX_WARNING_PCT = 99;

export const THRESHOLD_UNITS = ['percent', 'seconds'] as const;

export type ThresholdUnit = (typeof THRESHOLD_UNITS)[number];

/** The remaining time at which a zone starts. */
export type Threshold = { unit: ThresholdUnit; amount: number };

export function getThreshold(zone: Zone): Threshold {
  return 'remainingSec' in zone
    ? { unit: 'seconds', amount: zone.remainingSec }
    : { unit: 'percent', amount: zone.remainingPct };
}

export function setThreshold({ colour, hapticPattern }: Zone, { unit, amount }: Threshold): Zone {
  return unit === 'seconds'
    ? { remainingSec: amount, colour, hapticPattern }
    : { remainingPct: amount, colour, hapticPattern };
}

/** Expresses the threshold of `warning` in `unit`, as the nearest valid amount. */
export function convertThreshold(warning: Zone, unit: ThresholdUnit, targetSec: number): Zone {
  const remainingSec = getThresholdSec(warning, targetSec);
  const remainingPct = Math.round((100 * remainingSec) / targetSec);
  const amount =
    unit === 'seconds'
      ? Math.max(remainingSec, MIN_DURATION_SEC)
      : Math.min(Math.max(remainingPct, MIN_WARNING_PCT), MAX_WARNING_PCT);
  return setThreshold(warning, { unit, amount });
}

export function formatThreshold({ unit, amount }: Threshold): string {
  return unit === 'seconds' ? formatDuration(amount) : String(amount);
}

export function validateThreshold(text: string, unit: ThresholdUnit): FieldResult<number> {
  if (unit === 'seconds') return validateDuration(text);
  return validateInteger(text.trim().replace(/[%％]$/, ''), MIN_WARNING_PCT, MAX_WARNING_PCT);
}
