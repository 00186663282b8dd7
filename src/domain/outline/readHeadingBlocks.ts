import { extractTime } from './extractTime';
import { findBodyTime } from './findBodyTime';
import { findCommentTimes } from './findCommentTimes';
import { findLineHeadings } from './findLineHeadings';
import { findRecurringTimes } from './findRecurringTimes';
import type { Heading, HeadingBlock } from './Heading';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';
import { stripInlineMarkup } from './stripInlineMarkup';

export type OutlineStructure = { titleBlock: HeadingBlock | null; blocks: HeadingBlock[] };

const MIN_TIMED_HEADING_COUNT = 2;

/** Groups `lines` under their headings. `blocks` excludes the title. */
export function readHeadingBlocks(lines: readonly OutlineLine[]): OutlineStructure {
  const headings = findMarkdownHeadings(lines);
  const structure = addTimes(createStructure(headings, lines), findCommentTimes(lines));
  if (getTimedHeadings(structure).length >= MIN_TIMED_HEADING_COUNT) {
    return addSubheadingTimes(structure);
  }

  const { timedLines, lineHeadings } = findLineHeadings(lines, headings.length);
  const lineTimes = findRecurringTimes(getHeadings(structure), timedLines);
  if (lineTimes.size > 0) return addSubheadingTimes(addTimes(structure, lineTimes));
  if (lineHeadings.length === 0) return structure;
  return createStructure(
    headings.concat(lineHeadings).sort((first, second) => first.lineIndex - second.lineIndex),
    lines,
  );
}

function findMarkdownHeadings(lines: readonly OutlineLine[]): Heading[] {
  const headings: Heading[] = [];
  lines.forEach((line, lineIndex) => {
    if (line.kind !== 'heading') return;
    const text = stripInlineMarkup(line.markdown);
    if (text === '') return;
    const { name, time } = extractTime(text);
    headings.push({ lineIndex, level: line.level, text, name, time });
  });
  return headings;
}

function createStructure(
  headings: readonly Heading[],
  lines: readonly OutlineLine[],
): OutlineStructure {
  const blocks = headings.map((heading, index) => {
    const bodyLines = lines.slice(heading.lineIndex + 1, headings[index + 1]?.lineIndex);
    return { heading, bodyLines, time: heading.time ?? findBodyTime(bodyLines) };
  });
  const firstBlock = blocks[0];
  const otherBlocks = blocks.slice(1);
  const hasTitle =
    firstBlock !== undefined &&
    otherBlocks.length > 0 &&
    otherBlocks.every((block) => block.heading.level > firstBlock.heading.level);
  return hasTitle ? { titleBlock: firstBlock, blocks: otherBlocks } : { titleBlock: null, blocks };
}

function addSubheadingTimes(structure: OutlineStructure): OutlineStructure {
  const times = findRecurringTimes(getHeadings(structure), getTimedHeadings(structure));
  return addTimes(structure, times);
}

/** Gives each untimed block the time at the line index of its heading. */
function addTimes(
  structure: OutlineStructure,
  timeByLineIndex: ReadonlyMap<number, TimeNotation>,
): OutlineStructure {
  if (timeByLineIndex.size === 0) return structure;
  const addTime = (block: HeadingBlock): HeadingBlock => ({
    ...block,
    time: block.time ?? timeByLineIndex.get(block.heading.lineIndex) ?? null,
  });
  const { titleBlock, blocks } = structure;
  return { titleBlock: titleBlock && addTime(titleBlock), blocks: blocks.map(addTime) };
}

function getHeadings({ blocks }: OutlineStructure): Heading[] {
  return blocks.map((block) => block.heading);
}

function getTimedHeadings({ blocks }: OutlineStructure): Heading[] {
  return blocks
    .filter((block) => block.time)
    .map(({ heading, time }) => (heading.time ? heading : { ...heading, time }));
}
