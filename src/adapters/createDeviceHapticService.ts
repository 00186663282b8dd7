import { Platform, Vibration } from 'react-native';
import type { HapticService } from '../services/HapticService';
import { ANDROID_VIBRATION_TIMINGS_MS, IOS_VIBRATION_OFFSETS_MS } from './vibrationPatterns';

function createAndroidHapticService(): HapticService {
  return {
    playPattern(pattern) {
      if (pattern === 'none') return;
      Vibration.cancel();
      Vibration.vibrate(ANDROID_VIBRATION_TIMINGS_MS[pattern]);
    },
  };
}

// React Native's iOS patterns cannot be replaced: Vibration.cancel() leaves the first timeout
// pending, and it resumes the cancelled pattern. So this service schedules each vibration itself.
function createIosHapticService(): HapticService {
  let timeoutIds: ReturnType<typeof setTimeout>[] = [];
  return {
    playPattern(pattern) {
      if (pattern === 'none') return;
      timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
      timeoutIds = IOS_VIBRATION_OFFSETS_MS[pattern].map((offsetMs) =>
        setTimeout(() => Vibration.vibrate(), offsetMs),
      );
    },
  };
}

export function createDeviceHapticService(): HapticService {
  return Platform.OS === 'android' ? createAndroidHapticService() : createIosHapticService();
}
