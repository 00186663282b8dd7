import { applyTierToTalk, type Tier } from '../entitlement/tierRules';
import { createRunPlan } from '../run/createRunPlan';
import type { Talk } from '../talk/Talk';
import { getPlanVersion } from './getPlanVersion';
import type { TalkSnapshot } from './WatchMessage';

export function createTalkSnapshot(tier: Tier, talk: Talk): TalkSnapshot {
  const runPlan = createRunPlan(applyTierToTalk(tier, talk));
  const version = getPlanVersion(runPlan);
  return { type: 'snapshot', talkId: talk.id, version, runId: null, ...runPlan };
}
