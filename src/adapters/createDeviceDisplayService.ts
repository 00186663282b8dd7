import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { DisplayService } from '../services/DisplayService';
import { logErrorToConsole } from './logErrorToConsole';

const KEEP_AWAKE_TAG = 'run';

/** Call this before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createDeviceDisplayService(): DisplayService {
  SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
    logErrorToConsole('preventAutoHideAsync', error),
  );
  return {
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
