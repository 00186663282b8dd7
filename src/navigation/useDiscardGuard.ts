import { usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useDiscardConfirmation } from '../components/useDiscardConfirmation';
import { useAppNavigation } from './routes';

/** While `hasErrors` is true, asks before the screen is removed with its invalid text. */
export function useDiscardGuard(hasErrors: boolean): void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasErrors, ({ data }) => {
    // A field with an incomplete duration shows its error only after it blurs.
    Keyboard.dismiss();
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
