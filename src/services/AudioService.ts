export type Tone = 'warning' | 'timeUp';

export type MuteState = 'muted' | 'audible' | 'unknown';

export interface AudioService {
  /** Resolves when playback has started. A silenced device plays nothing. */
  playTone(tone: Tone): Promise<void>;
  /** Calls `listener` with the current state and each change. Returns a function that removes it. */
  addMuteStateListener(listener: (muteState: MuteState) => void): () => void;
}
