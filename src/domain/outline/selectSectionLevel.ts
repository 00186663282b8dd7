import type { HeadingBlock } from './Heading';

/** Returns the heading level whose headings are sections by default. */
export function selectSectionLevel(blocks: readonly HeadingBlock[]): number | undefined {
  const timedBlocks = blocks.filter((block) => block.time);
  return (
    findShallowestLevel(timedBlocks, 3) ??
    findShallowestLevel(timedBlocks, 2) ??
    findShallowestLevel(blocks, 2) ??
    findShallowestLevel(blocks, 1)
  );
}

function findShallowestLevel(
  blocks: readonly HeadingBlock[],
  minHeadingCount: number,
): number | undefined {
  const countByLevel: number[] = [];
  blocks.forEach(({ heading }) => {
    countByLevel[heading.level] = (countByLevel[heading.level] ?? 0) + 1;
  });
  const level = countByLevel.findIndex((count) => count >= minHeadingCount);
  return level === -1 ? undefined : level;
}
