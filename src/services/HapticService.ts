import type { HapticPattern } from '../domain/run/getRunSignals';

export interface HapticService {
  /** Replaces a pattern that is still playing; `none` does nothing. */
  playPattern(pattern: HapticPattern): void;
}
