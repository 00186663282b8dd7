import { Keyboard } from 'react-native';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';

/**
 * Returns a function for actions that use or change the stored talk. It resets every field to its
 * stored value and then calls `onFinished`, unless the user chooses to keep invalid text.
 */
export function useFinishEditing(
  store: TalkEditorStore,
): (onFinished: () => void) => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  return async function finishEditing(onFinished) {
    Keyboard.dismiss();
    if (store.hasErrors && !(await confirmDiscard())) return;
    store.discardTexts();
    onFinished();
  };
}
