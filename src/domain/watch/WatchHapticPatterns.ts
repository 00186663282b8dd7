import type { HapticPattern } from '../run/getRunSignals';

/** The signals whose pattern is a watch setting. A zone's pattern belongs to its talk. */
export const CUSTOMISABLE_SIGNALS = ['sectionEnd', 'handoff', 'timeUp'] as const;

export type CustomisableSignal = (typeof CUSTOMISABLE_SIGNALS)[number];

export type WatchHapticPatterns = Record<CustomisableSignal, HapticPattern>;

export const DEFAULT_WATCH_HAPTIC_PATTERNS: WatchHapticPatterns = {
  sectionEnd: 'sectionEnd',
  handoff: 'handoff',
  timeUp: 'timeUp',
};
