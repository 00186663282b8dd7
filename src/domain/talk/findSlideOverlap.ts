import type { Section } from './Talk';

/** A section with only one of `slideFrom` and `slideTo` covers that one slide. */
function getSlideRange({ slideFrom, slideTo }: Section): { from: number; to: number } | null {
  const from = slideFrom ?? slideTo;
  return from === null ? null : { from, to: slideTo ?? from };
}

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
