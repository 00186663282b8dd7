import { getElement } from '../getElement';
import { createSection } from '../talk/createSection';
import { createTalkContent, type TalkContent } from '../talk/createTalkContent';
import type { OutlineHeading } from './Outline';
import { planOutlineTimes } from './planOutlineTimes';

type OutlineChoices = {
  title: string;
  /** `null` makes the target the total of the sections. */
  targetSec: number | null;
  headings: readonly OutlineHeading[];
};

export function createTalkFromOutline(
  choices: OutlineChoices,
  createId: () => string,
): TalkContent {
  const includedHeadings = choices.headings.filter((heading) => heading.isIncluded);
  const { targetSec, plannedSecs } = planOutlineTimes(includedHeadings, choices.targetSec);
  const sections = includedHeadings.map(({ name, slideFrom, slideTo, cue }, index) => {
    const plannedSec = getElement(plannedSecs, index);
    return createSection({ id: createId(), name, plannedSec, slideFrom, slideTo, cue });
  });
  return createTalkContent({ title: choices.title, targetSec, sections });
}
