import { getElement } from '../getElement';
import { MAX_DURATION_SEC } from '../talk/Talk';
import {
  areStartsRising,
  getIntervalSec,
  getStartClock,
  isTimeOfDay,
  type ClockFormat,
} from './clockValues';
import { getClockFormat } from './getClockFormat';
import { groupByKey } from './groupByKey';
import type { HeadingBlock } from './Heading';
import type { ClockValue, TimeNotation } from './parseTimeNotation';

type ChainedRange = { fromSec: number; toSec: number; level: number };

/** Returns the duration of each of `blocks`. */
export function resolveDurations(
  blocks: readonly HeadingBlock[],
  titleBlock: HeadingBlock | null,
  targetSec: number | null,
): (number | null)[] {
  const clockBlocks = blocks.filter(getStartClock);
  // The title slide of a deck can hold the first start time.
  if (titleBlock?.time?.clock?.valueSec === 0) clockBlocks.unshift(titleBlock);
  const clockFormat = getClockFormat(clockBlocks, targetSec);
  const clockDurationsSec = resolveClocks(clockBlocks, clockFormat);
  const rangeDurationsSec = resolveRanges(blocks.filter((block) => block.time?.range));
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

/** Ranges that chain from 0 are positions in the talk; any other range is an estimate. */
function resolveRanges(rangeBlocks: readonly HeadingBlock[]): Map<HeadingBlock, number> {
  const durationsSec = new Map<HeadingBlock, number>();
  const chain: ChainedRange[] = [];
  rangeBlocks.forEach((block, index) => {
    if (!block.time?.range) return;
    const { fromSec, toSec } = block.time.range;
    const range = { fromSec, toSec, level: block.heading.level };
    const nextFromSec = rangeBlocks[index + 1]?.time?.range?.fromSec ?? 0;
    const isChained = fromSec === 0 || continuesChain(chain, range, nextFromSec);
    if (isChained) chain.push(range);
    durationsSec.set(block, isChained ? toSec - fromSec : getMidpoint(fromSec, toSec));
  });
  return durationsSec;
}

function continuesChain(
  chain: readonly ChainedRange[],
  { fromSec, toSec, level }: ChainedRange,
  nextFromSec: number,
): boolean {
  const previous = chain[chain.length - 1];
  if (!previous) return false;
  if (fromSec === previous.toSec) return true;
  const isFirstSubsection = fromSec === previous.fromSec && level > previous.level;
  // A gap is a break only if a third range confirms the chain.
  const isAfterBreak = fromSec > previous.toSec && (chain.length > 1 || nextFromSec >= toSec);
  return isFirstSubsection || isAfterBreak;
}

/** Single clock values are start times or lengths, in the whole outline or else level by level. */
function resolveClocks(
  clockBlocks: HeadingBlock[],
  clockFormat: ClockFormat,
): Map<HeadingBlock, number> {
  const durationsSec = new Map<HeadingBlock, number>();
  if (!clockBlocks.some((block) => block.time?.clock)) return durationsSec;
  const groups = areStartTimes(clockBlocks, clockFormat)
    ? [clockBlocks]
    : groupByKey(clockBlocks, (block) => block.heading.level).values();
  for (const group of groups) {
    const hasStartTimes = areStartTimes(group, clockFormat);
    group.forEach((block, index) => {
      const clock = block.time?.clock;
      if (clock && hasStartTimes) {
        const end = findSectionEnd(group, index);
        if (end && end.valueSec > 0)
          durationsSec.set(block, getIntervalSec(clock, end, clockFormat));
      } else if (clock && clock.format !== 'timeOfDay') {
        durationsSec.set(block, clock.valueSec);
      }
    });
  }
  return durationsSec;
}

/** Start times rise from 0:00 or from a time of day. */
function areStartTimes(clockBlocks: readonly HeadingBlock[], clockFormat: ClockFormat): boolean {
  const startsAtZero = getStartClock(getElement(clockBlocks, 0))?.valueSec === 0;
  return (startsAtZero || clockFormat === 'h:mm') && areStartsRising(clockBlocks, clockFormat);
}

/** Returns the next start time that is not of a subsection of `clockBlocks[index]`. */
function findSectionEnd(
  clockBlocks: readonly HeadingBlock[],
  index: number,
): ClockValue | undefined {
  const { level } = getElement(clockBlocks, index).heading;
  for (let nextIndex = index + 1; nextIndex < clockBlocks.length; nextIndex++) {
    const nextBlock = getElement(clockBlocks, nextIndex);
    if (nextBlock.heading.level <= level) return getStartClock(nextBlock);
  }
  return undefined;
}

function getMidpoint(fromSec: number, toSec: number): number {
  return Math.round((fromSec + toSec) / 2);
}

function getValidDuration(durationSec = 0): number | null {
  return durationSec > 0 && durationSec <= MAX_DURATION_SEC ? durationSec : null;
}
