import type { TalkContent } from '../talk/createTalkContent';
import { fitTalkToTarget } from '../talk/fitTalkToTarget';
import type { Section } from '../talk/Talk';
import { createRunPlan } from './createRunPlan';
import { getSecondsUntil } from './resolveFinishTime';
import type { RunPlan } from './RunPlan';
import type { RunSetup } from './RunSetup';

/** If `targetSec` is below the talk's minimum, this fits the sections to that minimum. */
function fitSections(talk: TalkContent, targetSec: number): Section[] {
  const result = fitTalkToTarget(talk, targetSec);
  if (result.ok) return result.sections;
  return result.reason === 'targetTooShort'
    ? fitSections(talk, result.minTargetSec)
    : talk.sections;
}

/** Returns the plan of a run of `setup` that starts at `wallMs`. */
export function resolveRunPlan({ talk, finishTime }: RunSetup, wallMs: number): RunPlan {
  if (!finishTime) return createRunPlan(talk);
  const targetSec = Math.max(0, getSecondsUntil(finishTime.wallMs, wallMs));
  const sections = finishTime.shouldFit ? fitSections(talk, targetSec) : talk.sections;
  return { ...createRunPlan({ ...talk, targetSec, sections }), hasFinishTime: true };
}
