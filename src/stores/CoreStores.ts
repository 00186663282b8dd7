import type { CounterStore } from './CounterStore';
import type { EntitlementStore } from './EntitlementStore';
import type { LocaleStore } from './LocaleStore';
import type { EndNotificationStore } from './run/EndNotificationStore';
import type { RunStore } from './run/RunStore';
import type { SavedRunStore } from './SavedRunStore';
import type { SettingsStore } from './SettingsStore';
import type { TalkStore } from './TalkStore';
import type { WriteQueue } from './WriteQueue';

/** The stores on which the feature stores and the per-screen stores depend. */
export type CoreStores = {
  counterStore: CounterStore;
  endNotificationStore: EndNotificationStore;
  entitlementStore: EntitlementStore;
  localeStore: LocaleStore;
  runStore: RunStore;
  savedRunStore: SavedRunStore;
  settingsStore: SettingsStore;
  talkStore: TalkStore;
  writeQueue: WriteQueue;
};
