import type { RunPlan } from './RunPlan';

export function removeCues(plan: RunPlan): RunPlan {
  return { ...plan, sections: plan.sections.map((section) => ({ ...section, cue: null })) };
}
