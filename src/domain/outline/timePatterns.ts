import {
  COMPONENT_SEPARATOR,
  HOUR_UNIT,
  MINUTE_UNIT,
  NUMBER,
  SECOND_UNIT,
  UNIT_SEPARATOR,
} from '../time/durationPatterns';

// Regular expression sources without capturing groups, for use with the `i` flag on text that has
// single spaces and no full-width forms. Every quantifier is bounded, so a search is linear.

export const WORD_START = String.raw`(?<![a-zà-ÿ\d])`;
export const WORD_END = String.raw`(?![a-zà-ÿ\d])`;

export const UNIT = `(?:${MINUTE_UNIT}|${SECOND_UNIT}|${HOUR_UNIT})`;
export const RANGE_SEPARATOR = '(?: ?(?:--?>?|[‐-―−~〜→]|から) ?| (?:to|bis|a|à) )';
export const TIME_OF_DAY_SUFFIX = String.raw` ?(?:[ap]\.?m\.?|uhr)`;

/** `9h30` is a time of day in French; below 6 hours it is a length. */
export const FRENCH_TIME_OF_DAY = String.raw`(?:0?[6-9]|1\d|2[0-3])h(?:[0-5]\d)?`;
const SHORT_CLOCK = String.raw`\d{1,2}(?:[.:][0-5]\d)?`;

/** `0:45`, `1:30:00`, `1:30 min`, `6pm`, `18.30 Uhr`, `9h30`. */
export const CLOCK = String.raw`(?:${SHORT_CLOCK}${TIME_OF_DAY_SUFFIX}|\d{1,3}(?::[0-5]\d){1,2}(?: ?${UNIT})?|${FRENCH_TIME_OF_DAY})`;

const NEXT_NUMBER = `${COMPONENT_SEPARATOR}${NUMBER}${UNIT_SEPARATOR}`;
const REMAINDER_WITHOUT_UNIT = String.raw`(?:半| ?[0-5]\d(?!:\d| ?[a-z%]))`;
const MINUTES_TAIL = `${MINUTE_UNIT}(?:${NEXT_NUMBER}${SECOND_UNIT}|${REMAINDER_WITHOUT_UNIT})?`;
const HOURS_TAIL = `${HOUR_UNIT}(?:${NEXT_NUMBER}${MINUTES_TAIL}|${REMAINDER_WITHOUT_UNIT})?`;

/** `3 min`, `1 min 15 sec`, `1m30`, `1分半`. */
export const LENGTH = `${NUMBER}${UNIT_SEPARATOR}(?:${MINUTES_TAIL}|${SECOND_UNIT}|${HOURS_TAIL})`;

/** Introduces a position in the talk, as in `Minute 3-8`. */
export const POSITION_UNIT = '(?:minute[sn]?|minutos?|mins?|seconde?s?|sekunden?|segundos?) ';

const RANGE_END = `(?:${RANGE_SEPARATOR}~?(?:${CLOCK}|${LENGTH}))`;
const POSITION = `${POSITION_UNIT}(?:${CLOCK}${RANGE_END}?|${NUMBER}${RANGE_SEPARATOR}${NUMBER})`;

/** Any text that `parseTimeNotation` reads. */
export const TIME = String.raw`(?:(?=[\d.])(?:(?:${CLOCK}|${LENGTH})${RANGE_END}?|${NUMBER}${RANGE_END})|${POSITION})${WORD_END}`;

/** Optional words and signs before a time that do not change its value. */
export const TIME_PREFIX = String.raw`(?:(?!\d)(?:[~〜≈≤<±約]|<=|about|around|roughly|approximately|under|up to|(?:approx|aprox|ca|env|m[aá]x)\.?|circa|etwa|environ|unos) ?){0,2}`;

/** Optional words and signs after a time that do not change its value. */
export const TIME_SUFFIX = String.raw`(?: ?(?:\+|total|(?:approx|aprox|env|m[aá]x)\.?|environ|程度|以内|くらい|想定))?`;
