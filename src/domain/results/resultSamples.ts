import { getRunOutcome } from './getRunOutcome';
import type { RunResult, SectionResult } from './getRunResult';

// In this module, `recentResults` are ended runs of one talk. They and the samples are newest first.

/** The number of a talk's runs that are searched for samples. */
export const RECENT_RESULT_COUNT = 30;
export const MIN_PATTERN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 5;
const MIN_SPEAKING_TIME_RATIO = 0.1;

/** Two runs have comparable totals if they agree in these fields. */
type TalkStructure = { targetSec: number; sectionIds: string[] };

/** False also for a section that the user only tapped through. */
function isSpeakingTime({ status, section, actualSec }: SectionResult): boolean {
  return status === 'measured' && actualSec >= section.plannedSec * MIN_SPEAKING_TIME_RATIO;
}

/** A section that recovery cut was shortened on purpose, so its time is not typical. */
export function isSectionSample(sectionResult: SectionResult): boolean {
  return isSpeakingTime(sectionResult) && sectionResult.cutToSec === null;
}

export function getSectionSamples(
  recentResults: readonly RunResult[],
  sectionId: string,
): SectionResult[] {
  return recentResults
    .flatMap(({ sections }) => sections.filter(({ section }) => section.id === sectionId))
    .filter(isSectionSample)
    .slice(0, MAX_SAMPLE_COUNT);
}

/** True if `result.durationSec` is the time that the whole talk took. */
export function isTotalSample(result: RunResult): boolean {
  const hasSkippedSection = result.sections.some(({ status }) => status === 'skipped');
  return getRunOutcome(result) === 'complete' && !hasSkippedSection;
}

function hasStructure(result: RunResult, { targetSec, sectionIds }: TalkStructure): boolean {
  return (
    result.targetSec === targetSec &&
    result.sections.length === sectionIds.length &&
    result.sections.every(({ section }) => sectionIds.includes(section.id))
  );
}

export function getTotalSamples(
  recentResults: readonly RunResult[],
  structure: TalkStructure,
): RunResult[] {
  return recentResults
    .filter((result) => isTotalSample(result) && hasStructure(result, structure))
    .slice(0, MAX_SAMPLE_COUNT);
}
