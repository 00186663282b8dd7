import type { AudioService, MuteState, Tone } from '../../src/services/AudioService';

export class FakeAudioService implements AudioService {
  muteState: MuteState = 'audible';
  readonly playedTones: Tone[] = [];

  playTone(tone: Tone): Promise<void> {
    this.playedTones.push(tone);
    return Promise.resolve();
  }

  addMuteStateListener(listener: (muteState: MuteState) => void): () => void {
    listener(this.muteState);
    return () => {};
  }
}
