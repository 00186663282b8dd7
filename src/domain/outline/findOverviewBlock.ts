import type { HeadingBlock } from './Heading';
import { resolveDurations, resolveTotalDuration } from './resolveDurations';

const MIN_OTHER_SECTION_COUNT = 3;

/** The sections of an outline often add up to somewhat more than its stated duration. */
const MIN_SHARE_OF_TOTAL = 0.75;

/**
 * Finds a heading such as `Overview` whose `Duration:` line describes the talk: it precedes the
 * timed sections and covers their total, and each of those has its time in the heading.
 */
export function findOverviewBlock(sectionBlocks: readonly HeadingBlock[]): HeadingBlock | null {
  const firstBlock = sectionBlocks.find((block) => block.time);
  if (!firstBlock?.time || firstBlock.heading.time) return null;
  if (firstBlock.bodyLines.find((line) => line.label)?.label?.kind !== 'duration') return null;

  const otherBlocks = sectionBlocks.filter((block) => block.time && block !== firstBlock);
  if (otherBlocks.length < MIN_OTHER_SECTION_COUNT) return null;
  if (otherBlocks.some((block) => !block.heading.time)) return null;

  const totalSec = resolveDurations(otherBlocks, null, null).reduce<number>(
    (sum, durationSec) => sum + (durationSec ?? 0),
    0,
  );
  const statedSec = resolveTotalDuration(firstBlock.time) ?? 0;
  return statedSec >= totalSec * MIN_SHARE_OF_TOTAL ? firstBlock : null;
}
