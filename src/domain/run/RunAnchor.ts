import type { ClockReading } from '../time/ClockReading';
import type { Run } from './Run';

/** This device's clock reading at a run's last activity, and the run's `atMs` at that reading. */
export type RunAnchor = ClockReading & { atMs: number };

/** `anchor` is null for a run restored from a backup. */
export type StoredRun = { run: Run; anchor: RunAnchor | null };
