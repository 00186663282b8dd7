import type { RunResult } from './getRunResult';

/** A run that ended before this fraction of its target is left out of every total. */
export const MIN_TARGET_RATIO = 0.5;

export type RunOutcome = 'abandoned' | 'partial' | 'endedEarly' | 'complete';

export function isBelowMinTargetRatio(durationSec: number, targetSec: number): boolean {
  return durationSec < targetSec * MIN_TARGET_RATIO;
}

export function getRunOutcome(result: RunResult): RunOutcome {
  if (result.state === 'abandoned') return 'abandoned';
  if (result.isPartial) return 'partial';
  const hasUnreachedSection = result.sections.some(({ status }) => status === 'notReached');
  const isTooShort = isBelowMinTargetRatio(result.durationSec, result.targetSec);
  return hasUnreachedSection || isTooShort ? 'endedEarly' : 'complete';
}
