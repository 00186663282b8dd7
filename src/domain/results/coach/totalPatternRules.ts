import { getElement } from '../../getElement';
import { sumBy } from '../../sumBy';
import { getMedianSec } from '../getMedianSec';
import type { RunResult, SectionResult } from '../getRunResult';
import { MIN_PATTERN_SAMPLE_COUNT } from '../resultSamples';
import type { CoachNote, SectionNote } from './CoachNote';
import { isFarUnderTarget, isPattern, MIN_DEVIATION_SEC } from './coachThresholds';

// In this module, `samples` come from `getTotalSamples`, and `samples[0]` is the coached run.

const MAX_RUSHED_ENDING_RATIO = 0.75;
const MIN_TREND_SEC = 15;

export function findEarlyFinishNote(samples: readonly RunResult[]): CoachNote | undefined {
  const matches = samples.filter(isFarUnderTarget);
  if (!isPattern(matches.length, samples.length)) return undefined;
  const result = getElement(samples, 0);
  if (!isFarUnderTarget(result)) return undefined;
  return {
    kind: 'finishesEarly',
    medianSec: getMedianSec(matches.map(({ durationSec }) => durationSec)),
    targetSec: result.targetSec,
    matchCount: matches.length,
    runCount: samples.length,
  };
}

function getLastSection({ sections }: RunResult): SectionResult {
  return getElement(sections, sections.length - 1);
}

function hasRushedEnding(result: RunResult): boolean {
  const { section, status, actualSec } = getLastSection(result);
  const startDelaySec = sumBy(result.sections.slice(0, -1), ({ deltaSec }) => deltaSec);
  return (
    status === 'measured' &&
    startDelaySec >= MIN_DEVIATION_SEC &&
    actualSec <= section.plannedSec * MAX_RUSHED_ENDING_RATIO
  );
}

export function findRushedEndingNote(samples: readonly RunResult[]): SectionNote | undefined {
  const [result] = samples;
  if (!result) return undefined;
  const { id, name, plannedSec } = getLastSection(result).section;
  const comparableSamples = samples.filter((sample) => {
    const { section } = getLastSection(sample);
    return section.id === id && section.plannedSec === plannedSec;
  });
  const matches = comparableSamples.filter(hasRushedEnding);
  if (!isPattern(matches.length, comparableSamples.length)) return undefined;
  return {
    kind: 'rushedEnding',
    sectionId: id,
    sectionName: name,
    plannedSec,
    medianSec: getMedianSec(matches.map((match) => getLastSection(match).actualSec)),
    matchCount: matches.length,
    runCount: comparableSamples.length,
  };
}

/** Returns the length of the strictly rising or strictly falling prefix of `values`. */
function countMonotonicPrefix(values: readonly number[]): number {
  const stepSigns = values
    .slice(1)
    .map((value, index) => Math.sign(value - getElement(values, index)));
  const breakIndex = stepSigns.findIndex((sign) => sign === 0 || sign !== stepSigns[0]);
  return breakIndex === -1 ? values.length : breakIndex + 1;
}

/** Reports consecutive rehearsals that each ended closer to the target, or each further from it. */
export function findTrendNote(samples: readonly RunResult[]): CoachNote | undefined {
  const [result] = samples;
  if (result?.mode !== 'practice') return undefined;
  const rehearsals = samples.filter(({ mode }) => mode === 'practice');
  const runCount = countMonotonicPrefix(rehearsals.map(({ deltaSec }) => Math.abs(deltaSec)));
  if (runCount < MIN_PATTERN_SAMPLE_COUNT) return undefined;

  const oldestResult = getElement(rehearsals, runCount - 1);
  const improvementSec = Math.abs(oldestResult.deltaSec) - Math.abs(result.deltaSec);
  if (Math.abs(improvementSec) < MIN_TREND_SEC) return undefined;
  // A falling `deltaSec` is not reported while the run still counts as on target.
  if (improvementSec < 0 && result.deltaSec <= 0 && !isFarUnderTarget(result)) return undefined;
  return {
    kind: improvementSec > 0 ? 'converging' : 'diverging',
    fromSec: oldestResult.durationSec,
    toSec: result.durationSec,
    runCount,
  };
}
