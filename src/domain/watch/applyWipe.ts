import { EMPTY_WATCH_SYNC_RECORD, type WatchSyncRecord } from './WatchSyncRecord';

/** Returns the record that makes every watch delete its runs when it is next in range. */
export function applyWipe(record: WatchSyncRecord): WatchSyncRecord {
  const revision = record.revision + 1;
  const watches = record.watches.map((watch) => ({ ...watch, isInSync: false, talks: [] }));
  return { ...EMPTY_WATCH_SYNC_RECORD, revision, wipeRevision: revision, watches };
}
