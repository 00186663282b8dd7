import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '../talk/Talk';
import type { OutlineHeading } from './Outline';

export type OutlineTimes = {
  targetSec: number;
  totalSec: number;
  /** One value per heading; 0 for a heading that is not included. */
  plannedSecs: number[];
};

const DEFAULT_SECTION_SEC = 60;

/**
 * Untimed headings share what the timed ones leave of `targetSec`, or get `DEFAULT_SECTION_SEC`
 * when too little remains. Without `targetSec`, the target is the total.
 */
export function planOutlineTimes(
  headings: readonly OutlineHeading[],
  targetSec: number | null,
): OutlineTimes {
  const statedSecs = headings.map(getStatedSec);
  const statedTotalSec = statedSecs.reduce<number>((sum, statedSec) => sum + (statedSec ?? 0), 0);
  let untimedCount = statedSecs.filter((statedSec) => statedSec === null).length;

  const remainingSec = (targetSec ?? 0) - statedTotalSec;
  const canShare = untimedCount > 0 && remainingSec >= untimedCount * MIN_DURATION_SEC;
  let unassignedSec = canShare ? remainingSec : untimedCount * DEFAULT_SECTION_SEC;
  const totalSec = statedTotalSec + unassignedSec;

  const plannedSecs = statedSecs.map((statedSec) => {
    if (statedSec !== null) return statedSec;
    const shareSec = Math.ceil(unassignedSec / untimedCount);
    unassignedSec -= shareSec;
    untimedCount -= 1;
    return shareSec;
  });
  return { targetSec: targetSec ?? Math.min(totalSec, MAX_DURATION_SEC), totalSec, plannedSecs };
}

function getStatedSec({ isIncluded, durationSec }: OutlineHeading): number | null {
  if (!isIncluded) return 0;
  return durationSec === null ? null : Math.max(durationSec, MIN_DURATION_SEC);
}
