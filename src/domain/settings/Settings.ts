export const LANGUAGES = ['en', 'de', 'es', 'fr', 'ja'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const TIMER_DISPLAYS = ['talkRemaining', 'talkElapsed', 'sectionRemaining'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type TimerDisplay = (typeof TIMER_DISPLAYS)[number];

export type Settings = {
  /** `null` follows the device. */
  language: Language | null;
  appearance: Appearance;
  timerDisplay: TimerDisplay;
  isTimeOfDayShown: boolean;
  isVibrationEnabled: boolean;
  isLiveSoundEnabled: boolean;
  isPracticeSoundEnabled: boolean;
  selectedWatchId: string | null;
  countersEnabled: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  appearance: 'system',
  timerDisplay: 'talkRemaining',
  isTimeOfDayShown: false,
  isVibrationEnabled: true,
  isLiveSoundEnabled: false,
  isPracticeSoundEnabled: true,
  selectedWatchId: null,
  countersEnabled: false,
};
