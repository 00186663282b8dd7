import type { TalkContent } from '../talk/createTalkContent';
import { sumPlannedSec } from '../talk/sumPlannedSec';
import type { RunSetup } from './RunSetup';

/** Limits a rehearsal to `sectionIds`, with their planned time as its target. */
export function selectSections(
  talk: TalkContent,
  sectionIds: readonly string[],
): Pick<RunSetup, 'talk' | 'isPartial'> {
  const sections = talk.sections.filter((section) => sectionIds.includes(section.id));
  if (sections.length === 0 || sections.length === talk.sections.length) {
    return { talk, isPartial: false };
  }
  const protectedEnding = sections.find(({ id }) => id === talk.protectedEndingSectionId);
  return {
    isPartial: true,
    talk: {
      ...talk,
      sections,
      targetSec: sumPlannedSec(sections),
      protectedEndingSectionId: protectedEnding?.id ?? null,
    },
  };
}
