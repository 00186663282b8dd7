import { foldFullWidth } from '../text/foldFullWidth';
import { mayContainTime } from './mayContainTime';
import type { TimeNotation } from './parseTimeNotation';

/** `name` is what remains of `text` without `time`. */
export type TimedText = { text: string; name: string; time: TimeNotation | null };

/** `start` and `end` enclose the time with its brackets or separators. */
export type TimeMatch = { time: TimeNotation; start: number; end: number; replacement: string };

/** A start time and a length can stand apart, as in `2:30 — Filters (90 s)`. */
const MAX_MATCH_COUNT = 2;

const LEADING_SEPARATOR = /^[ :：|·・–—-]+/;
const TRAILING_SEPARATORS = ':：|·–—-';
const FINAL_PUNCTUATION = ['.', ':', '：'];

/** Removes from `text` the times that `findTime` finds in its full-width-folded form. */
export function removeTimes(
  text: string,
  findTime: (foldedText: string) => TimeMatch | null,
): TimedText {
  let name = text;
  let time: TimeNotation | null = null;
  for (let matchCount = 0; matchCount < MAX_MATCH_COUNT && mayContainTime(name); matchCount++) {
    const match = findTime(foldFullWidth(name));
    if (!match || (time && !areComplementary(time, match.time))) break;
    time = time ? Object.assign(match.time, time) : match.time;
    name = removeMatch(name, match);
  }
  return { text, name, time };
}

/** A position complements a length. A second length is part of the name: `Build: 3 s (2 min)`. */
function areComplementary(first: TimeNotation, second: TimeNotation): boolean {
  return hasClockValue(first) !== hasClockValue(second) || (!first.span && !!second.span);
}

function hasClockValue(time: TimeNotation): boolean {
  return time.clock !== undefined || time.span !== undefined;
}

function removeMatch(text: string, { start, end, replacement }: TimeMatch): string {
  const prefix = text.slice(0, start).trimEnd();
  const suffix = text.slice(end);
  if (prefix === '') return suffix.replace(LEADING_SEPARATOR, '');
  if (suffix === '' || FINAL_PUNCTUATION.includes(suffix)) {
    return TRAILING_SEPARATORS.includes(prefix.slice(-1)) ? prefix.slice(0, -1).trimEnd() : prefix;
  }
  return prefix + replacement + suffix;
}
