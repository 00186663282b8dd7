import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { addSilentListener } from 'react-native-volume-manager';
import timeUpAssetId from '../../assets/sounds/time_up.wav';
import warningAssetId from '../../assets/sounds/warning.wav';
import type { AudioService, MuteState, Tone } from '../services/AudioService';
import { deviceModule } from './deviceModule';

const TONE_ASSET_IDS: Record<Tone, number> = { warning: warningAssetId, timeUp: timeUpAssetId };
const MUTE_STATE_POLL_INTERVAL_MS = 500;

export function createDeviceAudioService(): AudioService {
  const players: Partial<Record<Tone, AudioPlayer>> = {};
  // addSilentListener reports the iOS silent switch once per process and then only its changes, so
  // the last value outlives each subscription. On Android, deviceModule covers the ringer mode.
  let silentSwitchState: MuteState = Platform.OS === 'ios' ? 'unknown' : 'audible';

  return {
    async playTone(tone) {
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      // iOS updates the output volume that deviceModule reads only while the session is active.
      const player = (players[tone] ??= createAudioPlayer(TONE_ASSET_IDS[tone], {
        keepAudioSessionActive: true,
      }));
      // A finished Android player restarts on a seek, which would skip play()'s silent mode check.
      player.pause();
      await player.seekTo(0);
      player.play();
    },

    addMuteStateListener(listener) {
      let reportedState: MuteState | null = null;
      function reportChange(): void {
        const muteState = deviceModule.isAudioOutputSilenced() ? 'muted' : silentSwitchState;
        if (muteState === reportedState) return;
        reportedState = muteState;
        listener(muteState);
      }

      const subscription = addSilentListener(({ isMuted }) => {
        silentSwitchState = isMuted ? 'muted' : 'audible';
        reportChange();
      });
      const intervalId = setInterval(reportChange, MUTE_STATE_POLL_INTERVAL_MS);
      reportChange();
      return () => {
        subscription.remove();
        clearInterval(intervalId);
      };
    },
  };
}
