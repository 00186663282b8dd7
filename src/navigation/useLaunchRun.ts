import { useTranslation } from 'react-i18next';
import { useStores } from '../components/StoresContext';
import { useDialogs } from '../components/useDialogs';
import type { RunSetup } from '../domain/run/RunSetup';
import { resetToHomeAndOpen } from './resetToHomeAndOpen';
import { useAppNavigation } from './routes';

type LaunchRun = (setup: RunSetup, options?: { shouldStart: boolean }) => Promise<void>;

/** Returns a function that opens a new run, which waits for Start unless `shouldStart` is set. */
export function useLaunchRun(): LaunchRun {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showConfirmation } = useDialogs();
  const { runStore } = useStores();

  return async function launchRun(setup, options) {
    // The second tap of a double tap arrives after the run screen has taken the focus.
    if (!navigation.isFocused()) return;
    const { unfinishedSession } = runStore;
    if (unfinishedSession) {
      const isConfirmed = await showConfirmation({
        title: t('run.replace.title'),
        message: t('run.replace.message', { title: unfinishedSession.plan.title }),
        confirmLabel: t('run.replace.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    runStore.prepareRun(setup);
    if (options?.shouldStart) runStore.startRun();
    resetToHomeAndOpen(navigation, { name: 'Run' });
  };
}
