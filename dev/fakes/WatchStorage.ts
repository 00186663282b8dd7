import type { RunAnchor } from '../../src/domain/run/RunAnchor';
import type { RunEvent } from '../../src/domain/run/RunEvent';
import type { RunPlan } from '../../src/domain/run/RunPlan';
import type { MessageOfType, RunSnapshot, TalkSnapshot } from '../../src/domain/watch/WatchMessage';

export type WatchRun = Pick<
  RunSnapshot,
  'runId' | 'talkId' | 'version' | 'revision' | 'startedAtMs'
> & {
  plan: RunPlan;
  events: RunEvent[];
  unacknowledgedEventIds: string[];
  anchor: RunAnchor;
  isOnPhone: boolean;
  isClosed: boolean;
};

export type WatchStorage = {
  phoneState: MessageOfType<'state'> | null;
  talks: TalkSnapshot[];
  runs: WatchRun[];
  phoneClockOffsetMs: number | null;
  requiredUpdate: 'phone' | 'watch' | null;
};

export function createEmptyWatchStorage(): WatchStorage {
  return { phoneState: null, talks: [], runs: [], phoneClockOffsetMs: null, requiredUpdate: null };
}

export function isDelivered(run: WatchRun): boolean {
  return run.isOnPhone && run.unacknowledgedEventIds.length === 0;
}
