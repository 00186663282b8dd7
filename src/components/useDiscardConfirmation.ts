import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/** Returns a function that asks whether to discard the invalid text of a form. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  return function confirmDiscard() {
    return showConfirmation({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('editor.discard.confirm'),
      isDestructive: true,
    });
  };
}
