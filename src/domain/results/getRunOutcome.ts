import type { ResultTotals, RunResult } from './getRunResult';

/** A run that ended before this share of its target is left out of every total. */
export const MIN_TARGET_SHARE = 0.5;

type RunOutcome = 'abandoned' | 'partial' | 'endedEarly' | 'complete';

export function isBelowMinTargetShare(result: ResultTotals): boolean {
  return result.durationSec < result.targetSec * MIN_TARGET_SHARE;
}

export function getRunOutcome(result: RunResult): RunOutcome {
  if (result.state === 'abandoned') return 'abandoned';
  if (result.isPartial) return 'partial';
  const hasUnreachedSection = result.sections.some(({ status }) => status === 'notReached');
  return hasUnreachedSection || isBelowMinTargetShare(result) ? 'endedEarly' : 'complete';
}
