import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../../components/ServicesContext';
import { createI18n } from '../../i18n/createI18n';
import { getDeviceLanguage } from '../../i18n/getDeviceLanguage';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ErrorScreen } from './ErrorScreen';

/** Uses the device's language and appearance, because the settings are in the database. */
export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { locale } = useServices();
  const [i18n] = useState(() => createI18n(getDeviceLanguage(locale.getDeviceLocale())));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="system">
        <ErrorScreen kind="databaseError" onRetry={onRetry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
