import { RANGE_SEPARATOR } from './timePatterns';

const DELIMITER_ROW = /^\|[ :]*-[-:| ]*$/;

const UNIT_HEADER =
  /(?:^|[(（[] ?)(min(?:s|ute[sn]?|utos)?|sec(?:s|onds)?|s(?=\))|分|秒)\.? ?[)）\]]?$/i;
const END_HEADER = /^(?:end(?: time)?|ende|fin|終了)$/i;
const SECONDARY_HEADER =
  /^(?:speakers?|presenters?|who|owner|lead|type|format|camera|wer|sprecher|ponente|quién|plano|qui|intervenant|担当者?|発表者)$/i;
const NUMBER_OR_RANGE = new RegExp(String.raw`^~?[\d.,]+(?:${RANGE_SEPARATOR}[\d.,]+)?$`);

/**
 * Rewrites the rows of each table so that they can be read without the header row: a number gets
 * its column's unit, an `End` cell joins the cell before it, and a cell such as `Speaker` moves to
 * the end, where it names the section only if no other cell does.
 */
export function applyTableHeaders(lines: readonly string[]): string[] {
  let headers: string[] | null = null;
  return lines.map((line, index) => {
    if (!line.startsWith('|')) {
      headers = null;
    } else if (DELIMITER_ROW.test(line)) {
      const cells = splitCells(lines[index - 1] ?? '');
      headers = cells.some(affectsCells) ? cells : null;
    } else if (headers) {
      return rewriteRow(line, headers);
    }
    return line;
  });
}

function affectsCells(header: string): boolean {
  return [UNIT_HEADER, END_HEADER, SECONDARY_HEADER].some((pattern) => pattern.test(header));
}

function rewriteRow(row: string, headers: readonly string[]): string {
  let primaryCells = '';
  let secondaryCells = '';
  splitCells(row).forEach((cell, columnIndex) => {
    const header = headers[columnIndex] ?? '';
    const unit = NUMBER_OR_RANGE.test(cell) && UNIT_HEADER.exec(header)?.[1];
    if (unit) primaryCells += `|${cell} ${unit}`;
    else if (END_HEADER.test(header) && cell !== '') primaryCells += `–${cell}`;
    else if (SECONDARY_HEADER.test(header)) secondaryCells += `|${cell}`;
    else primaryCells += `|${cell}`;
  });
  return primaryCells + secondaryCells;
}

/** `row` starts with a pipe. */
function splitCells(row: string): string[] {
  return row
    .slice(1)
    .split('|')
    .map((cell) => cell.replaceAll('**', '').trim());
}
