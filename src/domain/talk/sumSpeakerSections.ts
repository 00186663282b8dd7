import { sumPlannedSec } from './sumPlannedSec';
import type { Section } from './Talk';

/** A `speakerId` of `null` totals the sections that have no speaker. */
export function sumSpeakerSections(
  sections: readonly Section[],
  speakerId: string | null,
): { sectionCount: number; plannedSec: number } {
  const speakerSections = sections.filter((section) => section.speakerId === speakerId);
  return { sectionCount: speakerSections.length, plannedSec: sumPlannedSec(speakerSections) };
}
