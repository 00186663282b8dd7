import { getElement } from '../getElement';
import { MAX_CUE_LENGTH } from '../talk/Talk';
import { truncateText } from '../text/truncateText';
import { removeSlideRange } from './findSectionSlides';
import { getLineText, TABLE_LINE } from './getLineText';
import { type HeadingBlock, MAX_MARKDOWN_LEVEL } from './Heading';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';

const DECORATION_LINE = /^[-=_~\u2500-\u259F ]*$/;

/** Returns the first paragraph under `blocks[blockIndex]`, or else its subheadings. */
export function getCue(blocks: readonly HeadingBlock[], blockIndex: number): string | null {
  const block = getElement(blocks, blockIndex);
  const cue = getFirstParagraph(block) || listSubheadings(blocks, blockIndex, block.heading.level);
  return cue === '' ? null : truncateText(cue, MAX_CUE_LENGTH);
}

function getFirstParagraph({ bodyLines, time }: HeadingBlock): string {
  if (bodyLines.length === 0) return '';
  let paragraph = '';
  let previousLineNumber = 0;
  for (const line of bodyLines) {
    const isAfterGap = paragraph !== '' && line.lineNumber > previousLineNumber + 1;
    // A lead-in such as `Say:` belongs to the paragraph after it.
    if ((isAfterGap && !/[:：]$/.test(paragraph)) || paragraph.length > MAX_CUE_LENGTH) break;
    const text = getCueText(line, time);
    if (text !== '') paragraph = paragraph === '' ? text : `${paragraph}\n${text}`;
    previousLineNumber = line.lineNumber;
  }
  return paragraph;
}

/** Returns `''` for HTML, a table row, and a line that only gives a time or slides. */
function getCueText(
  { kind, markdown, label, timedText }: OutlineLine,
  sectionTime: TimeNotation | null,
): string {
  if (kind !== 'text' || label || TABLE_LINE.test(markdown)) return '';
  const text = timedText?.text ?? getLineText(markdown);
  const name = timedText?.name ?? text;
  // `Speaker notes (30 s)` ends in the section's time, whereas `[30 s] Hello` continues after it.
  if (timedText?.time === sectionTime && text.startsWith(name)) return '';
  return DECORATION_LINE.test(removeSlideRange(name)) ? '' : text;
}

function listSubheadings(
  blocks: readonly HeadingBlock[],
  blockIndex: number,
  parentLevel: number,
): string {
  if (parentLevel >= MAX_MARKDOWN_LEVEL) return '';
  const names: string[] = [];
  let childLevel = MAX_MARKDOWN_LEVEL;
  for (let index = blockIndex + 1; index < blocks.length; index++) {
    const { level, name, text } = getElement(blocks, index).heading;
    if (level <= parentLevel) break;
    if (level > childLevel) continue;
    childLevel = level;
    names.push(name || text);
  }
  return names.join('\n');
}
