import { foldFullWidth } from '../text/foldFullWidth';
import { isWholeTime } from './findBracketedTime';
import { stripInlineMarkup } from './stripInlineMarkup';

const NUMBER_MARKER = String.raw`(?:[(（]?[\d０-９]{1,3}[a-e]?(?:[)）、]|[.．](?![\d０-９]))|[①-⑳])`;
const BULLET_MARKER = String.raw`(?:[-*+–]\s|[•◦▪●・])`;

export const NUMBERED_LINE = new RegExp(String.raw`^\s*${NUMBER_MARKER}`);
export const LIST_LINE = new RegExp(String.raw`^\s*(?:${NUMBER_MARKER}|${BULLET_MARKER})`);
export const TABLE_LINE = /^\s*\|/;

const LINE_MARKERS = new RegExp(
  String.raw`^[\s>]*(?:<!--|${NUMBER_MARKER}|${BULLET_MARKER})?\s*(?:\[[ xX]\] )?`,
);
const NUMBER_OR_DASH_CELL = /^[\d .#·–—-]*$/;

/** Unlike an emoji or a code such as `F1`, a word has two Latin letters or a letter of another script. */
const WORD = /[a-z].{0,2}[a-z]|[\u00C0-\u1FFF\u3040-\uD7FF]/i;

/** Returns the plain text of a source line, without its quote, list or comment marker. */
export function getLineText(markdown: string): string {
  const content = markdown.replace(LINE_MARKERS, '');
  const isRow = content.startsWith('|') || content.includes('\t');
  return (isRow ? formatTimedRow(content) : null) ?? stripInlineMarkup(content);
}

/** Reduces a table or spreadsheet row to its time cells and its first cell with a word. */
function formatTimedRow(row: string): string | null {
  const cells = stripInlineMarkup(row.replaceAll('\t', '|'))
    .split('|')
    .map((cell) => cell.trim())
    .filter((cell) => cell !== '' && !NUMBER_OR_DASH_CELL.test(cell));
  const isTimeCell = cells.map((cell) => isWholeTime(foldFullWidth(cell)));
  const textCells = cells.filter((_, index) => !isTimeCell[index]);
  const name = textCells.find((cell) => WORD.test(cell)) ?? textCells[0];
  if (name === undefined || !isTimeCell.includes(true)) return null;
  const timeText = `[${cells.filter((_, index) => isTimeCell[index]).join('; ')}]`;
  return isTimeCell[0] ? `${timeText} ${name}` : `${name.replace(/:$/, '')}: ${timeText}`;
}
