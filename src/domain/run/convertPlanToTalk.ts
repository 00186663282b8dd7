import { createSection } from '../talk/createSection';
import { createTalkContent, type TalkContent } from '../talk/createTalkContent';
import { MAX_DURATION_SEC } from '../talk/Talk';
import type { RunPlan } from './RunPlan';

/** Returns the timing of a run that has no talk, to run it again or to save it as one. */
export function convertPlanToTalk(plan: RunPlan): TalkContent {
  return createTalkContent({
    title: plan.title,
    // The target of a partial run is the sum of its sections, which can exceed a talk's limit.
    targetSec: Math.min(plan.targetSec, MAX_DURATION_SEC),
    autoAdvance: plan.autoAdvance,
    protectedEndingSectionId: plan.protectedEndingSectionId,
    sections: plan.sections.map(({ speaker, ...section }) => createSection(section)),
  });
}
