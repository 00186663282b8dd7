import type { TFunction } from 'i18next';
import type { RunSection } from '../domain/run/RunPlan';
import { getSlideRange } from '../domain/talk/getSlideRange';
import { joinDetails } from './joinDetails';

type SectionDetails = Pick<RunSection, 'speaker' | 'slideFrom' | 'slideTo'>;

function describeSlides(t: TFunction, details: SectionDetails): string | null {
  const range = getSlideRange(details);
  if (!range) return null;
  const { from, to } = range;
  return from === to ? t('common.slide', { slide: from }) : t('common.slideRange', { from, to });
}

/** Returns, for example, "Alex · Slides 3–5"; an empty string if the section has neither. */
export function describeSectionDetails(t: TFunction, details: SectionDetails): string {
  return joinDetails([details.speaker, describeSlides(t, details)]);
}
