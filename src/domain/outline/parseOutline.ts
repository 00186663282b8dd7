import { getElement } from '../getElement';
import { MAX_CUE_LENGTH, MAX_SECTION_NAME_LENGTH, MAX_TITLE_LENGTH } from '../talk/Talk';
import { truncateText } from '../text/truncateText';
import {
  findSlideRange,
  mayContainSlides,
  removeSlideRange,
  type SlideRange,
} from './findSlideRange';
import { findOverviewBlock, findTargetSec } from './findTargetSec';
import { getCue } from './getCue';
import { getLineText } from './getLineText';
import type { Heading, HeadingBlock } from './Heading';
import { MAX_OUTLINE_BYTES, type Outline, type OutlineHeading } from './Outline';
import { readHeadingBlocks } from './readHeadingBlocks';
import { readOutlineLines } from './readOutlineLines';
import { resolveDurations } from './resolveDurations';
import { selectSectionLevel } from './selectSectionLevel';

export type OutlineParseResult =
  ({ ok: true } & Outline) | { ok: false; reason: 'noHeadings' | 'tooLarge' };

/** Reads a Markdown or plain-text outline. docs/outlines.md lists the notations. */
export function parseOutline(text: string): OutlineParseResult {
  if (exceedsSizeLimit(text)) return { ok: false, reason: 'tooLarge' };
  const lines = readOutlineLines(text);
  const { titleBlock, blocks } = readHeadingBlocks(lines);
  if (blocks.length === 0) return { ok: false, reason: 'noHeadings' };

  const sectionLevel = selectSectionLevel(blocks);
  const sectionBlocks = blocks.filter((block) => block.heading.level === sectionLevel);
  const overviewBlock = findOverviewBlock(sectionBlocks);
  const firstTimedSection = sectionBlocks.find((block) => block.time && block !== overviewBlock);
  const targetSec = findTargetSec(
    lines,
    titleBlock,
    firstTimedSection ?? getElement(sectionBlocks, 0),
  );
  const durationsSec = resolveDurations(blocks, targetSec);

  const headings = blocks.map((block, index): OutlineHeading => {
    const cue = getCue(blocks, index);
    const slideRange = findSlideRange(block.heading.text) ?? findSlideLine(block);
    const name = getSectionName(block.heading, slideRange !== null, cue);
    return {
      name: truncateText(name, MAX_SECTION_NAME_LENGTH),
      durationSec: block === overviewBlock ? null : (durationsSec[index] ?? null),
      isIncluded: block.heading.level === sectionLevel,
      slideFrom: slideRange?.slideFrom ?? null,
      slideTo: slideRange?.slideTo ?? null,
      // A shortened name stays readable in full.
      cue:
        cue ?? (name.length > MAX_SECTION_NAME_LENGTH ? truncateText(name, MAX_CUE_LENGTH) : null),
    };
  });
  const title = truncateText(titleBlock?.heading.name ?? '', MAX_TITLE_LENGTH) || null;
  return { ok: true, title, targetSec, headings };
}

function exceedsSizeLimit(text: string): boolean {
  // Each code unit takes at least one byte, so a very long text is refused without encoding it.
  return (
    text.length > MAX_OUTLINE_BYTES || new TextEncoder().encode(text).length > MAX_OUTLINE_BYTES
  );
}

/** Reads a line such as `Slides: 4-6` directly under the heading or under its `Timing:` line. */
function findSlideLine({ bodyLines }: HeadingBlock): SlideRange | null {
  for (const { markdown } of bodyLines.slice(0, 2)) {
    if (!mayContainSlides(markdown)) continue;
    const text = getLineText(markdown);
    if (removeSlideRange(text) === '') return findSlideRange(text);
  }
  return null;
}

/** A heading that holds only a time is named by the first line of its cue. */
function getSectionName({ name, text }: Heading, hasSlides: boolean, cue: string | null): string {
  return (hasSlides && removeSlideRange(name)) || name || cue?.split('\n')[0] || text;
}
