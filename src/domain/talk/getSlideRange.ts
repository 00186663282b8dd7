import type { Section } from './Talk';

type SlideFields = Pick<Section, 'slideFrom' | 'slideTo'>;
type SlideRange = { from: number; to: number };

/** A section with only one of `slideFrom` and `slideTo` covers that one slide. */
export function getSlideRange({ slideFrom, slideTo }: SlideFields): SlideRange | null {
  const from = slideFrom ?? slideTo;
  return from === null ? null : { from, to: slideTo ?? from };
}
