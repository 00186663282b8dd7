import { useTranslation } from 'react-i18next';
import type { ConfirmationDialog } from '../services/DialogService';
import { useServices } from './ServicesContext';

type MenuItem = { label: string; isDestructive?: boolean; onSelect: () => void };

type Dialogs = {
  showMessage: (title: string, message?: string) => Promise<void>;
  showConfirmation: (dialog: Omit<ConfirmationDialog, 'cancelLabel'>) => Promise<boolean>;
  showMenu: (title: string, items: MenuItem[]) => void;
};

/** The native dialogs, with translated OK and Cancel buttons. */
export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return {
    showMessage: (title, message) =>
      dialogs.showMessage({ title, message, closeLabel: t('common.ok') }),
    showConfirmation: (dialog) =>
      dialogs.showConfirmation({ ...dialog, cancelLabel: t('common.cancel') }),
    showMenu: (title, items) => {
      void dialogs
        .showActionSheet({ title, options: items, cancelLabel: t('common.cancel') })
        .then((index) => index !== null && items[index]?.onSelect());
    },
  };
}
