import type { Token } from 'markdown-it';
import { getElement } from '../getElement';
import { extractTime } from './extractTime';
import { getLineText } from './getLineText';
import { getSourceLines } from './getSourceLines';
import { mayContainTime } from './mayContainTime';
import { parseMarkdownBlocks } from './parseMarkdownBlocks';
import { parseTimeLabel, type TimeLabel } from './parseTimeLabel';
import type { TimedText } from './removeTimes';

export type OutlineLine = {
  kind: 'heading' | 'text' | 'comment' | 'html';
  /** The heading level, or 0. */
  level: number;
  lineNumber: number;
  /** The number of horizontal rules above the line. */
  slideIndex: number;
  /** The inline content of a heading, or the whole source line otherwise. */
  markdown: string;
  label: TimeLabel | null;
  /** `null` for a line without a time, and for a heading, a comment or a label line. */
  timedText: TimedText | null;
};

/** Returns the headings and non-empty lines of `text`, without code fences and front matter. */
export function readOutlineLines(text: string): OutlineLine[] {
  const sourceLines = getSourceLines(text);
  const tokens = parseMarkdownBlocks(sourceLines.join('\n'));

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
      lines.push({ kind, level, lineNumber, slideIndex, markdown, label: null, timedText: null });
      return;
    }
    for (let lineNumber = startLine; lineNumber < endLine; lineNumber++) {
      const markdown = getElement(sourceLines, lineNumber).trimEnd();
      if (markdown !== '') lines.push(createLine(kind, lineNumber, slideIndex, markdown));
    }
  });
  return lines.map((line, index) =>
    line.label?.canBeName && isAmongNamedTimes(lines, index)
      ? { ...line, label: null, timedText: parseTimedText(line.markdown) }
      : line,
  );
}

function parseTimedText(markdown: string): TimedText | null {
  const timedText = extractTime(getLineText(markdown));
  return timedText.time ? timedText : null;
}

function createLine(
  kind: OutlineLine['kind'],
  lineNumber: number,
  slideIndex: number,
  markdown: string,
): OutlineLine {
  const hasPossibleTime = mayContainTime(markdown);
  const label = hasPossibleTime ? parseTimeLabel(markdown) : null;
  const canBeTimed = hasPossibleTime && kind !== 'comment' && !label?.isAtLineStart;
  const timedText = canBeTimed ? parseTimedText(markdown) : null;
  return { kind, level: 0, lineNumber, slideIndex, markdown, label, timedText };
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
  if (markup === '-') return content.split('\n').map(parseTimeLabel).some(isEvidentLabel);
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
      ({ timedText, lineNumber: otherLineNumber }) =>
        timedText?.text.startsWith(`${timedText.name}:`) &&
        Math.abs(otherLineNumber - lineNumber) <= 2,
    );
  return namedTimes.length >= 2;
}
