import { NUMBER } from '../time/durationPatterns';
import { parseNormalizedDuration } from '../time/parseDuration';
import {
  CLOCK,
  FRENCH_TIME_OF_DAY,
  LENGTH,
  POSITION_UNIT,
  RANGE_SEPARATOR,
  TIME_OF_DAY_SUFFIX,
  UNIT,
} from './timePatterns';

export type ClockValue = {
  valueSec: number;
  /** `valueSec` reads an `ambiguous` value such as `9:30` as m:ss, although it can be h:mm. */
  format: 'ambiguous' | 'exact' | 'timeOfDay';
};

/** A time as written. Its duration can depend on the other headings: see `resolveDurations`. */
export type TimeNotation = {
  /** `3 min` */
  lengthSec?: number;
  /** `2-3 min` */
  range?: { fromSec: number; toSec: number };
  /** `0:45` */
  clock?: ClockValue;
  /** `0:20–1:05` */
  span?: { from: ClockValue; to: ClockValue };
};

const ENDPOINTS = new RegExp(`^(${CLOCK}|${LENGTH}|${NUMBER})${RANGE_SEPARATOR}~?([\\d.].*)$`, 'i');
const DECADE = String.raw`(?:19|20)\d0s`;
const WHOLE_LENGTH = new RegExp(`^(?!(?:${DECADE}|${FRENCH_TIME_OF_DAY})$)${LENGTH}$`, 'i');
const WHOLE_CLOCK = new RegExp(`^${CLOCK}$`, 'i');
const WHOLE_NUMBER = new RegExp(`^${NUMBER}$`);
const LEADING_UNIT = new RegExp(`^${POSITION_UNIT}`, 'i');
const FIRST_UNIT = new RegExp(UNIT, 'i');
const TWO_PART_CLOCK = new RegExp(`^(\\d+)(?:[.:](\\d\\d))?(${TIME_OF_DAY_SUFFIX})?$`, 'i');

/** Reads `timeText`, which is a match of the `TIME` pattern. */
export function parseTimeNotation(timeText: string): TimeNotation | null {
  if (WHOLE_LENGTH.test(timeText)) return parseLength(timeText);
  const positionUnit = LEADING_UNIT.exec(timeText)?.[0].trim() ?? '';
  const valueText = timeText.slice(positionUnit.length).trimStart();
  const endpoints = ENDPOINTS.exec(valueText);
  if (!endpoints) return parseClock(valueText);

  const [, fromText = '', toText = ''] = endpoints;
  if (WHOLE_CLOCK.test(fromText) || WHOLE_CLOCK.test(toText)) return parseSpan(fromText, toText);
  if (positionUnit !== '') return parseSpan(fromText + positionUnit, toText + positionUnit);
  return parseRange(fromText, toText);
}

function parseClock(text: string): TimeNotation | null {
  const clock = WHOLE_CLOCK.test(text) ? parseClockValue(text) : null;
  return clock && { clock };
}

function parseLength(text: string): TimeNotation | null {
  const lengthSec = parseNormalizedDuration(text);
  return lengthSec === null ? null : { lengthSec };
}

function parseSpan(fromText: string, toText: string): TimeNotation | null {
  const from = parseClockValue(fromText);
  const to = parseClockValue(toText);
  return from && to && { span: { from, to } };
}

function parseRange(fromText: string, toText: string): TimeNotation | null {
  const sharedUnit = WHOLE_NUMBER.test(fromText) ? (FIRST_UNIT.exec(toText)?.[0] ?? '') : '';
  const fromSec = parseNormalizedDuration(fromText + sharedUnit);
  const toSec = parseNormalizedDuration(toText);
  return fromSec === null || toSec === null ? null : { range: { fromSec, toSec } };
}

function parseClockValue(text: string): ClockValue | null {
  const parts = TWO_PART_CLOCK.exec(text);
  if (!parts) {
    const valueSec = parseNormalizedDuration(text);
    return valueSec === null ? null : { valueSec, format: 'exact' };
  }
  const value = Number(parts[1]) * 60 + Number(parts[2] ?? 0);
  const hasTimeOfDaySuffix = parts[3] !== undefined;
  return hasTimeOfDaySuffix
    ? { valueSec: value * 60, format: 'timeOfDay' }
    : { valueSec: value, format: 'ambiguous' };
}
