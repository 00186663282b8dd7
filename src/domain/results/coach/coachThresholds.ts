import type { RunResult } from '../getRunResult';
import { MIN_PATTERN_SAMPLE_COUNT } from '../resultSamples';

export const MIN_DEVIATION_SEC = 10;
const MIN_DEVIATION_RATIO = 0.1;
const FAR_UNDER_TARGET_RATIO = 0.8;
const MIN_PATTERN_RATIO = 0.75;

/** Returns the smallest difference from `plannedSec` that counts toward a pattern. */
export function getMinDeviationSec(plannedSec: number): number {
  return Math.max(MIN_DEVIATION_SEC, Math.round(plannedSec * MIN_DEVIATION_RATIO));
}

export function isFarUnderTarget({ durationSec, targetSec }: RunResult): boolean {
  return durationSec < targetSec * FAR_UNDER_TARGET_RATIO;
}

export function isPattern(matchCount: number, sampleCount: number): boolean {
  return matchCount >= MIN_PATTERN_SAMPLE_COUNT && matchCount >= sampleCount * MIN_PATTERN_RATIO;
}
