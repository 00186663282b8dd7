import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './components/ServicesContext';
import { StoresContext } from './components/StoresContext';
import { AppRoot } from './navigation/AppRoot';
import { DatabaseErrorScreen } from './screens/error/DatabaseErrorScreen';
import type { Services } from './services/Services';
import { createStores, type Stores } from './stores/createStores';

type Startup = { status: 'loading' | 'failed' } | { status: 'ready'; stores: Stores };

export function App({ services }: { services: Services }): ReactElement {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const pendingStores = createStores(services).then(
      (stores) => {
        setStartup({ status: 'ready', stores });
        return stores;
      },
      (error: unknown) => {
        services.logError('Create stores', error);
        setStartup({ status: 'failed' });
        return null;
      },
    );
    return () => void pendingStores.then((stores) => stores?.dispose());
  }, [services, retryCount]);

  useEffect(() => {
    if (startup.status !== 'loading') services.display.hideSplashScreen();
  }, [services, startup.status]);

  function retryStartup(): void {
    setStartup({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        {startup.status === 'failed' && <DatabaseErrorScreen onRetry={retryStartup} />}
        {startup.status === 'ready' && (
          <StoresContext value={startup.stores}>
            <AppRoot />
          </StoresContext>
        )}
      </ServicesContext>
    </SafeAreaProvider>
  );
}
