import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    isInForeground,
    addListener(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', () => {
        // iOS also reports changes between `active` and `inactive`, which are both visible.
        if (isInForeground() === wasInForeground) return;
        wasInForeground = isInForeground();
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}
