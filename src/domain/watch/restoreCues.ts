import type { RunPlan, RunSection } from '../run/RunPlan';

/** Copies cues from `talkSections` into the plan of a saved run, which is stored without them. */
export function restoreCues(runPlan: RunPlan, talkSections: readonly RunSection[]): RunPlan {
  const sections = runPlan.sections.map((section) => ({
    ...section,
    cue: talkSections.find(({ id }) => id === section.id)?.cue ?? null,
  }));
  return { ...runPlan, sections };
}
