import type { Talk } from '../talk/Talk';
import { convertPlanToTalk } from './convertPlanToTalk';
import type { Run } from './Run';
import { createRunSetup, type RunSetup } from './RunSetup';
import { selectSections } from './selectSections';

/** Repeats `run` with the current version of its `talk` or, if it has none, with its own plan. */
export function createRepeatSetup(run: Run, talk: Talk | undefined): RunSetup {
  const { mode, isPartial } = run;
  if (!talk) return createRunSetup({ talk: convertPlanToTalk(run.plan), mode, isPartial });
  const sectionIds = (isPartial ? run.plan : talk).sections.map((section) => section.id);
  return createRunSetup({ ...selectSections(talk, sectionIds), talkId: talk.id, mode });
}
