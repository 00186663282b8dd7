import type { Section, ZoneHapticPattern } from '../talk/Talk';

/** Selects the word and shape that identify a zone without its colour. */
export const ZONE_LEVELS = ['inTime', 'headsUp', 'wrapUp', 'finishNow'] as const;

export type ZoneLevel = (typeof ZONE_LEVELS)[number];

export type RunZone = {
  remainingSec: number;
  colour: string;
  hapticPattern: ZoneHapticPattern;
  level: ZoneLevel;
};

export type RunSection = Omit<Section, 'speakerId'> & {
  /** The speaker's name, which is unique within a talk. */
  speaker: string | null;
};

/** The copy of a talk that a run freezes at Start. */
export type RunPlan = {
  title: string;
  targetSec: number;
  protectedEndingSectionId: string | null;
  autoAdvance: boolean;
  /** True for a run that must finish by a time of day. It cannot be paused. */
  hasFinishTime: boolean;
  sections: RunSection[];
  /** The base zone, then the warning zones by descending `remainingSec`. */
  zones: RunZone[];
};
