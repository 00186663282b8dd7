import { KeyValueRepository } from '../database/KeyValueRepository';
import { openDatabase, type Database } from '../database/openDatabase';
import { RunRepository } from '../database/RunRepository';
import { TalkRepository } from '../database/TalkRepository';
import type { Services } from '../services/Services';
import type { CoreStores } from './CoreStores';
import { CounterStore } from './CounterStore';
import { DataStore } from './data/DataStore';
import { EntitlementStore } from './EntitlementStore';
import { HistoryStore } from './history/HistoryStore';
import { LocaleStore } from './LocaleStore';
import { EndNotificationStore } from './run/EndNotificationStore';
import { RunStore } from './run/RunStore';
import { startRunTicker } from './run/startRunTicker';
import { startSignalPlayer } from './run/startSignalPlayer';
import { SavedRunStore } from './SavedRunStore';
import { SettingsStore } from './SettingsStore';
import { startDisplaySync } from './startDisplaySync';
import { TalkStore } from './TalkStore';
import { WatchStore } from './watch/WatchStore';
import { WriteQueue } from './WriteQueue';

export type Stores = CoreStores & {
  dataStore: DataStore;
  historyStore: HistoryStore;
  watchStore: WatchStore;
  dispose: () => void;
};

function createCoreStores(services: Services, database: Database): CoreStores {
  const writeQueue = new WriteQueue(services.logError);
  const entitlementStore = new EntitlementStore(services);
  const settingsStore = new SettingsStore(new KeyValueRepository(database, 'settings'), writeQueue);
  const localeStore = new LocaleStore(services, settingsStore);
  const counterStore = new CounterStore(
    new KeyValueRepository(database, 'counters'),
    writeQueue,
    settingsStore,
  );
  const talkStore = new TalkStore(
    services,
    new TalkRepository(database),
    writeQueue,
    entitlementStore,
    counterStore,
  );
  const savedRunStore = new SavedRunStore(
    new RunRepository(database),
    writeQueue,
    services.logError,
  );
  const runStore = new RunStore(services, savedRunStore, entitlementStore, counterStore);
  const endNotificationStore = new EndNotificationStore(
    services,
    runStore,
    settingsStore,
    localeStore,
  );
  return {
    counterStore,
    endNotificationStore,
    entitlementStore,
    localeStore,
    runStore,
    savedRunStore,
    settingsStore,
    talkStore,
    writeQueue,
  };
}

/** Opens the database and loads what the first screen needs. Rejects if either fails. */
export async function createStores(services: Services): Promise<Stores> {
  const database = await openDatabase(await services.openSqlDriver());
  const coreStores = createCoreStores(services, database);
  const { entitlementStore, runStore, settingsStore } = coreStores;
  const historyStore = new HistoryStore(services, database, coreStores);
  const watchStore = new WatchStore(services, database, coreStores);
  const dataStore = new DataStore(services, database, { ...coreStores, watchStore });

  const disposers = [
    startDisplaySync(services, runStore, settingsStore),
    startSignalPlayer(services, runStore, settingsStore),
    startRunTicker(runStore),
    () => watchStore.dispose(),
    () => runStore.dispose(),
    () => entitlementStore.dispose(),
    () => coreStores.localeStore.dispose(),
    () => coreStores.writeQueue.dispose(),
  ];
  const dispose = (): void => disposers.forEach((disposer) => disposer());

  try {
    await Promise.all([
      entitlementStore.load(),
      settingsStore.load(),
      coreStores.counterStore.load(),
      coreStores.talkStore.load(),
    ]);
    await runStore.load();
    await watchStore.load();
    disposers.push(coreStores.endNotificationStore.start());
  } catch (error) {
    dispose();
    throw error;
  }
  return { ...coreStores, dataStore, historyStore, watchStore, dispose };
}
