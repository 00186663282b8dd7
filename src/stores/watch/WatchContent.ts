import type { Tier } from '../../domain/entitlement/tierRules';
import type { Talk } from '../../domain/talk/Talk';
import { createTalkSnapshot } from '../../domain/watch/createTalkSnapshot';
import { isSameTalkVersion } from '../../domain/watch/isSameTalkVersion';
import { DEFAULT_WATCH_HAPTIC_PATTERNS } from '../../domain/watch/WatchHapticPatterns';
import type { MessageOfType, TalkSnapshot, TalkVersion } from '../../domain/watch/WatchMessage';
import type { EntitlementStore } from '../EntitlementStore';
import type { RunStore } from '../run/RunStore';
import type { SettingsStore } from '../SettingsStore';
import type { TalkStore } from '../TalkStore';
import type { WatchSyncState } from './WatchSyncState';

export type ContentStores = {
  entitlementStore: EntitlementStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
  talkStore: TalkStore;
};

/** Derives what a watch should hold from the other stores, with the tier applied. */
export class WatchContent {
  private readonly snapshotCaches: Record<Tier, WeakMap<Talk, TalkSnapshot>> = {
    free: new WeakMap(),
    pro: new WeakMap(),
  };

  constructor(
    private readonly stores: ContentStores,
    private readonly syncState: WatchSyncState,
  ) {}

  get selectedWatchId(): string | null {
    return this.stores.settingsStore.settings.selectedWatchId;
  }

  /** Reads every observable that a `state` message depends on, except the talks. */
  getStateInputs(): unknown[] {
    const { entitlementStore, runStore, settingsStore } = this.stores;
    const { hapticPatterns, wipeRevision } = this.syncState.record;
    return [
      this.selectedWatchId,
      settingsStore.settings.language,
      entitlementStore.tier,
      runStore.session?.run.id,
      hapticPatterns,
      wipeRevision,
    ];
  }

  createStateMessage(isSelected: boolean): MessageOfType<'state'> {
    const { entitlementStore, runStore, settingsStore } = this.stores;
    const { revision, wipeRevision, hapticPatterns } = this.syncState.record;
    const hasAdvancedControls = entitlementStore.hasFeature('advancedWatchControls');
    const snapshots = isSelected ? this.getTalkSnapshots() : [];
    return {
      type: 'state',
      revision,
      wipeRevision,
      isSelected,
      language: settingsStore.settings.language,
      hasAdvancedControls,
      hapticPatterns: hasAdvancedControls ? hapticPatterns : DEFAULT_WATCH_HAPTIC_PATTERNS,
      talks: snapshots.map(({ talkId, version }) => ({ talkId, version })),
      activeRunId: isSelected && runStore.session ? runStore.session.run.id : null,
    };
  }

  getTalkSnapshots(): TalkSnapshot[] {
    const { tier } = this.stores.entitlementStore;
    const cache = this.snapshotCaches[tier];
    return this.stores.talkStore.activeTalks.map((talk) => {
      const snapshot = cache.get(talk) ?? createTalkSnapshot(tier, talk);
      cache.set(talk, snapshot);
      return snapshot;
    });
  }

  getMissingSnapshots(storedTalks: readonly TalkVersion[]): TalkSnapshot[] {
    return this.getTalkSnapshots().filter(
      (snapshot) => !storedTalks.some((talk) => isSameTalkVersion(talk, snapshot)),
    );
  }
}
