import { observable, runInAction } from 'mobx';
import type {
  ActionSheet,
  ConfirmationDialog,
  DialogService,
  MessageDialog,
} from '../../src/services/DialogService';

type DialogContent = { title?: string; message?: string; buttons: ActionSheet['options'] };

export type OpenDialog = DialogContent & { selectButton: (index: number) => void };

/** Holds each dialog open until a test or the preview's dialog host selects a button. */
export class FakeDialogService implements DialogService {
  private readonly openDialogs = observable.array<OpenDialog>([], { deep: false });

  get openDialog(): OpenDialog | null {
    return this.openDialogs.at(-1) ?? null;
  }

  async showMessage({ closeLabel, ...texts }: MessageDialog): Promise<void> {
    await this.showDialog({ ...texts, buttons: [{ label: closeLabel }] });
  }

  async showConfirmation(dialog: ConfirmationDialog): Promise<boolean> {
    const { confirmLabel, cancelLabel, isDestructive, ...texts } = dialog;
    const buttons = [{ label: confirmLabel, isDestructive }, { label: cancelLabel }];
    return (await this.showDialog({ ...texts, buttons })) === 0;
  }

  async showActionSheet({ title, options, cancelLabel }: ActionSheet): Promise<number | null> {
    const index = await this.showDialog({ title, buttons: [...options, { label: cancelLabel }] });
    return index < options.length ? index : null;
  }

  private showDialog(content: DialogContent): Promise<number> {
    return new Promise((resolve) => {
      const dialog: OpenDialog = {
        ...content,
        selectButton: (index) => {
          runInAction(() => this.openDialogs.remove(dialog));
          resolve(index);
        },
      };
      runInAction(() => this.openDialogs.push(dialog));
    });
  }
}
