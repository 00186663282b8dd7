import type { Token } from 'markdown-it';
import { getElement } from '../getElement';
import { createMarkdownParser } from './createMarkdownParser';
import { getSourceLines } from './getSourceLines';
import { mayContainTime } from './mayContainTime';
import { parseTimeLabel, type TimeLabel } from './parseTimeLabel';
import { TIME } from './timePatterns';

export type OutlineLine = {
  kind: 'heading' | 'text' | 'comment' | 'html';
  /** The heading level, or 0. */
  level: number;
  lineNumber: number;
  /** The number of horizontal rules above the line. */
  slideIndex: number;
  /** The inline content of a heading, or the whole source line otherwise. */
  markdown: string;
  /** False for a heading, whose time is read with its name. */
  hasPossibleTime: boolean;
  label: TimeLabel | null;
};

const POSSIBLE_UNDERLINE = /[-=][ \t]*$/m;

const fullParser = createMarkdownParser();
// The rule for underlined headings scans every paragraph a second time.
const parserWithoutUnderlines = createMarkdownParser().disable('lheading');

const NAME_COLON_TIME = new RegExp(String.raw`^[^:]{1,60}:[* ]{1,4}${TIME}$`, 'i');

/** Returns the headings and non-empty lines of `text`, without code fences and front matter. */
export function readOutlineLines(text: string): OutlineLine[] {
  const sourceLines = getSourceLines(text);
  const tokens = parseBlocks(sourceLines.join('\n'));

  const lines: OutlineLine[] = [];
  let slideIndex = 0;
  tokens.forEach((token, tokenIndex) => {
    if (token.type === 'hr') slideIndex += 1;
    const kind = getLineKind(token, tokens[tokenIndex - 1]);
    if (!kind || !token.map) return;
    const [startLine, endLine] = token.map;
    if (kind === 'heading') {
      const level = Number(getElement(tokens, tokenIndex - 1).tag[1]);
      const markdown = token.content;
      const lineNumber = startLine;
      lines.push({
        kind,
        level,
        lineNumber,
        slideIndex,
        markdown,
        hasPossibleTime: false,
        label: null,
      });
      return;
    }
    for (let lineNumber = startLine; lineNumber < endLine; lineNumber++) {
      const markdown = getElement(sourceLines, lineNumber).trimEnd();
      if (markdown === '') continue;
      const hasPossibleTime = mayContainTime(markdown);
      const label = hasPossibleTime ? parseTimeLabel(markdown) : null;
      lines.push({ kind, level: 0, lineNumber, slideIndex, markdown, hasPossibleTime, label });
    }
  });
  return lines.map((line, index) =>
    line.label?.canBeName && isAmongNamedTimes(lines, index) ? { ...line, label: null } : line,
  );
}

/** Returns `null` for a token that holds no lines to read. */
function getLineKind({ type, content }: Token, previousToken?: Token): OutlineLine['kind'] | null {
  if (type === 'html_block') return content.trimStart().startsWith('<!--') ? 'comment' : 'html';
  if (type !== 'inline' && type !== 'code_block') return null;
  if (previousToken?.type !== 'heading_open') return 'text';
  return isLabelHeading(content, previousToken.markup) ? 'text' : 'heading';
}

/** Detects `## Total: 10 min`, and a paragraph with a `Timing:` line directly above `---`. */
function isLabelHeading(content: string, markup: string): boolean {
  if (markup === '-')
    return content.split('\n').some((line) => isEvidentLabel(parseTimeLabel(line)));
  const label = parseTimeLabel(content);
  return isEvidentLabel(label) && label?.kind !== 'time';
}

function isEvidentLabel(label: TimeLabel | null): boolean {
  return label !== null && label.isAtLineStart && !label.canBeName;
}

/** `Runtime: 5 min` names a section beside `Parser: 2 min` and `Compiler: 3 min`. */
function isAmongNamedTimes(lines: readonly OutlineLine[], index: number): boolean {
  const { lineNumber } = getElement(lines, index);
  const namedTimes = lines
    .slice(Math.max(index - 2, 0), index + 3)
    .filter(
      (line) =>
        !line.label &&
        line.hasPossibleTime &&
        Math.abs(line.lineNumber - lineNumber) <= 2 &&
        NAME_COLON_TIME.test(line.markdown),
    );
  return namedTimes.length >= 2;
}

function parseBlocks(source: string): Token[] {
  const parser = POSSIBLE_UNDERLINE.test(source) ? fullParser : parserWithoutUnderlines;
  const tokens: Token[] = [];
  parser.block.parse(source, parser, {}, tokens);
  return tokens;
}
