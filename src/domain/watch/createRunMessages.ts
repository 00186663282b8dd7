import type { Run } from '../run/Run';
import { createControlMessages } from './createControlMessages';
import { encodeWatchMessage } from './encodeWatchMessage';
import { exceedsMessageLimit } from './exceedsMessageLimit';
import { getPlanVersion } from './getPlanVersion';
import type { RunSnapshot, WatchMessage } from './WatchMessage';

/** Returns the snapshot of `run`. If its events do not fit in it, they follow as `control`s. */
export function createRunMessages(
  run: Run,
  { revision, atMs, wallMs }: { revision: number; atMs: number; wallMs: number },
): WatchMessage[] {
  const snapshot: RunSnapshot = {
    type: 'snapshot',
    runId: run.id,
    talkId: run.talkId,
    version: getPlanVersion(run.plan),
    revision,
    startedAtMs: wallMs - atMs,
    atMs,
    events: run.events,
    ...run.plan,
  };
  return exceedsMessageLimit(encodeWatchMessage(snapshot))
    ? [{ ...snapshot, events: [] }, ...createControlMessages(run.id, run.events)]
    : [snapshot];
}
