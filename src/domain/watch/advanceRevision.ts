import type { KnownWatch, WatchSyncRecord } from './WatchSyncRecord';

function applySelection(watches: KnownWatch[], selectedWatchId: string | null): KnownWatch[] {
  const updatedWatches = watches.map((watch) => {
    const isSelected = watch.id === selectedWatchId;
    return isSelected || watch.isSelected ? { ...watch, isSelected, isInSync: false } : watch;
  });
  return selectedWatchId === null || watches.some((watch) => watch.id === selectedWatchId)
    ? updatedWatches
    : [...updatedWatches, { id: selectedWatchId, isSelected: true, isInSync: false, talks: [] }];
}

/**
 * Starts a revision that the selected and the just deselected watch must confirm. It is at least
 * `wallMs`, so that a reinstalled app does not reuse a revision that a watch already has.
 */
export function advanceRevision(
  record: WatchSyncRecord,
  selectedWatchId: string | null,
  wallMs: number,
): WatchSyncRecord {
  return {
    ...record,
    revision: Math.max(record.revision + 1, wallMs),
    watches: applySelection(record.watches, selectedWatchId),
  };
}
