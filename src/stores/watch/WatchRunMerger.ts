import { compareStructural } from 'mobx';
import type { Run } from '../../domain/run/Run';
import { runEventSchema } from '../../domain/run/runSchemas';
import { convertSnapshotToRun } from '../../domain/watch/convertSnapshotToRun';
import { getNewEvents } from '../../domain/watch/getNewEvents';
import type { PhoneRuns } from '../../domain/watch/getRunCorrections';
import { mergeIntoSavedRun, type RunUpdate } from '../../domain/watch/mergeIntoSavedRun';
import type { MessageOfType, RunSnapshot } from '../../domain/watch/WatchMessage';
import type { RunStore } from '../run/RunStore';
import type { SavedRunStore } from '../SavedRunStore';
import type { WatchSyncState } from './WatchSyncState';

/**
 * Stores the runs and events that watches send. Each merge resolves to the run once it is in the
 * database, or to `null` if the phone has deleted the run or has no plan for it.
 */
export class WatchRunMerger {
  constructor(
    private readonly runStore: RunStore,
    private readonly savedRunStore: SavedRunStore,
    private readonly syncState: WatchSyncState,
  ) {}

  async loadPhoneRuns(runIds: string[]): Promise<PhoneRuns> {
    const deletionFlags = await Promise.all(
      runIds.map((runId) => this.savedRunStore.isRunDeleted(runId)),
    );
    const storedRuns = await Promise.all(runIds.map((runId) => this.savedRunStore.loadRun(runId)));
    const activeRun = this.runStore.session?.run;
    return {
      runs: storedRuns
        .filter((storedRun) => storedRun !== null)
        .map(({ run }) => (run.id === activeRun?.id ? activeRun : run)),
      deletedRunIds: runIds.filter((_runId, index) => deletionFlags[index]),
    };
  }

  async mergeControl(control: MessageOfType<'control'>): Promise<Run | null> {
    const storedRun = await this.savedRunStore.loadRun(control.runId);
    const update = { events: [runEventSchema.parse(control)], atMs: control.atMs };
    return storedRun && this.saveUpdate(storedRun.run, update);
  }

  async mergeSnapshot(snapshot: RunSnapshot): Promise<Run | null> {
    const storedRun = await this.savedRunStore.loadRun(snapshot.runId);
    if (storedRun) return this.saveUpdate(storedRun.run, snapshot);
    const isDeleted =
      snapshot.revision < this.syncState.record.wipeRevision ||
      (await this.savedRunStore.isRunDeleted(snapshot.runId));
    return isDeleted ? null : this.saveUpdate(convertSnapshotToRun(snapshot), snapshot);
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
