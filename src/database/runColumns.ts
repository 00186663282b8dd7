import { runs } from './schema';

const COMMON_COLUMNS = {
  id: runs.id,
  talkId: runs.talkId,
  mode: runs.mode,
  source: runs.source,
  isPartial: runs.isPartial,
  startedAt: runs.startedAt,
};

/** The selection that yields a `RunSummary`. */
export const SUMMARY_COLUMNS = {
  ...COMMON_COLUMNS,
  title: runs.title,
  outcome: runs.outcome,
  durationSec: runs.durationSec,
  targetSec: runs.targetSec,
};

/** The selection that yields a `Run`. */
export const RUN_COLUMNS = {
  ...COMMON_COLUMNS,
  plan: runs.plan,
  events: runs.events,
  recoveryPlans: runs.recoveryPlans,
  preflight: runs.preflight,
  abandonedAtMs: runs.abandonedAtMs,
};

/** The selection that yields a `StoredRun`. */
export const STORED_RUN_COLUMNS = { run: RUN_COLUMNS, anchor: runs.anchor };
