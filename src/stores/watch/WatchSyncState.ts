import { action, compareStructural, makeObservable, observableRef, runInAction } from 'mobx';
import type { KeyValueRepository } from '../../database/KeyValueRepository';
import {
  EMPTY_WATCH_SYNC_RECORD,
  type KnownWatch,
  type WatchSyncRecord,
} from '../../domain/watch/WatchSyncRecord';
import type { WriteQueue } from '../WriteQueue';

/** What the phone stores about its watches. Each change applies at once and is then written. */
export class WatchSyncState {
  record: WatchSyncRecord = EMPTY_WATCH_SYNC_RECORD;

  constructor(
    private readonly repository: KeyValueRepository<WatchSyncRecord>,
    private readonly writeQueue: WriteQueue,
  ) {
    makeObservable(this, { record: observableRef, updateRecord: action });
  }

  async load(): Promise<void> {
    const storedRecord = await this.repository.loadValue();
    runInAction(() => {
      this.record = storedRecord ?? EMPTY_WATCH_SYNC_RECORD;
    });
  }

  findWatch(watchId: string): KnownWatch | undefined {
    return this.record.watches.find((watch) => watch.id === watchId);
  }

  updateRecord(changes: Partial<WatchSyncRecord>): void {
    const record = { ...this.record, ...changes };
    if (compareStructural(record, this.record)) return;
    this.record = record;
    this.writeQueue.enqueueWrite('watchSync', () => this.repository.saveValue(this.record));
  }

  updateWatch(watchId: string, changes: Partial<KnownWatch>): void {
    const watches = this.record.watches.map((watch) =>
      watch.id === watchId ? { ...watch, ...changes } : watch,
    );
    this.updateRecord({ watches });
  }

  /** Rejects unless every pending write of the app succeeds. */
  async waitForWrites(): Promise<void> {
    if (!(await this.writeQueue.flushWrites())) throw new Error('A pending database write failed');
  }
}
