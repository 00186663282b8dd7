import type { RunMode } from '../run/Run';

/** `null` matches every value. */
export type RunFilter = { talkId: string | null; mode: RunMode | null };

export const EMPTY_RUN_FILTER: RunFilter = { talkId: null, mode: null };
