import { reaction } from 'mobx';
import { getDueSignal } from '../../domain/run/getDueSignal';
import type { RunSignal } from '../../domain/run/getRunSignals';
import type { RunMode } from '../../domain/run/Run';
import { isSoundEnabled } from '../../domain/settings/isSoundEnabled';
import type { Services } from '../../services/Services';
import type { SettingsStore } from '../SettingsStore';
import type { RunStore } from './RunStore';

/** Plays each signal that falls due in the foreground. Returns a function that stops it. */
export function startSignalPlayer(
  { audio, haptics, logError }: Pick<Services, 'audio' | 'haptics' | 'logError'>,
  runStore: RunStore,
  settingsStore: SettingsStore,
): () => void {
  function playSignal(signal: RunSignal, mode: RunMode): void {
    const { settings } = settingsStore;
    if (settings.isVibrationEnabled) haptics.playPattern(signal.hapticPattern);
    if (isSoundEnabled(settings, mode)) {
      audio
        .playTone(signal.kind === 'timeUp' ? 'timeUp' : 'warning')
        .catch((error: unknown) => logError('Play tone', error));
    }
  }

  return reaction(
    () => {
      const { session, isInForeground } = runStore;
      return session && isInForeground ? { run: session.run, progress: session.progress } : null;
    },
    (current, previous) => {
      // `previous` is null on return from the background, so missed signals are not replayed.
      if (!current || current.run.id !== previous?.run.id) return;
      const signal = getDueSignal(current.run.plan, previous.progress, current.progress);
      if (signal) playSignal(signal, current.run.mode);
    },
  );
}
