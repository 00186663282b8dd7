import { DEFAULT_ZONES } from './defaultZones';
import type { Talk } from './Talk';

/** A talk without the fields that storage assigns. */
export type TalkContent = Omit<Talk, 'id' | 'isArchived' | 'createdAt' | 'updatedAt'>;

export function createTalkContent(
  fields: Pick<TalkContent, 'title' | 'targetSec' | 'sections'> & Partial<TalkContent>,
): TalkContent {
  return {
    protectedEndingSectionId: null,
    autoAdvance: false,
    zones: DEFAULT_ZONES,
    speakers: [],
    ...fields,
  };
}
