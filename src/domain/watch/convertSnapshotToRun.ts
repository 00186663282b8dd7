import type { Run } from '../run/Run';
import { runPlanSchema } from '../run/runSchemas';
import type { RunSnapshot } from './WatchMessage';

/** Returns the run that a watch started, before any event. */
export function convertSnapshotToRun(snapshot: RunSnapshot): Run {
  return {
    id: snapshot.runId,
    talkId: snapshot.talkId,
    mode: 'live',
    source: 'watch',
    isPartial: false,
    startedAt: new Date(snapshot.startedAtMs).toISOString(),
    plan: runPlanSchema.parse(snapshot),
    events: [],
    recoveryPlans: [],
    preflight: null,
    abandonedAtMs: null,
  };
}
