import type { TalkContent } from '../talk/createTalkContent';
import { resolveZones } from './resolveZones';
import type { RunPlan } from './RunPlan';

/** Freezes `talk`. Pass it through `applyTierToTalk` first. */
export function createRunPlan(talk: TalkContent): RunPlan {
  return {
    title: talk.title,
    targetSec: talk.targetSec,
    protectedEndingSectionId: talk.protectedEndingSectionId,
    autoAdvance: talk.autoAdvance,
    hasFinishTime: false,
    sections: talk.sections.map(({ speakerId, ...section }) => ({
      ...section,
      speaker: talk.speakers.find((speaker) => speaker.id === speakerId)?.name ?? null,
    })),
    zones: resolveZones(talk.zones, talk.targetSec),
  };
}
