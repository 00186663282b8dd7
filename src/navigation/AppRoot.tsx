import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../components/ServicesContext';
import { useStores } from '../components/StoresContext';
import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

export const AppRoot = observer(function AppRoot(): ReactElement {
  const { logError } = useServices();
  const { localeStore, settingsStore } = useStores();
  return (
    <I18nextProvider i18n={localeStore.i18n}>
      <ThemeProvider appearance={settingsStore.settings.appearance}>
        <ErrorBoundary logError={logError}>
          <RootNavigator />
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
});
