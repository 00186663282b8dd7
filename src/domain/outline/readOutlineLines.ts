import type { Token } from 'markdown-it';
import { getElement } from '../getElement';
import { createMarkdownParser } from './createMarkdownParser';
import { mayContainTime } from './mayContainTime';
import { parseTimeLabel, type TimeLabel } from './parseTimeLabel';
import { removeFrontMatter } from './removeFrontMatter';

export type OutlineLine = {
  kind: 'heading' | 'text' | 'html';
  /** The heading level, or 0. */
  level: number;
  lineNumber: number;
  /** The inline content of a heading, or the whole source line otherwise. */
  markdown: string;
  hasPossibleTime: boolean;
  label: TimeLabel | null;
};

const LINE_START_LENGTH = 800;
const LINE_END_LENGTH = 200;

/** Matches the hashes of `##Name` and `#Name`, but not of `#1` or `#two #hashtags`. */
const HASHES_WITHOUT_SPACE = /^(?:#{2,6}(?=[^# ])|#(?=[^#\d! ])(?!.* #\S))/;

const POSSIBLE_UNDERLINE = /[-=][ \t]*$/m;

const fullParser = createMarkdownParser();
// The rule for underlined headings scans every paragraph a second time.
const parserWithoutUnderlines = createMarkdownParser().disable('lheading');

/** Returns the headings and non-empty lines of `text`, without code fences and front matter. */
export function readOutlineLines(text: string): OutlineLine[] {
  const sourceLines = removeFrontMatter(removeCommonIndent(splitLines(text))).map(
    (line) => line && insertSpaceAfterHashes(limitLineLength(line)),
  );
  const tokens = parseBlocks(sourceLines.join('\n'));

  const lines: OutlineLine[] = [];
  tokens.forEach(({ type, map, content }, tokenIndex) => {
    if (!map || (type !== 'inline' && type !== 'code_block' && type !== 'html_block')) return;
    const [startLine, endLine] = map;
    const openingToken = tokens[tokenIndex - 1];
    if (openingToken?.type === 'heading_open' && !isParagraphAboveRule(map, sourceLines)) {
      lines.push(createLine('heading', startLine, content, Number(openingToken.tag[1])));
      return;
    }
    const kind = type === 'html_block' ? 'html' : 'text';
    for (let lineNumber = startLine; lineNumber < endLine; lineNumber++) {
      const markdown = getElement(sourceLines, lineNumber).trimEnd();
      if (markdown !== '') lines.push(createLine(kind, lineNumber, markdown));
    }
  });
  return lines;
}

function createLine(
  kind: OutlineLine['kind'],
  lineNumber: number,
  markdown: string,
  level = 0,
): OutlineLine {
  const hasPossibleTime = mayContainTime(markdown);
  const label = hasPossibleTime ? parseTimeLabel(markdown) : null;
  return { kind, level, lineNumber, markdown, hasPossibleTime, label };
}

function parseBlocks(source: string): Token[] {
  const parser = POSSIBLE_UNDERLINE.test(source) ? fullParser : parserWithoutUnderlines;
  const tokens: Token[] = [];
  parser.block.parse(source, parser, {}, tokens);
  return tokens;
}

function splitLines(text: string): string[] {
  return text
    .replace(/^[\uFEFF\r\n]+/, '')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .split('\n');
}

/** A name or cue comes from the start of a line and a time from either end, so the middle can go. */
function limitLineLength(line: string): string {
  if (line.length <= LINE_START_LENGTH + LINE_END_LENGTH) return line;
  const lineEnd = line.slice(LINE_START_LENGTH).trimEnd().slice(-LINE_END_LENGTH);
  return line.slice(0, LINE_START_LENGTH) + lineEnd;
}

/** Pasted text can be indented as a whole, which CommonMark would read as code. */
function removeCommonIndent(lines: string[]): string[] {
  let indentLength = Infinity;
  for (const line of lines) {
    const textIndex = line.search(/\S/);
    if (textIndex === 0) return lines;
    if (textIndex > 0) indentLength = Math.min(indentLength, textIndex);
  }
  return lines.map((line) => line.slice(indentLength));
}

function insertSpaceAfterHashes(line: string): string {
  return line[0] === '#' ? line.replace(HASHES_WITHOUT_SPACE, '$& ') : line;
}

/** CommonMark reads several lines directly above `---` as one heading; their author means a rule. */
function isParagraphAboveRule(
  [startLine, endLine]: [number, number],
  sourceLines: readonly string[],
): boolean {
  return endLine - startLine > 1 && sourceLines[endLine]?.trim() === '---';
}
