export const MAX_TITLE_LENGTH = 80;
export const MAX_SECTION_NAME_LENGTH = 60;
export const MAX_SPEAKER_NAME_LENGTH = 40;
export const MAX_CUE_LENGTH = 280;
export const MAX_SPEAKER_COUNT = 12;
export const MAX_SLIDE_NUMBER = 9999;
export const MAX_ZONE_COUNT = 4;

/** Bounds of `Talk.targetSec` and `Section.plannedSec`. */
export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 24 * 3600;

export const PRIORITIES = [1, 2, 3, 4, 5];
export const ZONE_HAPTIC_PATTERNS = ['none', 'short', 'double', 'long'] as const;

export type ZoneHapticPattern = (typeof ZONE_HAPTIC_PATTERNS)[number];

/** Starts when the remaining time reaches a percentage of the target, or a fixed time. */
export type Zone = ({ remainingPct: number } | { remainingSec: number }) & {
  /** `#RRGGBB`. */
  colour: string;
  hapticPattern: ZoneHapticPattern;
};

export type Speaker = { id: string; name: string; colour: string };

/** The fields of a section that Smart Fit and recovery read. */
export type SectionTiming = {
  id: string;
  plannedSec: number;
  minSec: number;
  fixed: boolean;
  priority: number;
};

export type Section = SectionTiming & {
  name: string;
  speakerId: string | null;
  slideFrom: number | null;
  slideTo: number | null;
  cue: string | null;
};

export type Talk = {
  id: string;
  title: string;
  targetSec: number;
  protectedEndingSectionId: string | null;
  autoAdvance: boolean;
  /** `zones[0]` is the base zone (`remainingPct: 100`); the others are warnings, in any order. */
  zones: Zone[];
  sections: Section[];
  speakers: Speaker[];
  isArchived: boolean;
  createdAt: string;
  updatedAt: string;
};
