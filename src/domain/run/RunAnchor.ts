import type { ClockReading } from '../time/ClockReading';
import type { Run } from './Run';

/** Maps a run's time to this device's clock: the reading at its last activity, and its `atMs` then. */
export type RunAnchor = ClockReading & { atMs: number };

/** `anchor` is null for a run restored from a backup. */
export type StoredRun = { run: Run; anchor: RunAnchor | null };
