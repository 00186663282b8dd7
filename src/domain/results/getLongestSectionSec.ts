import type { SectionResult } from './getRunResult';

/** Returns the longest planned or actual time, which is the scale of a result's bars. */
export function getLongestSectionSec(sections: readonly SectionResult[]): number {
  return Math.max(...sections.flatMap(({ section, actualSec }) => [section.plannedSec, actualSec]));
}
