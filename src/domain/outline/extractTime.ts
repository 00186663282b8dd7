import { findBracketedTime, isBracketed } from './findBracketedTime';
import { findSeparatedTime } from './findSeparatedTime';
import { removeTimes, type TimedText, type TimeMatch } from './removeTimes';

const STAGE_DIRECTION = /^(?:pause|wait|beat|hold)$/i;

/** Splits the plain text of a heading or line into its time and the remaining name. */
export function extractTime(text: string): TimedText {
  // In `[Opening — 10 s]` the name is also inside the bracket.
  const content = isBracketed(text) ? removeTimes(text.slice(1, -1).trim(), findTime) : null;
  if (!content?.time) return removeTimes(text, findTime);
  return STAGE_DIRECTION.test(content.name) ? { name: text, time: null } : content;
}

function findTime(text: string): TimeMatch | null {
  return findBracketedTime(text) ?? findSeparatedTime(text);
}
