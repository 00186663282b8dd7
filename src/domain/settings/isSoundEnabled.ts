import type { RunMode } from '../run/Run';
import type { Settings } from './Settings';

export const SOUND_SETTING_KEYS = {
  live: 'isLiveSoundEnabled',
  practice: 'isPracticeSoundEnabled',
} as const;

export function isSoundEnabled(settings: Settings, mode: RunMode): boolean {
  return settings[SOUND_SETTING_KEYS[mode]];
}
