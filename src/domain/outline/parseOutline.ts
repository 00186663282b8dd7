import { MAX_TITLE_LENGTH } from '../talk/Talk';
import { truncateText } from '../text/truncateText';
import { findOverviewBlock } from './findOverviewBlock';
import { findSectionSlides } from './findSectionSlides';
import { findTargetSec } from './findTargetSec';
import { getCue } from './getCue';
import { getSectionText } from './getSectionText';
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
  const structure = readHeadingBlocks(lines);
  const { titleBlock, blocks } = structure;
  if (blocks.length === 0) return { ok: false, reason: 'noHeadings' };

  const sectionLevel = selectSectionLevel(blocks);
  const sectionBlocks = blocks.filter((block) => block.heading.level === sectionLevel);
  const overviewBlock = findOverviewBlock(sectionBlocks);
  const timedSections = sectionBlocks.filter((block) => block.time && block !== overviewBlock);
  const targetSec = findTargetSec(
    lines,
    structure,
    timedSections.length > 0 ? timedSections : sectionBlocks,
  );
  const durationsSec = resolveDurations(blocks, titleBlock, targetSec);

  const headings = blocks.map((block, index): OutlineHeading => {
    const slideRange = findSectionSlides(block);
    const { name, cue } = getSectionText(block.heading, slideRange !== null, getCue(blocks, index));
    return {
      name,
      durationSec: block === overviewBlock ? null : (durationsSec[index] ?? null),
      isIncluded: block.heading.level === sectionLevel,
      slideFrom: slideRange?.slideFrom ?? null,
      slideTo: slideRange?.slideTo ?? null,
      cue,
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
