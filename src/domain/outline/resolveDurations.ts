import { MAX_DURATION_SEC } from '../talk/Talk';
import {
  areStartsRising,
  getIntervalSec,
  getStartClock,
  isTimeOfDay,
  type ClockFormat,
} from './clockValues';
import { getClockFormat } from './getClockFormat';
import type { HeadingBlock } from './Heading';
import type { TimeNotation } from './parseTimeNotation';

/** Returns the duration of each of `blocks`. Positions are compared within one heading level. */
export function resolveDurations(
  blocks: readonly HeadingBlock[],
  targetSec: number | null,
): (number | null)[] {
  const clockBlocks = blocks.filter(getStartClock);
  const clockFormat = getClockFormat(clockBlocks, targetSec);
  const rangeDurationsSec = resolveByLevel(
    blocks.filter((block) => block.time?.range),
    resolveRanges,
  );
  const clockDurationsSec = resolveByLevel(clockBlocks, (siblings) =>
    resolveClocks(siblings, clockFormat),
  );
  return blocks.map((block) => {
    const span = block.time?.span;
    const durationSec = span
      ? getIntervalSec(span.from, span.to, clockFormat)
      : (block.time?.lengthSec ?? rangeDurationsSec.get(block) ?? clockDurationsSec.get(block));
    return getValidDuration(durationSec);
  });
}

/** Returns the duration of a time that describes the whole talk. */
export function resolveTotalDuration({
  lengthSec,
  range,
  span,
  clock,
}: TimeNotation): number | null {
  if (lengthSec !== undefined) return getValidDuration(lengthSec);
  if (range) return getValidDuration(getMidpoint(range.fromSec, range.toSec));
  if (!span) return clock?.format === 'timeOfDay' ? null : getValidDuration(clock?.valueSec);

  const { from, to } = span;
  if (isTimeOfDay(from) || to.format === 'timeOfDay') {
    return getValidDuration(getIntervalSec(from, to, 'h:mm'));
  }
  // A talk starts at 0:00, so `2:30–3:00` is an estimate.
  const isEstimate = from.valueSec > 0;
  return getValidDuration(isEstimate ? getMidpoint(from.valueSec, to.valueSec) : to.valueSec);
}

function resolveByLevel(
  blocks: readonly HeadingBlock[],
  resolveSiblings: (siblings: HeadingBlock[]) => Map<HeadingBlock, number>,
): Map<HeadingBlock, number> {
  const levels = [...new Set(blocks.map((block) => block.heading.level))];
  return new Map(
    levels.flatMap((level) => [
      ...resolveSiblings(blocks.filter((block) => block.heading.level === level)),
    ]),
  );
}

/** Ranges that chain from 0 are positions in the talk; any other range is an estimate. */
function resolveRanges(siblings: readonly HeadingBlock[]): Map<HeadingBlock, number> {
  const durationsSec = new Map<HeadingBlock, number>();
  let chainEndSec = Infinity;
  siblings.forEach((block) => {
    if (!block.time?.range) return;
    const { fromSec, toSec } = block.time.range;
    const isChained = fromSec === 0 || fromSec >= chainEndSec;
    if (isChained) chainEndSec = toSec;
    durationsSec.set(block, isChained ? toSec - fromSec : getMidpoint(fromSec, toSec));
  });
  return durationsSec;
}

/** Single clock values are start times when they rise from 0:00 or a time of day, else lengths. */
function resolveClocks(
  clockBlocks: readonly HeadingBlock[],
  clockFormat: ClockFormat,
): Map<HeadingBlock, number> {
  const durationsSec = new Map<HeadingBlock, number>();
  const starts = clockBlocks.map(getStartClock);
  const areStartTimes =
    (starts[0]?.valueSec === 0 || clockFormat === 'h:mm') &&
    areStartsRising(clockBlocks, clockFormat);
  clockBlocks.forEach((block, index) => {
    const clock = block.time?.clock;
    const nextStart = starts[index + 1];
    if (clock && areStartTimes && nextStart && nextStart.valueSec > 0) {
      durationsSec.set(block, getIntervalSec(clock, nextStart, clockFormat));
    } else if (clock && !areStartTimes && clock.format !== 'timeOfDay') {
      durationsSec.set(block, clock.valueSec);
    }
  });
  return durationsSec;
}

function getMidpoint(fromSec: number, toSec: number): number {
  return Math.round((fromSec + toSec) / 2);
}

function getValidDuration(durationSec = 0): number | null {
  return durationSec > 0 && durationSec <= MAX_DURATION_SEC ? durationSec : null;
}
