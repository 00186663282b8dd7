import { getElement } from '../getElement';
import { floorToSeconds } from '../time/floorToSeconds';
import type { RunProgress } from './getRunProgress';

/**
 * Returns the elapsed second at which the current section's planned time is used. The section's
 * start is floored, so that its countdown and signals coincide with the run's one-second tick.
 */
export function getSectionEndSec({ marks, sections, sectionIndex }: RunProgress): number {
  const startedAtSec = floorToSeconds(getElement(marks, sectionIndex).startedAtMs);
  return startedAtSec + getElement(sections, sectionIndex).plannedSec;
}
