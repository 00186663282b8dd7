import type { RunSection } from '../../run/RunPlan';
import { getMedianSec } from '../getMedianSec';
import type { RunResult } from '../getRunResult';
import { getSectionSamples, isSectionSample, MIN_PATTERN_SAMPLE_COUNT } from '../resultSamples';
import type { SectionNote } from './CoachNote';
import { getMinDeviationSec, isPattern } from './coachThresholds';

const MIN_WIDE_RANGE_SEC = 30;
const MIN_WIDE_RANGE_RATIO = 0.4;

/** `deviationSec` is the section's typical distance from its plan. */
type SectionPattern = { note: SectionNote; deviationSec: number };

function findRepeatedDeviation(
  kind: 'runsLong' | 'runsShort',
  { id, name, plannedSec }: RunSection,
  samplesSec: number[],
): SectionPattern | undefined {
  const minDeviationSec = getMinDeviationSec(plannedSec);
  const matchesSec = samplesSec.filter((sampleSec) =>
    kind === 'runsLong'
      ? sampleSec >= plannedSec + minDeviationSec
      : sampleSec <= plannedSec - minDeviationSec,
  );
  if (!isPattern(matchesSec.length, samplesSec.length)) return undefined;
  const medianSec = getMedianSec(matchesSec);
  const frequency = { matchCount: matchesSec.length, runCount: samplesSec.length };
  return {
    note: { kind, sectionId: id, sectionName: name, plannedSec, medianSec, ...frequency },
    deviationSec: Math.abs(medianSec - plannedSec),
  };
}

function findWideRange(
  { id, name, plannedSec }: RunSection,
  samplesSec: number[],
): SectionPattern | undefined {
  const runCount = samplesSec.length;
  if (runCount < MIN_PATTERN_SAMPLE_COUNT) return undefined;
  const range = { minSec: Math.min(...samplesSec), maxSec: Math.max(...samplesSec) };
  const rangeSec = range.maxSec - range.minSec;
  if (rangeSec < Math.max(MIN_WIDE_RANGE_SEC, plannedSec * MIN_WIDE_RANGE_RATIO)) return undefined;
  return {
    note: { kind: 'varies', sectionId: id, sectionName: name, plannedSec, runCount, ...range },
    deviationSec: rangeSec / 2,
  };
}

function findSectionPattern(
  section: RunSection,
  recentResults: readonly RunResult[],
): SectionPattern | undefined {
  // A time that was measured against another `plannedSec` is not comparable.
  const samplesSec = getSectionSamples(recentResults, section.id)
    .filter((sample) => sample.section.plannedSec === section.plannedSec)
    .map((sample) => sample.actualSec);
  return (
    findRepeatedDeviation('runsLong', section, samplesSec) ??
    findRepeatedDeviation('runsShort', section, samplesSec) ??
    findWideRange(section, samplesSec)
  );
}

/** Returns at most one note per section that `result` measured, the largest deviation first. */
export function findSectionPatternNotes(
  result: RunResult,
  recentResults: readonly RunResult[],
): SectionNote[] {
  return result.sections
    .filter(isSectionSample)
    .flatMap(({ section }) => findSectionPattern(section, recentResults) ?? [])
    .sort((first, second) => second.deviationSec - first.deviationSec)
    .map(({ note }) => note);
}
