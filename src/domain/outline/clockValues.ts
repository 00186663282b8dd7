import type { HeadingBlock } from './Heading';
import type { ClockValue } from './parseTimeNotation';

/** How an ambiguous clock value such as `9:30` is read. */
export type ClockFormat = 'm:ss' | 'h:mm';

const EARLIEST_TIME_OF_DAY_SEC = 6 * 3600;
const HALF_DAY_SEC = 12 * 3600;

/** A return to `0:00` starts another version of the talk, and `12:30` can precede `1:00`. */
export function areStartsRising(
  clockBlocks: readonly HeadingBlock[],
  clockFormat: ClockFormat,
): boolean {
  const starts = clockBlocks.map(getStartClock);
  return (
    starts.length > 1 &&
    starts.every((start, index) => {
      const previousStart = starts[index - 1];
      if (!start || !previousStart || start.valueSec === 0) return true;
      const intervalSec = getIntervalSec(previousStart, start, clockFormat);
      return intervalSec >= 0 && intervalSec < HALF_DAY_SEC / 2;
    })
  );
}

export function getStartClock({ time }: HeadingBlock): ClockValue | undefined {
  return time?.span?.from ?? time?.clock;
}

export function isTimeOfDay(clock: ClockValue): boolean {
  const valueSec = getClockSec(clock, 'h:mm');
  return (
    clock.format === 'timeOfDay' ||
    (valueSec >= EARLIEST_TIME_OF_DAY_SEC && valueSec < 2 * HALF_DAY_SEC)
  );
}

export function getClockSec({ valueSec, format }: ClockValue, clockFormat: ClockFormat): number {
  return format === 'ambiguous' && clockFormat === 'h:mm' ? valueSec * 60 : valueSec;
}

/** Times of day wrap at noon and at midnight, so am and pm need no separate handling. */
export function getIntervalSec(from: ClockValue, to: ClockValue, clockFormat: ClockFormat): number {
  const intervalSec = getClockSec(to, clockFormat) - getClockSec(from, clockFormat);
  const isWrapped = intervalSec < 0 && clockFormat === 'h:mm';
  return isWrapped ? (intervalSec + 2 * HALF_DAY_SEC) % HALF_DAY_SEC : intervalSec;
}
