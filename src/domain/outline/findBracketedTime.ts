import { findSeparatedTime } from './findSeparatedTime';
import { isMillions } from './isMillions';
import { parseTimeNotation, type TimeNotation } from './parseTimeNotation';
import { removeTimes, type TimeMatch } from './removeTimes';
import { TIME, TIME_PREFIX, TIME_SUFFIX, WORD_END } from './timePatterns';

const OPENING_BRACKETS = '([{（［【〔〈《「';
const CLOSING_BRACKETS = String.raw`)\]}）］】〕〉》」`;
const BRACKET = `(?:[${OPENING_BRACKETS}][^${OPENING_BRACKETS}${CLOSING_BRACKETS}]{2,120}[${CLOSING_BRACKETS}]|<[^<>]{2,40}>)`;

const BRACKETED_TEXT = new RegExp(BRACKET, 'g');
const WHOLE_BRACKET = new RegExp(`^${BRACKET}$`);
const WHOLE_TIME = new RegExp(`^${TIME_PREFIX}(${TIME})${TIME_SUFFIX}$`, 'i');
const TIME_AMONG_WORDS = new RegExp(`(?<![a-z\\d$€£¥#.:/-])${TIME}`, 'i');

/** These words make a time a point or an interval, not a length. */
const EXCLUDING_PREFIX =
  /(?:^|\s)(?:at|by|until|after|every|pause|wait|um|nach|alle|cada|las|après|toutes les|[$€£¥]) ?~?$/i;
const EXCLUDING_SUFFIX = new RegExp(
  `^ ?(?:(?:before|beforehand|prior|ahead|early|earlier|in advance|after|later|ago|vor|vorher|davor|nach|später|antes|después|avant|après)${WORD_END}|前(?!後)|後|ごと)`,
  'i',
);

const FEET_OR_INCHES = /^[\d.,]+ ?['’"”]$/;

export function findBracketedTime(text: string): TimeMatch | null {
  for (const bracketedText of text.match(BRACKETED_TEXT) ?? []) {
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

function parseBracketContent(content: string): TimeNotation | null {
  const timeText = WHOLE_TIME.exec(content)?.[1];
  if (timeText !== undefined) return parseTimeNotation(timeText);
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
