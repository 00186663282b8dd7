import type { TalkContent } from './createTalkContent';

/** Copies `talk` with a new id for every section and speaker. */
export function copyTalkContent(talk: TalkContent, createId: () => string): TalkContent {
  const newIdByOldId = new Map<string, string>();
  function getNewId(oldId: string): string {
    const newId = newIdByOldId.get(oldId) ?? createId();
    newIdByOldId.set(oldId, newId);
    return newId;
  }

  return {
    title: talk.title,
    targetSec: talk.targetSec,
    autoAdvance: talk.autoAdvance,
    zones: talk.zones,
    protectedEndingSectionId:
      talk.protectedEndingSectionId && getNewId(talk.protectedEndingSectionId),
    speakers: talk.speakers.map((speaker) => ({ ...speaker, id: getNewId(speaker.id) })),
    sections: talk.sections.map((section) => ({
      ...section,
      id: getNewId(section.id),
      speakerId: section.speakerId && getNewId(section.speakerId),
    })),
  };
}
