import { extractTime } from './extractTime';
import { getLineText, LIST_LINE, NUMBERED_LINE, TABLE_LINE } from './getLineText';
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

type IndexedLine = { lineIndex: number; markdown: string; hasPossibleTime: boolean };

/** Returns the unindented lines that count as headings in an outline without timed headings. */
export function findLineHeadings(lines: readonly OutlineLine[], headingCount: number): Heading[] {
  const candidateLines = getCandidateLines(lines);
  let timedHeadings = findTimedLines(candidateLines);
  if (timedHeadings.length < MIN_TIMED_LINE_COUNT && headingCount <= 1) {
    const untimedLines = candidateLines.filter(
      (line) => !timedHeadings.some((heading) => heading.lineIndex === line.lineIndex),
    );
    timedHeadings = timedHeadings.concat(findTimedLines(bracketTrailingTimes(untimedLines)));
  }
  if (timedHeadings.length >= MIN_TIMED_LINE_COUNT) {
    return timedHeadings.concat(findUntimedListItems(candidateLines, timedHeadings));
  }
  return headingCount > 0 ? [] : findNumberedLines(candidateLines);
}

/** Returns the unindented lines other than labels. A heading, which ends a list, becomes `''`. */
function getCandidateLines(lines: readonly OutlineLine[]): IndexedLine[] {
  const indentWidths = lines.map((line) =>
    line.kind === 'text' ? getIndentWidth(line.markdown) : Infinity,
  );
  // All text under a title can be indented, and one stray space is not an indent.
  const maxIndentWidth = indentWidths.reduce((min, width) => Math.min(min, width), Infinity) + 1;
  const candidateLines: IndexedLine[] = [];
  lines.forEach(({ kind, markdown, hasPossibleTime, label }, lineIndex) => {
    if (kind === 'heading') {
      candidateLines.push({ lineIndex, markdown: '', hasPossibleTime: false });
    }
    if (kind !== 'text' || label?.isAtLineStart) return;
    if ((indentWidths[lineIndex] ?? 0) > maxIndentWidth) return;
    candidateLines.push({ lineIndex, markdown, hasPossibleTime });
  });
  return candidateLines;
}

function getIndentWidth(line: string): number {
  const characterWidth = line[0] === '\t' || line[0] === '\u3000' ? 4 : 1;
  return (line.length - line.trimStart().length) * characterWidth;
}

function findTimedLines(lines: readonly IndexedLine[]): Heading[] {
  return lines
    .filter((line) => line.hasPossibleTime)
    .map((line) => createHeading(line, getLineLevel(line.markdown)))
    .filter(startsTimedSection);
}

/** Plain notes often omit the separator: `Intro 2 min`. `Set up in 2 min` does not qualify. */
function bracketTrailingTimes(lines: readonly IndexedLine[]): IndexedLine[] {
  return lines
    .filter(
      ({ markdown }) => markdown.length <= MAX_NOTE_LINE_LENGTH && TRAILING_TIME.test(markdown),
    )
    .map((line) => ({ ...line, markdown: line.markdown.replace(TRAILING_TIME, ' ($1)') }));
}

/** A position alone on a line starts a section; a length alone is a stage direction. */
function startsTimedSection({ name, time }: Heading): boolean {
  return time !== null && (name !== '' || time.lengthSec === undefined || time.span !== undefined);
}

function getLineLevel(markdown: string): number {
  if (LIST_LINE.test(markdown)) return LIST_ITEM_LEVEL;
  return TABLE_LINE.test(markdown) ? TABLE_ROW_LEVEL : PLAIN_LINE_LEVEL;
}

/** Returns the remaining items of each list that has a timed item, so the preview offers them. */
function findUntimedListItems(
  lines: readonly IndexedLine[],
  timedHeadings: readonly Heading[],
): Heading[] {
  if (!timedHeadings.some((heading) => heading.level === LIST_ITEM_LEVEL)) return [];
  const timedLineIndexes = new Set(timedHeadings.map((heading) => heading.lineIndex));
  const isTimed = (line: IndexedLine): boolean => timedLineIndexes.has(line.lineIndex);
  return groupListItems(lines)
    .filter((items) => items.some(isTimed))
    .flatMap((items) => items.filter((item) => !isTimed(item)))
    .map((item) => createHeading(item, UNTIMED_LIST_ITEM_LEVEL))
    .filter((heading) => heading.text !== '');
}

function groupListItems(lines: readonly IndexedLine[]): IndexedLine[][] {
  const lists: IndexedLine[][] = [];
  let currentList: IndexedLine[] | null = null;
  for (const line of lines) {
    if (!LIST_LINE.test(line.markdown)) {
      currentList = null;
    } else if (currentList) {
      currentList.push(line);
    } else {
      currentList = [line];
      lists.push(currentList);
    }
  }
  return lists;
}

function findNumberedLines(lines: readonly IndexedLine[]): Heading[] {
  const headings = lines
    .filter(({ markdown }) => NUMBERED_LINE.test(markdown))
    .map((line) => createHeading(line, LIST_ITEM_LEVEL))
    .filter((heading) => heading.text !== '');
  return headings.length >= MIN_NUMBERED_LINE_COUNT ? headings : [];
}

function createHeading({ lineIndex, markdown }: IndexedLine, level: number): Heading {
  const text = getLineText(markdown);
  const { name, time } = extractTime(text);
  return { lineIndex, level, text, name, time };
}
