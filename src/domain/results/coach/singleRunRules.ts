import { getRunOutcome } from '../getRunOutcome';
import type { RunResult } from '../getRunResult';
import { getSpeakerTotals, type SpeakerTotal } from '../getSpeakerTotals';
import type { CoachNote, SectionNote, TotalNote } from './CoachNote';
import { isFarUnderTarget, MIN_DEVIATION_SEC } from './coachThresholds';

const MIN_EXCESS_SHARE_PCT = 5;

export function findTotalNote(result: RunResult): CoachNote | undefined {
  const { durationSec, targetSec, deltaSec, sections } = result;
  const createNote = (kind: TotalNote['kind']): TotalNote => ({ kind, durationSec, targetSec });
  if (result.isPartial) return undefined;
  // A positive `deltaSec` is meaningful even if sections were omitted. A negative one is not.
  if (deltaSec >= MIN_DEVIATION_SEC) return createNote('overTarget');
  if (deltaSec > 0) return createNote('slightlyOverTarget');

  const reachedCount = sections.filter(({ status }) => status !== 'notReached').length;
  if (reachedCount < sections.length) {
    return { kind: 'endedEarly', reachedCount, sectionCount: sections.length };
  }
  const isCancelledTimer = sections.length === 1 && getRunOutcome(result) === 'endedEarly';
  if (isCancelledTimer || sections.some(({ status }) => status === 'skipped')) return undefined;
  return createNote(isFarUnderTarget(result) ? 'underTarget' : 'onTarget');
}

/** A section that recovery cut is compared with its cut time. */
export function findFurthestSectionNote(result: RunResult): SectionNote | undefined {
  const [furthestSection] = result.sections
    .filter(({ status }) => status === 'measured')
    .map(({ section, actualSec, cutToSec }) => {
      const plannedSec = cutToSec ?? section.plannedSec;
      return { section, actualSec, plannedSec, deviationSec: Math.abs(actualSec - plannedSec) };
    })
    .sort((first, second) => second.deviationSec - first.deviationSec);
  if (!furthestSection || furthestSection.deviationSec < MIN_DEVIATION_SEC) return undefined;
  const { section, actualSec, plannedSec } = furthestSection;
  return {
    kind: actualSec > plannedSec ? 'sectionOver' : 'sectionUnder',
    sectionId: section.id,
    sectionName: section.name,
    plannedSec,
    actualSec,
  };
}

/** Names the speaker whose share of the time exceeds the planned share the most. */
export function findSpeakerShareNote(result: RunResult): CoachNote | undefined {
  const speakerTotals = getSpeakerTotals(result.sections);
  const isMeasured = result.sections.every(({ status }) => status === 'measured');
  if (speakerTotals.length < 2 || !isMeasured || getRunOutcome(result) !== 'complete') {
    return undefined;
  }
  const getExcessPct = ({ actualPct, plannedPct }: SpeakerTotal): number => actualPct - plannedPct;
  const [total] = speakerTotals.sort((first, second) => getExcessPct(second) - getExcessPct(first));
  if (!total || getExcessPct(total) < MIN_EXCESS_SHARE_PCT) return undefined;
  const { speaker, actualPct, plannedPct } = total;
  return { kind: 'speakerShare', speaker, actualPct, plannedPct };
}
