import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { DisplayService } from '../services/DisplayService';
import { logErrorToConsole } from './logErrorToConsole';

const KEEP_AWAKE_TAG = 'run';

// On Android the tag outlives a re-created activity, and activating a held tag has no effect.
// Neither call waits for the other, so that a later call cannot run between them.
async function setKeepAwake(isEnabled: boolean): Promise<void> {
  const deactivation = deactivateKeepAwake(KEEP_AWAKE_TAG);
  await (isEnabled
    ? Promise.all([deactivation, activateKeepAwakeAsync(KEEP_AWAKE_TAG)])
    : deactivation);
}

/** Call this before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createDeviceDisplayService(): DisplayService {
  SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
    logErrorToConsole('preventAutoHideAsync', error),
  );
  return {
    setKeepAwake,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
