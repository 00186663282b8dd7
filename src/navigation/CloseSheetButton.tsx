import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useAppNavigation } from './routes';

export function CloseSheetButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      Icon={X}
      colour="text"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
