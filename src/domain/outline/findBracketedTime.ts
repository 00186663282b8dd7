import { SECOND_UNIT } from '../time/durationPatterns';
import { findSeparatedTime } from './findSeparatedTime';
import { parseTimeNotation, type TimeNotation } from './parseTimeNotation';
import { removeTimes, type TimeMatch } from './removeTimes';
import { TIME, TIME_PREFIX, TIME_SUFFIX, WORD_END } from './timePatterns';

const OPENING_BRACKETS = '([{（［【〔〈《「';
const CLOSING_BRACKETS = String.raw`)\]}）］】〕〉》」`;
const NON_BRACKET = `[^${OPENING_BRACKETS}${CLOSING_BRACKETS}]`;
const NESTED_BRACKET = String.raw`\(${NON_BRACKET}{1,40}\)${NON_BRACKET}{0,40}`;
const BRACKET = `(?:[${OPENING_BRACKETS}]${NON_BRACKET}{2,120}(?:${NESTED_BRACKET})?[${CLOSING_BRACKETS}]|<[^<>]{2,40}>)`;

const BRACKETED_TEXT = new RegExp(BRACKET, 'g');
const WHOLE_BRACKET = new RegExp(`^${BRACKET}$`);
const WHOLE_TIME = new RegExp(`^${TIME_PREFIX}(${TIME})${TIME_SUFFIX}$`, 'i');
const TIME_AMONG_WORDS = new RegExp(`(?<![a-z\\d$€£¥#.:/-])${TIME}`, 'i');

/** These words make a time a point or an interval, not a length. */
const EXCLUDING_PREFIX =
  /(?:^|\s)(?:at|by|until|after|every|um|nach|alle|cada|las|après|toutes les|[$€£¥]) ?~?$/i;
const EXCLUDING_SUFFIX = new RegExp(
  `^ ?(?:(?:before|beforehand|prior|ahead|early|earlier|in advance|after|later|ago|vor|vorher|davor|nach|später|antes|después|avant|après)${WORD_END}|前(?!後)|後|ごと)`,
  'i',
);

const FEET_OR_INCHES = /^[\d.,]+ ?['’"”]$/;
const SHORT_PAUSE = new RegExp(
  String.raw`^(?:pause|wait|beat|hold)(?: for)?[-–—:, ~]{1,4}(?:\d[-–])?(?:\d|10) ?${SECOND_UNIT}$`,
  'i',
);

export function findBracketedTime(text: string): TimeMatch | null {
  const bracketedTexts = text.match(BRACKETED_TEXT);
  if (!bracketedTexts) return null;
  for (const bracketedText of bracketedTexts) {
    const time = parseBracketContent(bracketedText.slice(1, -1).trim());
    if (!time) continue;
    const start = text.indexOf(bracketedText);
    return { time, start, end: start + bracketedText.length, replacement: '' };
  }
  return null;
}

export function isBracketed(text: string): boolean {
  return WHOLE_BRACKET.test(text);
}

export function isWholeTime(text: string): boolean {
  return WHOLE_TIME.test(text);
}

/** `[Pause 2 seconds]` is an instruction to the speaker, whereas `[Pause 10 min]` is a break. */
export function isStageDirection(bracketContent: string): boolean {
  return SHORT_PAUSE.test(bracketContent);
}

function parseBracketContent(content: string): TimeNotation | null {
  const timeText = WHOLE_TIME.exec(content)?.[1];
  if (timeText !== undefined) return parseTimeNotation(timeText);
  if (isStageDirection(content)) return null;
  return removeTimes(content, findSeparatedTime).time ?? findTimeAmongWords(content);
}

function findTimeAmongWords(text: string): TimeNotation | null {
  const match = TIME_AMONG_WORDS.exec(text);
  if (!match) return null;
  const isExcluded =
    isMillions(match[0], text) ||
    FEET_OR_INCHES.test(match[0]) ||
    EXCLUDING_PREFIX.test(text.slice(0, match.index)) ||
    EXCLUDING_SUFFIX.test(text.slice(match.index + match[0].length));
  return isExcluded ? null : parseTimeNotation(match[0]);
}

/** `3M users` gives a quantity, unless all of the surrounding `text` is upper case. */
function isMillions(timeText: string, text: string): boolean {
  return /\d ?M$/.test(timeText) && /[a-z]/.test(text);
}
