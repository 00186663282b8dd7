import { ABANDONMENT_TIMEOUT_MS } from '../../domain/run/getResumedAtMs';
import type { Run } from '../../domain/run/Run';
import { estimatePeerTimeMs, MAX_ROUND_TRIP_MS } from '../../domain/watch/estimatePeerTimeMs';
import { restoreCues } from '../../domain/watch/restoreCues';
import type { MessageOfType } from '../../domain/watch/WatchMessage';
import type { Services } from '../../services/Services';
import type { RunStore } from '../run/RunStore';
import type { SavedRunStore } from '../SavedRunStore';
import type { WatchContent } from './WatchContent';
import type { WatchLink } from './WatchLink';

/** A watch can keep a run open with no user present, so only an event counts as activity. */
function isInactive(run: Run, atMs: number): boolean {
  const lastEventAtMs = Math.max(0, ...run.events.map((event) => event.atMs));
  return atMs - lastEventAtMs > ABANDONMENT_TIMEOUT_MS;
}

/** Makes a run that is in progress on the selected watch the current run of an idle phone. */
export class WatchRunJoiner {
  /** By run id. `sentAtMs` is monotonic. */
  private readonly pendingPings = new Map<string, { pingId: string; sentAtMs: number }>();

  constructor(
    private readonly services: Pick<Services, 'clock' | 'createId'>,
    private readonly stores: { runStore: RunStore; savedRunStore: SavedRunStore },
    private readonly content: WatchContent,
    private readonly link: WatchLink,
  ) {}

  /** Asks the watch whether `run` is still open, and for its `atMs`, if the phone could join it. */
  requestRunTime(watchId: string, run: Run): void {
    if (!this.canJoinRun(watchId, run)) return;
    const pingId = this.services.createId();
    this.pendingPings.set(run.id, { pingId, sentAtMs: this.readMonotonicMs() });
    this.link.sendMessages(watchId, [{ type: 'ping', pingId, runId: run.id }]);
  }

  /** `runs` are the phone's copies of `status.runs`. */
  handleStatus(watchId: string, status: MessageOfType<'status'>, runs: Run[]): void {
    for (const { runId, eventCount } of status.runs) {
      const run = runs.find(({ id }) => id === runId);
      // A copy with fewer events comes from a backup, and may lack the run's end.
      if (run && run.events.length >= eventCount) this.requestRunTime(watchId, run);
    }
  }

  async handlePong(watchId: string, pong: MessageOfType<'pong'>): Promise<void> {
    const pendingPing = [...this.pendingPings].find(([, { pingId }]) => pingId === pong.pingId);
    if (!pendingPing) return;
    const [runId, { sentAtMs }] = pendingPing;
    this.pendingPings.delete(runId);
    const receivedAtMs = this.readMonotonicMs();
    const roundTripMs = receivedAtMs - sentAtMs;
    if (pong.atMs === null || roundTripMs > MAX_ROUND_TRIP_MS) return;

    const storedRun = await this.stores.savedRunStore.loadRun(runId);
    if (!storedRun || !this.canJoinRun(watchId, storedRun.run)) return;
    const loadDurationMs = this.readMonotonicMs() - receivedAtMs;
    const atMs = estimatePeerTimeMs(pong.atMs, roundTripMs) + loadDurationMs;
    if (atMs > this.readMaxRunAgeMs() || isInactive(storedRun.run, atMs)) return;
    if (this.stores.runStore.readyRun?.hasCustomPlan) this.replaceWithReadyRun(storedRun.run, atMs);
    else this.joinRun(storedRun.run, atMs);
  }

  /** A talk that is ready on the phone may be started from the watch. */
  private canJoinRun(watchId: string, run: Run): boolean {
    const { readyRun, unfinishedSession } = this.stores.runStore;
    const isReadyTalk =
      run.source === 'watch' && run.talkId !== null && run.talkId === readyRun?.setup.talkId;
    const isPhoneAvailable = readyRun ? isReadyTalk : unfinishedSession === null;
    return (
      isPhoneAvailable && watchId === this.content.selectedWatchId && run.abandonedAtMs !== null
    );
  }

  /** A ready run, or an End that offers Undo, is replaced only by a run that started later. */
  private readMaxRunAgeMs(): number {
    const { readyRun, session } = this.stores.runStore;
    if (readyRun) return readyRun.readAgeMs();
    return session?.undoableEvent ? session.readAtMs() - session.undoableEvent.atMs : Infinity;
  }

  /** The watch knows no finish time and no choice of sections, so the phone's plan applies. */
  private replaceWithReadyRun(run: Run, atMs: number): void {
    const { runStore } = this.stores;
    // Events refer to the watch's plan, and discarding the run would lose them.
    if (run.events.length > 0) return;
    runStore.startRun(atMs);
    if (runStore.session) runStore.discardRun(run.id);
  }

  private joinRun(run: Run, atMs: number): void {
    const { runStore } = this.stores;
    const talk = this.content.getTalkSnapshots().find(({ talkId }) => talkId === run.talkId);
    const plan = restoreCues(run.plan, talk?.sections ?? []);
    const { mode, preflight } = runStore.readyRun?.setup ?? run;
    runStore.openSession({ ...run, plan, mode, preflight, abandonedAtMs: null }, atMs);
  }

  private readMonotonicMs(): number {
    return Math.floor(this.services.clock.getReading().monotonicMs);
  }
}
