import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/** Returns a function that asks whether to remove the section, speaker or warning `name`. */
export function useRemovalConfirmation(): (name: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();

  return function confirmRemoval(name, message) {
    return showConfirmation({
      title: t('editor.removeTitle', { name }),
      message,
      confirmLabel: t('editor.remove'),
      isDestructive: true,
    });
  };
}
