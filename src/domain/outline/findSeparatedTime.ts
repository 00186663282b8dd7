import { NUMBER } from '../time/durationPatterns';
import { parseTimeNotation } from './parseTimeNotation';
import type { TimeMatch } from './removeTimes';
import {
  CLOCK,
  RANGE_SEPARATOR,
  TIME,
  TIME_PREFIX,
  TIME_SUFFIX,
  WORD_END,
  WORD_START,
} from './timePatterns';

const SYMBOL_OR_EMOJI = String.raw`[|·•・、;=@…\u2190-\u2BFF\uD83C-\uD83E\uDC00-\uDFFF\uFE0F\u20E3]`;
const PUNCTUATION_OUTSIDE_NUMBER = String.raw`[:,/–—―~〜](?:(?!\d)|(?<!\d.))`;
const SPACED_HYPHEN = '--?(?:(?= )|(?<= -))';
const DOT_LEADER = String.raw`\.(?<!\.\.)\.{1,80}(?!\.)`;
const SEPARATOR = `(?: ?(?![a-z\\d ])(?:${SYMBOL_OR_EMOJI}|${PUNCTUATION_OUTSIDE_NUMBER}|${SPACED_HYPHEN}|${DOT_LEADER})){1,4} ?`;

/** Japanese has no spaces between words, so a space separates. */
const SPACE_AFTER_JAPANESE = String.raw` (?<=[\u3040-\u9FFF] )`;

/** Like `UNSEPARATED_CLOCK`, it captures the time and then the separator after it. */
const SEPARATED_TIME = new RegExp(
  `(?:^|(?![a-z\\d])(?:${SEPARATOR}|${SPACE_AFTER_JAPANESE}))${TIME_PREFIX}(${TIME})${TIME_SUFFIX}(${SEPARATOR}|\\.?$| (?=[([]))`,
  'i',
);

const ANY_CLOCK = new RegExp(`(?=\\d)${CLOCK}`, 'i');

/** `2:45+`, `2:45–end`, `12:00-ish`. */
const OPEN_END = String.raw`(?:\+|[-–](?:ish|ende?|fin)${WORD_END})`;

/** A clock value at the start, or a span anywhere, is a time without a separator. */
const UNSEPARATED_CLOCK = new RegExp(
  `(?:^(?:${SEPARATOR})?(?=(?:${NUMBER}${RANGE_SEPARATOR})?${CLOCK}${WORD_END})|(?=\\d)${WORD_START}(?=${CLOCK}${RANGE_SEPARATOR}${CLOCK}))(${TIME})${OPEN_END}?(${SEPARATOR})?`,
  'i',
);

/** So is a range with an abbreviated unit at the start, unlike `2-3 minute talks`. */
const LEADING_RANGE = new RegExp(
  String.raw`^(${NUMBER}${RANGE_SEPARATOR}${NUMBER} ?(?:min|sec)s?\.?) `,
  'i',
);

/** Finds a time outside brackets: `Demo - 3 min`, `3 min: Demo`, `0:00–0:20 Hook`. */
export function findSeparatedTime(text: string): TimeMatch | null {
  const separatedMatch = SEPARATED_TIME.exec(text) ?? LEADING_RANGE.exec(text);
  const clockMatch = ANY_CLOCK.test(text) ? UNSEPARATED_CLOCK.exec(text) : null;
  // In `0:00 - 0:20 Hook` the dash also qualifies as a separator, so the later end decides.
  const match =
    clockMatch && getEndIndex(clockMatch) > getEndIndex(separatedMatch)
      ? clockMatch
      : separatedMatch;
  if (!match?.[1]) return null;
  const time = parseTimeNotation(match[1]);
  return time && { time, start: match.index, end: getEndIndex(match), replacement: match[2] ?? '' };
}

function getEndIndex(match: RegExpExecArray | null): number {
  return match ? match.index + match[0].length : 0;
}
