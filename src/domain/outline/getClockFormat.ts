import {
  areStartsRising,
  getClockSec,
  getStartClock,
  isTimeOfDay,
  type ClockFormat,
} from './clockValues';
import type { HeadingBlock } from './Heading';

const LEADING_CLOCK = /^[^a-z\d\u3040-\u9FFF]{0,4}[\d０-９]{1,2}[:：h]/i;

/** `clockBlocks` are the blocks whose time has a clock value or a span. */
export function getClockFormat(
  clockBlocks: readonly HeadingBlock[],
  targetSec: number | null,
): ClockFormat {
  const usesHours =
    startsAtTimeOfDay(clockBlocks) ||
    clockBlocks.some(hasSpanInHours) ||
    fillsTargetInHours(clockBlocks, targetSec);
  return usesHours ? 'h:mm' : 'm:ss';
}

function startsAtTimeOfDay(clockBlocks: readonly HeadingBlock[]): boolean {
  const firstBlock = clockBlocks[0];
  const start = firstBlock && getStartClock(firstBlock);
  if (!start || !isTimeOfDay(start)) return false;
  if (firstBlock.time?.span || start.format === 'timeOfDay') return true;
  // `18:00 Doors` starts an agenda, whereas `Keynote (18:00)` gives a length.
  return LEADING_CLOCK.test(firstBlock.heading.text) && areStartsRising(clockBlocks, 'h:mm');
}

/** Detects `1:00–1:30 pm` and `0:00–0:15 (15 min)`. */
function hasSpanInHours({ time }: HeadingBlock): boolean {
  if (!time?.span) return false;
  const { from, to } = time.span;
  return to.format === 'timeOfDay' || time.lengthSec === (to.valueSec - from.valueSec) * 60;
}

/** Detects a two-hour workshop whose positions run from `0:00` to about `2:00`. */
function fillsTargetInHours(
  clockBlocks: readonly HeadingBlock[],
  targetSec: number | null,
): boolean {
  const lastTime = clockBlocks[clockBlocks.length - 1]?.time;
  const end = lastTime?.span?.to ?? lastTime?.clock;
  const startsAtZero = clockBlocks[0] && getStartClock(clockBlocks[0])?.valueSec === 0;
  if (clockBlocks.length < 2 || !end || !startsAtZero || targetSec === null) return false;
  return Math.abs(getClockSec(end, 'h:mm') - targetSec) <= targetSec / 2;
}
