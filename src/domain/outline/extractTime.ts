import { findBracketedTime, isBracketed, isStageDirection } from './findBracketedTime';
import { findSeparatedTime } from './findSeparatedTime';
import { removeTimes, type TimedText, type TimeMatch } from './removeTimes';

/** Splits the plain text of a heading or line into its time and the remaining name. */
export function extractTime(text: string): TimedText {
  if (isBracketed(text)) {
    // In `[Opening — 10 s]` the name is also inside the bracket.
    const content = text.slice(1, -1).trim();
    const { name, time } = removeTimes(content, findTime);
    if (time && !isStageDirection(content)) return { text, name, time };
  }
  return removeTimes(text, findTime);
}

function findTime(text: string): TimeMatch | null {
  return findBracketedTime(text) ?? findSeparatedTime(text);
}
