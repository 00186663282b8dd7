import { extractTime } from './extractTime';
import { getLineText, LIST_LINE, NUMBERED_LINE, TABLE_LINE } from './getLineText';
import { groupByKey } from './groupByKey';
import { type Heading, MAX_MARKDOWN_LEVEL } from './Heading';
import type { OutlineLine } from './readOutlineLines';
import { TIME } from './timePatterns';

const MIN_TIMED_LINE_COUNT = 3;
const MIN_NUMBERED_LINE_COUNT = 2;

// Separate levels keep a script apart from the timed list or table that details or repeats it.
const PLAIN_LINE_LEVEL = MAX_MARKDOWN_LEVEL + 1;
const LIST_ITEM_LEVEL = MAX_MARKDOWN_LEVEL + 2;
const TABLE_ROW_LEVEL = MAX_MARKDOWN_LEVEL + 3;
const UNTIMED_LIST_ITEM_LEVEL = MAX_MARKDOWN_LEVEL + 4;

const MAX_NOTE_LINE_LENGTH = 80;
const TRAILING_TIME = new RegExp(
  ` (?=\\d)(?<!\\b(?:in|for|at|by|of|to|after|takes?|für|um|nach|en|de|durante|pendant|dans) )(${TIME})$`,
  'i',
);

type CandidateLine = {
  lineIndex: number;
  markdown: string;
  timedText: OutlineLine['timedText'];
  level: number;
  /** Equal for the items of one list. */
  listId: number;
};

type LineHeadings = {
  /** Every unindented line that has a time. */
  timedLines: Heading[];
  /** The lines that count as headings in an outline without timed headings. */
  lineHeadings: Heading[];
};

export function findLineHeadings(
  lines: readonly OutlineLine[],
  markdownHeadingCount: number,
): LineHeadings {
  const candidateLines = getCandidateLines(lines);
  const timedLines = candidateLines.filter((line) => line.timedText).map(createHeading);
  let sectionLines = timedLines.filter(startsSection);
  if (sectionLines.length < MIN_TIMED_LINE_COUNT && markdownHeadingCount <= 1) {
    sectionLines = sectionLines.concat(findTrailingTimeLines(candidateLines).filter(startsSection));
  }

  const hasMarkdownHeadings = markdownHeadingCount > 0;
  if (sectionLines.length < MIN_TIMED_LINE_COUNT) {
    const lineHeadings = hasMarkdownHeadings ? [] : findNumberedLines(candidateLines);
    return { timedLines, lineHeadings };
  }
  const untimedItems = findUntimedListItems(candidateLines, sectionLines, hasMarkdownHeadings);
  return { timedLines, lineHeadings: mergeSparseLevels(sectionLines).concat(untimedItems) };
}

/** Returns the unindented text lines other than labels. */
function getCandidateLines(lines: readonly OutlineLine[]): CandidateLine[] {
  // All text under a title can be indented, and one stray space is not an indent.
  const minIndentWidth = lines.reduce(
    (min, { kind, markdown }) =>
      min > 0 && kind === 'text' ? Math.min(min, getIndentWidth(markdown)) : min,
    Infinity,
  );
  const candidateLines: CandidateLine[] = [];
  let listId = 0;
  lines.forEach(({ kind, markdown, timedText, label }, lineIndex) => {
    if (kind === 'heading') listId += 1;
    if (kind !== 'text' || label?.isAtLineStart) return;
    if (getIndentWidth(markdown) > minIndentWidth + 1) return;
    const level = getLineLevel(markdown);
    if (level !== LIST_ITEM_LEVEL) listId += 1;
    candidateLines.push({ lineIndex, markdown, timedText, level, listId });
  });
  return candidateLines;
}

function getIndentWidth(line: string): number {
  const characterWidth = line[0] === '\t' || line[0] === '\u3000' ? 4 : 1;
  return (line.length - line.trimStart().length) * characterWidth;
}

function getLineLevel(markdown: string): number {
  if (LIST_LINE.test(markdown)) return LIST_ITEM_LEVEL;
  return TABLE_LINE.test(markdown) ? TABLE_ROW_LEVEL : PLAIN_LINE_LEVEL;
}

/** A position alone on a line starts a section; a length alone is a stage direction. */
function startsSection({ name, time }: Heading): boolean {
  return name !== '' || time?.lengthSec === undefined || time.span !== undefined;
}

/** Plain notes often omit the separator: `Intro 2 min`. `Set up in 2 min` does not qualify. */
function findTrailingTimeLines(lines: readonly CandidateLine[]): Heading[] {
  return lines
    .filter(
      ({ markdown, timedText }) =>
        !timedText && markdown.length <= MAX_NOTE_LINE_LENGTH && TRAILING_TIME.test(markdown),
    )
    .map((line) =>
      createHeading({ ...line, markdown: line.markdown.replace(TRAILING_TIME, ' ($1)') }),
    )
    .filter((heading) => heading.time);
}

/** When no kind of line is frequent enough to be the outline by itself, all kinds form one. */
function mergeSparseLevels(headings: Heading[]): Heading[] {
  const hasCompleteLevel = [PLAIN_LINE_LEVEL, LIST_ITEM_LEVEL, TABLE_ROW_LEVEL].some(
    (level) => headings.filter((heading) => heading.level === level).length >= MIN_TIMED_LINE_COUNT,
  );
  if (hasCompleteLevel) return headings;
  return headings.map((heading) => ({ ...heading, level: LIST_ITEM_LEVEL }));
}

/**
 * Returns the remaining items of each list that has a timed item, so the preview offers them.
 * In a text without Markdown headings, a numbered item is a section like the timed ones.
 */
function findUntimedListItems(
  lines: readonly CandidateLine[],
  timedHeadings: readonly Heading[],
  hasMarkdownHeadings: boolean,
): Heading[] {
  const listItems = lines.filter((line) => line.level === LIST_ITEM_LEVEL);
  if (listItems.length === 0) return [];
  const timedLineIndexes = new Set(timedHeadings.map((heading) => heading.lineIndex));
  const isTimed = (line: CandidateLine): boolean => timedLineIndexes.has(line.lineIndex);
  return [...groupByKey(listItems, (item) => item.listId).values()]
    .filter((items) => items.some(isTimed))
    .flatMap((items) => items.filter((item) => !isTimed(item)))
    .map((item) => {
      const isSection = !hasMarkdownHeadings && NUMBERED_LINE.test(item.markdown);
      return createHeading(isSection ? item : { ...item, level: UNTIMED_LIST_ITEM_LEVEL });
    })
    .filter((heading) => heading.text !== '');
}

function findNumberedLines(lines: readonly CandidateLine[]): Heading[] {
  const headings = lines
    .filter(({ markdown }) => NUMBERED_LINE.test(markdown))
    .map(createHeading)
    .filter((heading) => heading.text !== '');
  return headings.length >= MIN_NUMBERED_LINE_COUNT ? headings : [];
}

function createHeading({ lineIndex, level, markdown, timedText }: CandidateLine): Heading {
  const { text, name, time } = timedText ?? extractTime(getLineText(markdown));
  return { lineIndex, level, text, name, time };
}
