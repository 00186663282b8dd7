import type { ClockReading } from '../time/ClockReading';

/** Ties a run to this device's clock: the reading at its last activity, and its `atMs` then. */
export type RunAnchor = ClockReading & { atMs: number };
