import { MAX_SLIDE_NUMBER } from '../talk/Talk';
import { foldFullWidth } from '../text/foldFullWidth';
import { getLineText } from './getLineText';
import type { HeadingBlock } from './Heading';
import type { OutlineLine } from './readOutlineLines';
import { RANGE_SEPARATOR, UNIT, WORD_END } from './timePatterns';

type SlideRange = { slideFrom: number; slideTo: number };

const SLIDE_WORD = String.raw`(?:\b(?:slides?|folien?|diapositiv[ae]s?|diapos?|láminas?)|スライド)`;

/** A number that starts a time, as in `Slide 1 - 2 min`, is not a slide number. */
const SLIDE_NUMBER = String.raw`(\d{1,4})(?!\d|[:.,]\d| ?${UNIT}${WORD_END})`;

/** In `Slide 2 – 3 lessons`, the number after the spaced dash starts the name. */
const RANGE_END = `(?! [-–—] \\d{1,4} ?[a-z%])${RANGE_SEPARATOR}${SLIDE_NUMBER}`;
const SLIDES = `${SLIDE_WORD}:? ?${SLIDE_NUMBER}(?:${RANGE_END})?`;

const SLIDE_WORD_ANYWHERE = new RegExp(SLIDE_WORD, 'i');
const SLIDES_ANYWHERE = new RegExp(SLIDES, 'i');
const SLIDES_ALONE = new RegExp(` ?[([【] ?${SLIDES} ?[)\\]】]|^${SLIDES}$`, 'i');

/** Reads the heading, or a line such as `Slides: 4-6` under it or under its `Timing:` line. */
export function findSectionSlides({ heading, bodyLines }: HeadingBlock): SlideRange | null {
  return (
    findSlideRange(heading.text) ?? parseSlideLine(bodyLines[0]) ?? parseSlideLine(bodyLines[1])
  );
}

function parseSlideLine(line: OutlineLine | undefined): SlideRange | null {
  if (!line || !mayContainSlides(line.markdown)) return null;
  const text = getLineText(line.markdown);
  return removeSlideRange(text) === '' ? findSlideRange(text) : null;
}

/** A fast filter before the full patterns. It also accepts source text, with markup. */
function mayContainSlides(text: string): boolean {
  return SLIDE_WORD_ANYWHERE.test(text);
}

function findSlideRange(text: string): SlideRange | null {
  const match = mayContainSlides(text) ? SLIDES_ANYWHERE.exec(foldFullWidth(text)) : null;
  if (!match) return null;
  const slideFrom = Number(match[1]);
  const slideTo = Number(match[2] ?? slideFrom);
  const isValid = slideFrom >= 1 && slideFrom <= slideTo && slideTo <= MAX_SLIDE_NUMBER;
  return isValid ? { slideFrom, slideTo } : null;
}

/** Removes a slide range that fills a bracket or all of `text`. `Slide 3: Demo` is unchanged. */
export function removeSlideRange(text: string): string {
  const match = mayContainSlides(text) ? SLIDES_ALONE.exec(foldFullWidth(text)) : null;
  if (!match) return text;
  return (text.slice(0, match.index) + text.slice(match.index + match[0].length)).trim();
}
