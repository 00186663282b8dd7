import type { TalkContent } from '../talk/createTalkContent';
import { DEFAULT_ZONES } from '../talk/defaultZones';
import type { Talk } from '../talk/Talk';

export type Tier = 'free' | 'pro';

const PRO_FEATURES = [
  'sectionDetails', // Speakers, slide ranges and cue cards.
  'customZones',
  'smartFit',
  'recovery',
  'adjustTarget',
  'outlineImport',
  'fullCoach', // Includes the likely finish range and rehearsal times.
  'statistics',
  'reports',
  'advancedWatchControls',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

type TierLimits = { maxTalkCount: number; maxSectionCount: number; maxVisibleResultCount: number };

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { maxTalkCount: 2, maxSectionCount: 5, maxVisibleResultCount: 3 },
  pro: { maxTalkCount: 50, maxSectionCount: 30, maxVisibleResultCount: Infinity },
};

const TIER_FEATURES: Record<Tier, readonly ProFeature[]> = { free: [], pro: PRO_FEATURES };

export function hasFeature(tier: Tier, feature: ProFeature): boolean {
  return TIER_FEATURES[tier].includes(feature);
}

/** Returns the non-archived talks, most recently updated first. */
export function getActiveTalks(talks: readonly Talk[]): Talk[] {
  return talks
    .filter((talk) => !talk.isArchived)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Applies to creating, duplicating, importing and unarchiving. */
export function canAddTalk(tier: Tier, talks: readonly Talk[]): boolean {
  return getActiveTalks(talks).length < TIER_LIMITS[tier].maxTalkCount;
}

/** Applies to every new talk. A restored one may have more sections. */
export function isWithinSectionLimit(tier: Tier, talk: TalkContent): boolean {
  return talk.sections.length <= TIER_LIMITS[tier].maxSectionCount;
}

export function canAddSection(tier: Tier, sectionCount: number): boolean {
  return sectionCount < TIER_LIMITS[tier].maxSectionCount;
}

/** An archived talk, or one beyond the quota, can only be viewed and run. */
export function canEditTalk(tier: Tier, talks: readonly Talk[], talkId: string): boolean {
  const editableTalks = getActiveTalks(talks).slice(0, TIER_LIMITS[tier].maxTalkCount);
  return editableTalks.some((talk) => talk.id === talkId);
}

/** Returns `talk` as it runs on `tier`, without the fields that are inactive there. */
export function applyTierToTalk(tier: Tier, talk: TalkContent): TalkContent {
  const emptyDetails = { speakerId: null, slideFrom: null, slideTo: null, cue: null };
  return {
    ...talk,
    zones: hasFeature(tier, 'customZones') ? talk.zones : DEFAULT_ZONES,
    sections: hasFeature(tier, 'sectionDetails')
      ? talk.sections
      : talk.sections.map((section) => ({ ...section, ...emptyDetails })),
  };
}
