import { applyTableHeaders } from './applyTableHeaders';
import { removeFrontMatter } from './removeFrontMatter';

const LINE_START_LENGTH = 800;
const LINE_END_LENGTH = 200;

/** Matches the hashes of `##Name` and `#Name`, but not of `#1` or `#two #hashtags`. */
const HASHES_WITHOUT_SPACE = /^(?:#{2,6}(?=[^# ])|#(?=[^#\d! ])(?!.* #\S))/;

const DOTTED_CLOCK = String.raw`(0?[6-9]|1\d|2[0-3])\.([0-5][05])`;

/** Matches `9.00–9.30` at the start of a line, where it is not a range of decimal numbers. */
const LEADING_DOTTED_SPAN = new RegExp(
  String.raw`^([-#*| ]{0,9})${DOTTED_CLOCK} ?[-–] ?${DOTTED_CLOCK}(?!\d| ?min)`,
);

/** Splits `text` into lines of valid Markdown, each of which can be read without the others. */
export function getSourceLines(text: string): string[] {
  const lines = removeFrontMatter(removeCommonIndent(splitLines(text)));
  return applyTableHeaders(lines.map((line) => line && normalizeLine(line)));
}

function normalizeLine(line: string): string {
  const markdown = insertSpaceAfterHashes(limitLineLength(line));
  return markdown.includes('.') ? markdown.replace(LEADING_DOTTED_SPAN, '$1$2:$3–$4:$5') : markdown;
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
