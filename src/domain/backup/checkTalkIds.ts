import type { TalkContent } from '../talk/createTalkContent';
import { checkReference, indexById } from './fileChecks';

/** Section and speaker ids are unique within their talk only. */
export function checkTalkIds(talk: TalkContent): void {
  const sectionsById = indexById(talk.sections, 'sections');
  const speakersById = indexById(talk.speakers, 'speakers');
  checkReference(talk.protectedEndingSectionId, sectionsById, 'protectedEndingSectionId');
  for (const { speakerId } of talk.sections) {
    checkReference(speakerId, speakersById, 'sections.speakerId');
  }
}
