import type { RunResult } from '../getRunResult';
import { getTotalSamples, isTotalSample } from '../resultSamples';
import type { CoachNote } from './CoachNote';
import { findSectionPatternNotes } from './findSectionPatternNotes';
import { findFurthestSectionNote, findSpeakerShareNote, findTotalNote } from './singleRunRules';
import { findEarlyFinishNote, findRushedEndingNote, findTrendNote } from './totalPatternRules';

const MAX_NOTE_COUNT = 3;

function getTopic(note: CoachNote): string {
  return 'sectionId' in note ? `section:${note.sectionId}` : note.kind;
}

/** Keeps the first of `candidates` on each topic. */
function selectNotes(result: RunResult, candidates: (CoachNote | undefined)[]): CoachNote[] {
  if (result.state !== 'ended') return [];
  // A note on a talk's only section would repeat the note on its total.
  const hasSectionNotes = result.sections.length > 1 || result.isPartial;
  const notes = candidates
    .filter((note) => note !== undefined)
    .filter((note) => hasSectionNotes || !('sectionId' in note));
  const topics = notes.map(getTopic);
  return notes
    .filter((note, index) => topics.indexOf(getTopic(note)) === index)
    .slice(0, MAX_NOTE_COUNT);
}

export function getBasicCoachNotes(result: RunResult): CoachNote[] {
  return selectNotes(result, [findTotalNote(result), findFurthestSectionNote(result)]);
}

/** `earlierResults` are the ended runs of the same talk before `result`, newest first. */
export function getFullCoachNotes(
  result: RunResult,
  earlierResults: readonly RunResult[],
): CoachNote[] {
  const recentResults = [result, ...earlierResults];
  const sectionIds = result.sections.map(({ section }) => section.id);
  const totalSamples = isTotalSample(result)
    ? getTotalSamples(recentResults, { targetSec: result.targetSec, sectionIds })
    : [];
  const [mainSectionNote, ...otherSectionNotes] = findSectionPatternNotes(result, recentResults);
  return selectNotes(result, [
    findEarlyFinishNote(totalSamples) ?? findTotalNote(result),
    findRushedEndingNote(totalSamples),
    mainSectionNote,
    findTrendNote(totalSamples),
    ...otherSectionNotes,
    findFurthestSectionNote(result),
    findSpeakerShareNote(result),
  ]);
}
