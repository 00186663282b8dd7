import { getDefaultMinSec, hasDefaultMinimum } from '../talk/createSection';
import { MAX_DURATION_SEC, MIN_DURATION_SEC, type Section } from '../talk/Talk';
import { getMedianSec } from './getMedianSec';
import type { RunResult } from './getRunResult';
import { getSectionSamples } from './resultSamples';

/** Why a section's `plannedSec` is not its median. */
type RehearsalException = 'unmeasured' | 'fixed' | 'minimum';

export type RehearsedSection = { section: Section; exception: RehearsalException | null };

function applyMedian(section: Section, recentResults: readonly RunResult[]): RehearsedSection {
  const samples = getSectionSamples(recentResults, section.id);
  if (samples.length === 0) return { section, exception: 'unmeasured' };
  if (section.fixed) return { section, exception: 'fixed' };

  const medianSec = getMedianSec(samples.map(({ actualSec }) => actualSec));
  const plannedSec = Math.min(Math.max(medianSec, MIN_DURATION_SEC), MAX_DURATION_SEC);
  const minSec = hasDefaultMinimum(section) ? getDefaultMinSec(plannedSec) : section.minSec;
  return plannedSec < minSec
    ? { section: { ...section, plannedSec: minSec }, exception: 'minimum' }
    : { section: { ...section, plannedSec, minSec }, exception: null };
}

/** Sets each section's `plannedSec` to the median of its recent measured times. */
export function applyRehearsalTimes(
  sections: readonly Section[],
  recentResults: readonly RunResult[],
): RehearsedSection[] {
  return sections.map((section) => applyMedian(section, recentResults));
}
