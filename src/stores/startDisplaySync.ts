import { reaction } from 'mobx';
import type { Services } from '../services/Services';
import type { RunStore } from './run/RunStore';
import type { SettingsStore } from './SettingsStore';

/** Applies keep-awake and the appearance to the device. Returns a function that stops it. */
export function startDisplaySync(
  { display, logError }: Pick<Services, 'display' | 'logError'>,
  runStore: RunStore,
  settingsStore: SettingsStore,
): () => void {
  const disposeKeepAwake = reaction(
    () => runStore.readyRun !== null || runStore.unfinishedSession !== null,
    (isEnabled) => {
      display.setKeepAwake(isEnabled).catch((error: unknown) => logError('Set keep-awake', error));
    },
  );
  const disposeAppearance = reaction(
    () => settingsStore.settings.appearance,
    (appearance) => display.setAppearance(appearance),
  );
  return () => {
    disposeKeepAwake();
    disposeAppearance();
  };
}
