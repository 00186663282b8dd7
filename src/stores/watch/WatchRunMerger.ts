import { compareStructural } from 'mobx';
import type { Run } from '../../domain/run/Run';
import { convertSnapshotToRun } from '../../domain/watch/convertSnapshotToRun';
import { getNewEvents } from '../../domain/watch/getNewEvents';
import { mergeIntoSavedRun, type RunUpdate } from '../../domain/watch/mergeIntoSavedRun';
import {
  runEventSchema,
  type MessageOfType,
  type RunSnapshot,
} from '../../domain/watch/WatchMessage';
import type { RunStore } from '../run/RunStore';
import type { SavedRunStore } from '../SavedRunStore';
import type { WatchSyncState } from './WatchSyncState';

/**
 * Stores the runs and events that watches send. Each merge resolves to the run once it is in the
 * database, or to `null` if the run has been deleted on the phone.
 */
export class WatchRunMerger {
  constructor(
    private readonly runStore: RunStore,
    private readonly savedRunStore: SavedRunStore,
    private readonly syncState: WatchSyncState,
  ) {}

  /** Resolves to those of `runIds` that exist. */
  async loadRuns(runIds: string[]): Promise<Run[]> {
    const storedRuns = await Promise.all(runIds.map((runId) => this.savedRunStore.loadRun(runId)));
    const activeRun = this.runStore.session?.run;
    return storedRuns
      .filter((storedRun) => storedRun !== null)
      .map(({ run }) => (run.id === activeRun?.id ? activeRun : run));
  }

  async mergeControl(control: MessageOfType<'control'>): Promise<Run | null> {
    const storedRun = await this.savedRunStore.loadRun(control.runId);
    const update = { events: [runEventSchema.parse(control)], atMs: control.atMs };
    return storedRun && this.saveUpdate(storedRun.run, update);
  }

  async mergeSnapshot(snapshot: RunSnapshot): Promise<Run | null> {
    const isDeletedIfAbsent =
      snapshot.revision < this.syncState.record.wipeRevision ||
      (await this.syncState.hasImportedRun(snapshot.runId));
    const storedRun = await this.savedRunStore.loadRun(snapshot.runId);
    if (!storedRun && isDeletedIfAbsent) return null;

    const run = await this.saveUpdate(storedRun?.run ?? convertSnapshotToRun(snapshot), snapshot);
    await this.syncState.addImportedRun(run.id);
    return run;
  }

  private async saveUpdate(run: Run, update: RunUpdate): Promise<Run> {
    const mergedRun = this.applyUpdate(run, update);
    await this.syncState.waitForWrites();
    return mergedRun;
  }

  private applyUpdate(run: Run, update: RunUpdate): Run {
    const { session } = this.runStore;
    if (session?.run.id === run.id) {
      const { events } = session.run;
      const newEvents = getNewEvents(events, update.events);
      if (newEvents.length > 0) session.updateRun({ events: [...events, ...newEvents] });
      return session.run;
    }
    const mergedRun = mergeIntoSavedRun(run, update);
    const hasChanged = !compareStructural(mergedRun, run);
    if (hasChanged) this.savedRunStore.saveRun({ run: mergedRun, anchor: null });
    return mergedRun;
  }
}
