import type { TalkContent } from '../talk/createTalkContent';
import type { RunResult } from './getRunResult';
import { getTotalSamples, MIN_PATTERN_SAMPLE_COUNT } from './resultSamples';

type FinishRange = { minSec: number; maxSec: number; runCount: number };

/** Returns the range of the recent durations of `talk`, or `null` with too few samples. */
export function getFinishRange(
  talk: TalkContent,
  recentResults: readonly RunResult[],
): FinishRange | null {
  const durationsSec = getTotalSamples(recentResults, {
    targetSec: talk.targetSec,
    sectionIds: talk.sections.map(({ id }) => id),
  }).map(({ durationSec }) => durationSec);
  if (durationsSec.length < MIN_PATTERN_SAMPLE_COUNT) return null;
  return {
    minSec: Math.min(...durationsSec),
    maxSec: Math.max(...durationsSec),
    runCount: durationsSec.length,
  };
}
