import { MIN_DURATION_SEC, type SectionTiming } from './Talk';

export function getLowerBoundSec(section: SectionTiming): number {
  return Math.max(section.minSec, MIN_DURATION_SEC);
}

/** Smart Fit and recovery change only flexible sections. */
export function isFlexibleSection(
  section: SectionTiming,
  protectedEndingSectionId: string | null,
): boolean {
  return !section.fixed && section.id !== protectedEndingSectionId;
}
