import { extractTime } from './extractTime';
import { isBracketed } from './findBracketedTime';
import { findLineHeadings } from './findLineHeadings';
import { getLineText } from './getLineText';
import type { Heading, HeadingBlock } from './Heading';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';
import { stripInlineMarkup } from './stripInlineMarkup';

type OutlineStructure = { titleBlock: HeadingBlock | null; blocks: HeadingBlock[] };

const MIN_TIMED_HEADING_COUNT = 2;

/** Groups `lines` under their headings. `blocks` excludes the title. */
export function readHeadingBlocks(lines: readonly OutlineLine[]): OutlineStructure {
  const headings = findMarkdownHeadings(lines);
  const structure = createStructure(headings, lines);
  const timedHeadingCount = structure.blocks.filter((block) => block.time).length;
  if (timedHeadingCount >= MIN_TIMED_HEADING_COUNT) return structure;

  const lineHeadings = findLineHeadings(lines, headings.length);
  if (lineHeadings.length === 0) return structure;
  return createStructure(
    headings.concat(lineHeadings).sort((first, second) => first.lineIndex - second.lineIndex),
    lines,
  );
}

function findMarkdownHeadings(lines: readonly OutlineLine[]): Heading[] {
  const headings: Heading[] = [];
  lines.forEach((line, lineIndex) => {
    if (line.kind !== 'heading' || isLabelHeading(line)) return;
    const text = stripInlineMarkup(line.markdown);
    if (text === '') return;
    const { name, time } = extractTime(text);
    headings.push({ lineIndex, level: line.level, text, name, time });
  });
  return headings;
}

/** `## Total: 10 min` and `## Duration: 10 min` are label lines in heading type. */
function isLabelHeading({ label, markdown }: OutlineLine): boolean {
  return label !== null && label.isAtLineStart && label.kind !== 'time' && /[:：]/.test(markdown);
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

function findBodyTime(bodyLines: readonly OutlineLine[]): TimeNotation | null {
  const firstLine = bodyLines[0];
  if (!firstLine) return null;
  return parseTimeOnlyLine(firstLine) ?? findLabelledTime(bodyLines);
}

function parseTimeOnlyLine({ markdown, hasPossibleTime }: OutlineLine): TimeNotation | null {
  if (!hasPossibleTime) return null;
  const text = getLineText(markdown);
  const { name, time } = extractTime(text);
  return name === '' || isBracketed(text) ? time : null;
}

function findLabelledTime(bodyLines: readonly OutlineLine[]): TimeNotation | null {
  return bodyLines.find(({ label }) => label && label.kind !== 'total')?.label?.time ?? null;
}
