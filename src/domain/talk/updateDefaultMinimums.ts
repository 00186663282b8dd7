import { getElement } from '../getElement';
import { getDefaultMinSec, hasDefaultMinimum } from './createSection';
import type { Section } from './Talk';

/** Makes each minimum that was the default in `oldSections` follow its new `plannedSec`. */
export function updateDefaultMinimums(
  oldSections: readonly Section[],
  newSections: readonly Section[],
): Section[] {
  return newSections.map((section, index) =>
    hasDefaultMinimum(getElement(oldSections, index))
      ? { ...section, minSec: getDefaultMinSec(section.plannedSec) }
      : section,
  );
}
