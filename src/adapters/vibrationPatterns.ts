import type { HapticPattern } from '../domain/run/getRunSignals';

// Both tables encode these rhythms:
//
//   short       •
//   double      • •
//   long        ———
//   sectionEnd  •     •
//   handoff     • • •
//   timeUp      ——— ——— ———
type PatternTable = Record<Exclude<HapticPattern, 'none'>, number[]>;

/** Alternating off and on durations, starting with off. */
export const ANDROID_VIBRATION_TIMINGS_MS: PatternTable = {
  // With fewer than four entries, Android 13 applies the user's touch feedback setting.
  short: [0, 150, 1, 150],
  double: [0, 250, 200, 250],
  long: [0, 1000],
  sectionEnd: [0, 250, 1000, 250],
  handoff: [0, 250, 200, 250, 200, 250],
  timeUp: [0, 1000, 400, 1000, 400, 1000],
};

/** Start times of iOS's only vibration, which lasts about 400 ms. A long pulse is three in a row. */
export const IOS_VIBRATION_OFFSETS_MS: PatternTable = {
  short: [0],
  double: [0, 800],
  long: [0, 420, 840],
  sectionEnd: [0, 1800],
  handoff: [0, 800, 1600],
  timeUp: [0, 420, 840, 1800, 2220, 2640, 3600, 4020, 4440],
};
