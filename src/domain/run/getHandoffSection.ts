import { getElement } from '../getElement';
import type { RunProgress } from './getRunProgress';
import type { RunSection } from './RunPlan';

export const HANDOFF_NOTICE_SEC = 30;

/** Returns the next section if it has a speaker other than the current one. */
export function getHandoffSection({ sections, sectionIndex }: RunProgress): RunSection | null {
  const nextSection = sections[sectionIndex + 1];
  if (!nextSection?.speaker) return null;
  return nextSection.speaker === getElement(sections, sectionIndex).speaker ? null : nextSection;
}
