import { getSlideRange } from './getSlideRange';
import type { Section } from './Talk';

/** Returns the first other section that shares a slide with `section`. */
export function findSlideOverlap(
  sections: readonly Section[],
  section: Section,
): Section | undefined {
  const range = getSlideRange(section);
  if (!range) return undefined;
  return sections.find((otherSection) => {
    const otherRange = getSlideRange(otherSection);
    if (otherSection.id === section.id || !otherRange) return false;
    return otherRange.from <= range.to && range.from <= otherRange.to;
  });
}
