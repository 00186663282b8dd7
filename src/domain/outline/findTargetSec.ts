import { getElement } from '../getElement';
import { findBodyTime } from './findBodyTime';
import { type HeadingBlock, MAX_MARKDOWN_LEVEL } from './Heading';
import type { TimeLabel } from './parseTimeLabel';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineStructure } from './readHeadingBlocks';
import type { OutlineLine } from './readOutlineLines';
import { resolveTotalDuration } from './resolveDurations';

/** Returns the stated length of the talk that consists of `sections`, which is not empty. */
export function findTargetSec(
  lines: readonly OutlineLine[],
  { titleBlock, blocks }: OutlineStructure,
  sections: readonly HeadingBlock[],
): number | null {
  const preambleEndIndex = getElement(sections, 0).heading.lineIndex;
  const labelLinesAfterPreamble = lines.slice(preambleEndIndex).filter((line) => line.label);
  // When the sections have labels in comments, a comment above them times only the title slide.
  const hasSlideLabels = labelLinesAfterPreamble.some((line) => line.kind === 'comment');
  const preambleLines = lines
    .slice(0, preambleEndIndex)
    .filter(({ kind, label }) => !hasSlideLabels || kind !== 'comment' || label?.kind === 'total');
  const time =
    titleBlock?.heading.time ??
    findPreambleTime(getLabels(preambleLines), titleBlock) ??
    findEnclosingTime(blocks, sections) ??
    findOnlyTotal(getLabels(labelLinesAfterPreamble));
  return time ? resolveTotalDuration(time) : null;
}

function findPreambleTime(
  labels: readonly TimeLabel[],
  titleBlock: HeadingBlock | null,
): TimeNotation | null {
  if (labels.length === 0) return titleBlock && findBodyTime(titleBlock.bodyLines);
  const label =
    labels.find(({ kind }) => kind === 'total') ??
    // `Time: 18:30` above the sections is the start of the event.
    labels.find(({ kind, time }) => kind === 'duration' || !time.clock);
  return label?.time ?? null;
}

/** Finds the time of a heading such as `Agenda (20 min)` that has all of `sections` under it. */
function findEnclosingTime(
  blocks: readonly HeadingBlock[],
  sections: readonly HeadingBlock[],
): TimeNotation | null {
  const firstIndex = blocks.indexOf(getElement(sections, 0));
  const lastIndex = blocks.lastIndexOf(getElement(sections, sections.length - 1));
  if (firstIndex === 0) return null;
  let minLevel = MAX_MARKDOWN_LEVEL + 1;
  for (let index = lastIndex; index >= 0; index--) {
    const { level, time } = getElement(blocks, index).heading;
    if (index < firstIndex && level < minLevel && time) return time;
    minLevel = Math.min(minLevel, level);
  }
  return null;
}

/** Several `Total:` lines are subtotals. */
function findOnlyTotal(labels: readonly TimeLabel[]): TimeNotation | null {
  const totals = labels.filter(({ kind }) => kind === 'total');
  return totals.length === 1 ? getElement(totals, 0).time : null;
}

function getLabels(lines: readonly OutlineLine[]): TimeLabel[] {
  return lines.map((line) => line.label).filter((label) => label !== null);
}
