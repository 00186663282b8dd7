export const MAX_OUTLINE_KB = 200;
export const MAX_OUTLINE_BYTES = MAX_OUTLINE_KB * 1024;

export type OutlineHeading = {
  name: string;
  durationSec: number | null;
  /** Whether the heading becomes a section. */
  isIncluded: boolean;
  slideFrom: number | null;
  slideTo: number | null;
  cue: string | null;
};

export type Outline = {
  title: string | null;
  targetSec: number | null;
  /** Every heading except the title, in document order. */
  headings: OutlineHeading[];
};
