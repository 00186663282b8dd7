import { createSection } from '../talk/createSection';
import { createTalkContent, type TalkContent } from '../talk/createTalkContent';
import type { RunPlan } from './RunPlan';

/** Returns the timing of a run that has no talk, to run it again or to save it as one. */
export function convertPlanToTalk(plan: RunPlan): TalkContent {
  return createTalkContent({
    title: plan.title,
    targetSec: plan.targetSec,
    autoAdvance: plan.autoAdvance,
    protectedEndingSectionId: plan.protectedEndingSectionId,
    sections: plan.sections.map(({ speaker, ...section }) => createSection(section)),
  });
}
