import { ActionSheetIOS, Alert, Platform } from 'react-native';
import type {
  ActionSheet,
  ConfirmationDialog,
  DialogService,
  MessageDialog,
} from '../services/DialogService';
import { deviceModule } from './deviceModule';

function showMessage({ title, message, closeLabel }: MessageDialog): Promise<void> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [{ text: closeLabel, onPress: () => resolve() }], {
      cancelable: true,
      onDismiss: () => resolve(),
    });
  });
}

function showConfirmation(dialog: ConfirmationDialog): Promise<boolean> {
  const confirmStyle = dialog.isDestructive ? 'destructive' : 'default';
  return new Promise((resolve) => {
    Alert.alert(
      dialog.title,
      dialog.message,
      [
        { text: dialog.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: dialog.confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** An iPad shows a centred popover, and reports a tap outside it as the cancel button. */
function showIosActionSheet({ title, options, cancelLabel }: ActionSheet): Promise<number | null> {
  const cancelButtonIndex = options.length;
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...options.map(({ label }) => label), cancelLabel],
        cancelButtonIndex,
        destructiveButtonIndex: options.flatMap(({ isDestructive }, index) =>
          isDestructive ? [index] : [],
        ),
      },
      (buttonIndex) => resolve(buttonIndex === cancelButtonIndex ? null : buttonIndex),
    );
  });
}

function showAndroidListDialog({
  title,
  options,
  cancelLabel,
}: ActionSheet): Promise<number | null> {
  const labels = options.map(({ label }) => label);
  return deviceModule.showListDialog(title ?? null, labels, cancelLabel);
}

export function createDeviceDialogService(): DialogService {
  return {
    showMessage,
    showConfirmation,
    showActionSheet: Platform.OS === 'android' ? showAndroidListDialog : showIosActionSheet,
  };
}
