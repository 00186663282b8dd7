import type { HeadingBlock } from './Heading';
import type { TimeLabel } from './parseTimeLabel';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';
import { resolveTotalDuration } from './resolveDurations';

const MIN_SECTION_COUNT_AFTER_OVERVIEW = 3;

/** Returns the title's time, else a length above the first section, else the only `Total:` line. */
export function findTargetSec(
  lines: readonly OutlineLine[],
  titleBlock: HeadingBlock | null,
  firstSection: HeadingBlock,
): number | null {
  const preambleEndIndex = firstSection.heading.lineIndex;
  const time =
    titleBlock?.heading.time ??
    findPreambleTime(lines.slice(0, preambleEndIndex), titleBlock) ??
    findOnlyTotal(lines.slice(preambleEndIndex));
  return time ? resolveTotalDuration(time) : null;
}

/**
 * Finds a heading such as `Overview` whose `Duration:` line describes the talk: it precedes the
 * timed sections and exceeds their lengths, and each of those has its time in the heading.
 */
export function findOverviewBlock(sectionBlocks: readonly HeadingBlock[]): HeadingBlock | null {
  const timedBlocks = sectionBlocks.filter((block) => block.time);
  const firstBlock = timedBlocks.shift();
  if (!firstBlock?.time || firstBlock.heading.time) return null;
  const [label] = getLabels(firstBlock.bodyLines);
  const totalSec = resolveTotalDuration(firstBlock.time) ?? 0;
  const isOverview =
    label?.kind === 'duration' &&
    timedBlocks.length >= MIN_SECTION_COUNT_AFTER_OVERVIEW &&
    timedBlocks.every(({ heading }) => heading.time && (heading.time.lengthSec ?? 0) < totalSec);
  return isOverview ? firstBlock : null;
}

function findPreambleTime(
  preambleLines: readonly OutlineLine[],
  titleBlock: HeadingBlock | null,
): TimeNotation | null {
  const labels = getLabels(preambleLines);
  if (labels.length === 0) return titleBlock?.time ?? null;
  const label =
    labels.find(({ kind }) => kind === 'total') ??
    // `Time: 18:30` above the sections is the start of the event.
    labels.find(({ kind, time }) => kind === 'duration' || !time.clock);
  return label?.time ?? null;
}

/** Several `Total:` lines are subtotals. */
function findOnlyTotal(lines: readonly OutlineLine[]): TimeNotation | null {
  const totals = getLabels(lines).filter(({ kind }) => kind === 'total');
  return totals.length === 1 ? (totals[0]?.time ?? null) : null;
}

function getLabels(lines: readonly OutlineLine[]): TimeLabel[] {
  return lines.map((line) => line.label).filter((label) => label !== null);
}
