export type MessageDialog = { title: string; message?: string; closeLabel: string };

export type ConfirmationDialog = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type ActionSheet = {
  title?: string;
  options: { label: string; isDestructive?: boolean }[];
  cancelLabel: string;
};

export interface DialogService {
  showMessage(dialog: MessageDialog): Promise<void>;
  showConfirmation(dialog: ConfirmationDialog): Promise<boolean>;
  /** Resolves to the index of the selected option, or `null` on cancel. */
  showActionSheet(actionSheet: ActionSheet): Promise<number | null>;
}
