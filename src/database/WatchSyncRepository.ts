import type { WatchSyncRecord } from '../domain/watch/WatchSyncRecord';
import { KeyValueRepository } from './KeyValueRepository';
import type { Database } from './openDatabase';

/** The one key that "Delete all data" keeps. */
export const WATCH_SYNC_KEY = 'watchSync';

export class WatchSyncRepository {
  readonly record: KeyValueRepository<WatchSyncRecord>;
  /** The ids of all runs received from a watch, including those deleted since. */
  readonly importedRunIds: KeyValueRepository<string[]>;

  constructor(database: Database) {
    this.record = new KeyValueRepository(database, WATCH_SYNC_KEY);
    this.importedRunIds = new KeyValueRepository(database, 'importedWatchRunIds');
  }
}
