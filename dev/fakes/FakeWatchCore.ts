import { createRunEvent, type RunCommand } from '../../src/domain/run/createRunEvent';
import { getDueSignal } from '../../src/domain/run/getDueSignal';
import { getRunProgress, type RunProgress } from '../../src/domain/run/getRunProgress';
import type { HapticPattern } from '../../src/domain/run/getRunSignals';
import { getUndoableEvent } from '../../src/domain/run/getUndoableEvent';
import type { RunEvent } from '../../src/domain/run/RunEvent';
import { runEventSchema, runPlanSchema } from '../../src/domain/run/runSchemas';
import type { ClockReading } from '../../src/domain/time/ClockReading';
import { getIntervalMs } from '../../src/domain/time/getIntervalMs';
import { decodeWatchMessage } from '../../src/domain/watch/decodeWatchMessage';
import { estimatePeerTimeMs, MAX_ROUND_TRIP_MS } from '../../src/domain/watch/estimatePeerTimeMs';
import { getNewEvents } from '../../src/domain/watch/getNewEvents';
import { isSameTalkVersion } from '../../src/domain/watch/isSameTalkVersion';
import { RETRY_DELAYS_MS } from '../../src/domain/watch/retryDelays';
import type {
  MessageOfType,
  RunSnapshot,
  TalkSnapshot,
  WatchMessage,
} from '../../src/domain/watch/WatchMessage';
import { isDelivered, type WatchRun, type WatchStorage } from './WatchStorage';

const ANCHOR_REFRESH_INTERVAL_MS = 60_000;
const INACTIVITY_TIMEOUT_MS = 6 * 3_600_000;
const MAX_TICK_GAP_MS = 3000;
const MAX_SNAPSHOT_EVENT_COUNT = 50;

export type WatchAction = 'next' | 'skip' | 'pause' | 'resume' | 'end' | 'undo' | 'addMinute';

type WatchEnvironment = {
  getReading: () => ClockReading;
  createId: () => string;
  sendMessage: (message: WatchMessage) => void;
  playHapticPattern: (pattern: HapticPattern) => void;
};

/** The watch side of docs/watch-protocol.md. It passes the same fixtures as the native cores. */
export class FakeWatchCore {
  private pendingPing: { pingId: string; runId: string | null; sentAtMs: number } | null = null;
  private clockSample: { runId: string; roundTripMs: number } | null = null;
  private lastTick: { runId: string; progress: RunProgress; monotonicMs: number } | null = null;
  private retryCount = 0;
  private lastAttemptMs = 0;

  /** Mutates `storage`; a new instance with the same `storage` is a restart. */
  constructor(
    private readonly storage: WatchStorage,
    private readonly environment: WatchEnvironment,
  ) {
    this.resetRetries();
  }

  connect(): void {
    this.resetRetries();
    this.sendSync();
  }

  receiveMessage(text: string): void {
    const result = decodeWatchMessage(text);
    if (result.ok) {
      this.storage.requiredUpdate = null;
      this.applyMessage(result.message);
      this.deleteDeliveredRuns();
    } else if (result.reason !== 'malformed') {
      this.storage.requiredUpdate = result.reason === 'newerVersion' ? 'watch' : 'phone';
      this.sendStatus();
    }
  }

  startTalk(talkId: string): void {
    const talk = this.storage.talks.find((storedTalk) => storedTalk.talkId === talkId);
    const isInRun = this.storage.runs.some((run) => !run.isClosed && !this.hasEnded(run));
    if (!talk || isInRun) return;
    const reading = this.environment.getReading();
    const run: WatchRun = {
      runId: this.environment.createId(),
      talkId,
      version: talk.version,
      revision: this.storage.phoneState?.revision ?? 0,
      startedAtMs: reading.wallMs + (this.storage.phoneClockOffsetMs ?? 0),
      plan: runPlanSchema.parse(talk),
      events: [],
      unacknowledgedEventIds: [],
      anchor: { ...reading, atMs: 0 },
      isOnPhone: false,
      isClosed: false,
    };
    this.addRun(run);
    this.resetRetries();
    this.sendUnacknowledged(run);
  }

  runCommand(action: WatchAction): void {
    const run = this.getCurrentRun();
    const isAdvanced = action === 'skip' || action === 'addMinute';
    if (!run || (isAdvanced && !this.storage.phoneState?.hasAdvancedControls)) return;
    const command: RunCommand =
      action === 'addMinute' ? { action: 'adjustTarget', deltaSec: 60 } : { action };
    const event = createRunEvent(run.plan, run.events, command, {
      id: this.environment.createId(),
      atMs: this.getAtMs(run),
    });
    if (!event) return;
    run.events.push(event);
    run.unacknowledgedEventIds.push(event.id);
    this.resetRetries();
    this.sendUnacknowledged(run);
  }

  dismissEndedRuns(): void {
    for (const run of this.storage.runs) run.isClosed ||= this.hasEnded(run);
    this.deleteDeliveredRuns();
  }

  tick(): void {
    const isHeartbeatDue = this.refreshAnchors();
    this.deleteDeliveredRuns();
    this.playDueSignal();
    if (isHeartbeatDue) this.sendSync();
    else this.retryIfDue();
  }

  getCurrentRun(): WatchRun | null {
    const openRuns = this.storage.runs.filter((run) => !run.isClosed);
    return (
      openRuns.find((run) => !this.hasEnded(run) || this.canUndo(run)) ?? openRuns.at(-1) ?? null
    );
  }

  /** Returns the stored talks in the order of the phone's list. */
  getTalks(): TalkSnapshot[] {
    return (this.storage.phoneState?.talks ?? []).flatMap(({ talkId }) =>
      this.storage.talks.filter((talk) => talk.talkId === talkId),
    );
  }

  getAtMs({ anchor }: WatchRun): number {
    return anchor.atMs + getIntervalMs(anchor, this.environment.getReading());
  }

  getProgress(run: WatchRun): RunProgress {
    return getRunProgress(run.plan, run.events, this.getAtMs(run));
  }

  canUndo(run: WatchRun): boolean {
    return getUndoableEvent(this.getProgress(run), this.getAtMs(run)) !== null;
  }

  private hasEnded(run: WatchRun): boolean {
    return this.getProgress(run).state === 'ended';
  }

  private findRun(runId: string | null): WatchRun | undefined {
    return this.storage.runs.find((run) => run.runId === runId);
  }

  private getActiveRunId(): string | null {
    return this.storage.phoneState?.activeRunId ?? null;
  }

  private addRun(run: WatchRun): void {
    this.dismissEndedRuns();
    this.storage.runs.push(run);
  }

  private deleteRuns(shouldDelete: (run: WatchRun) => boolean): void {
    this.storage.runs = this.storage.runs.filter((run) => !shouldDelete(run));
  }

  private deleteDeliveredRuns(): void {
    this.deleteRuns(
      (run) => run.isClosed && isDelivered(run) && run.runId !== this.getActiveRunId(),
    );
  }

  private applyMessage(message: WatchMessage): void {
    switch (message.type) {
      case 'state':
        return this.applyState(message);
      case 'snapshot':
        return message.runId === null
          ? this.applyTalkSnapshot(message)
          : this.applyRunSnapshot(message);
      case 'control':
        return this.mergeEvents(message.runId, [runEventSchema.parse(message)]);
      case 'ack':
        return this.applyAck(message);
      case 'runRemoval':
        return this.deleteRuns((run) => run.runId === message.runId);
      case 'ping':
        return this.answerPing(message);
      case 'pong':
        return this.applyPong(message);
      case 'hapticTest':
        return this.environment.playHapticPattern('double');
      case 'status':
        return;
    }
  }

  private applyState(state: MessageOfType<'state'>): void {
    const { storage } = this;
    if (state.revision > (storage.phoneState?.revision ?? 0)) {
      storage.phoneState = state;
      storage.talks = this.getTalks();
      this.deleteRuns((run) => run.revision < state.wipeRevision);
      for (const run of storage.runs) run.isClosed ||= run.isOnPhone && !state.isSelected;
      this.deleteDeliveredRuns();
    }
    this.connect();
  }

  private applyTalkSnapshot(snapshot: TalkSnapshot): void {
    const { storage } = this;
    if (!storage.phoneState?.talks.some((talk) => isSameTalkVersion(talk, snapshot))) return;
    storage.talks = [...storage.talks.filter((talk) => talk.talkId !== snapshot.talkId), snapshot];
  }

  private applyRunSnapshot(snapshot: RunSnapshot): void {
    const { runId, talkId, version, revision, startedAtMs, events } = snapshot;
    if (this.findRun(runId)) return this.mergeEvents(runId, events);
    if (runId !== this.getActiveRunId()) return;

    const reading = this.environment.getReading();
    const { phoneClockOffsetMs } = this.storage;
    const wallClockAtMs =
      phoneClockOffsetMs === null ? 0 : reading.wallMs + phoneClockOffsetMs - startedAtMs;
    this.addRun({
      runId,
      talkId,
      version,
      revision,
      startedAtMs,
      plan: runPlanSchema.parse(snapshot),
      events: getNewEvents([], events),
      unacknowledgedEventIds: [],
      anchor: { ...reading, atMs: Math.max(snapshot.atMs, wallClockAtMs) },
      isOnPhone: true,
      isClosed: false,
    });
    this.clockSample = null;
    this.connect();
  }

  private mergeEvents(runId: string, events: RunEvent[]): void {
    const run = this.findRun(runId);
    if (!run) return;
    const newEvents = getNewEvents(run.events, events);
    run.events.push(...newEvents);
    if (newEvents.length > 0) this.reopenIfActive(run);
  }

  private reopenIfActive(run: WatchRun): void {
    if (!run.isClosed || run.runId !== this.getActiveRunId() || this.hasEnded(run)) return;
    run.isClosed = false;
    run.anchor = { ...this.environment.getReading(), atMs: this.getAtMs(run) };
    this.storage.runs = [...this.storage.runs.filter((other) => other !== run), run];
  }

  private applyAck({ runId, eventIds }: MessageOfType<'ack'>): void {
    const run = this.findRun(runId);
    if (!run) return;
    run.unacknowledgedEventIds = run.unacknowledgedEventIds.filter((id) => !eventIds.includes(id));
    if (run.isOnPhone) return;
    run.isOnPhone = true;
    this.sendUnacknowledged(run);
  }

  private answerPing({ pingId, runId }: MessageOfType<'ping'>): void {
    const run = this.findRun(runId);
    this.environment.sendMessage({
      type: 'pong',
      pingId,
      wallMs: this.environment.getReading().wallMs,
      atMs: run && !run.isClosed ? this.getAtMs(run) : null,
    });
  }

  private applyPong(pong: MessageOfType<'pong'>): void {
    const ping = this.pendingPing;
    if (ping?.pingId !== pong.pingId) return;
    this.pendingPing = null;
    const reading = this.environment.getReading();
    const roundTripMs = reading.monotonicMs - ping.sentAtMs;
    if (roundTripMs > MAX_ROUND_TRIP_MS) return;
    this.storage.phoneClockOffsetMs = estimatePeerTimeMs(pong.wallMs, roundTripMs) - reading.wallMs;

    const run = this.findRun(ping.runId);
    if (!run || pong.atMs === null) return;
    this.reopenIfActive(run);
    const atMs = this.getAtMs(run);
    const isOutOfBounds = atMs < pong.atMs || atMs > pong.atMs + roundTripMs;
    const isBestSample =
      this.clockSample?.runId !== run.runId || roundTripMs < this.clockSample.roundTripMs;
    if (!isOutOfBounds && !isBestSample) return;
    run.anchor = { ...reading, atMs: estimatePeerTimeMs(pong.atMs, roundTripMs) };
    this.clockSample = { runId: run.runId, roundTripMs };
  }

  /** Returns true if it refreshed the anchor of the phone's active run. */
  private refreshAnchors(): boolean {
    const reading = this.environment.getReading();
    let isActiveRunRefreshed = false;
    for (const run of this.storage.runs.filter(({ isClosed }) => !isClosed)) {
      const intervalMs = getIntervalMs(run.anchor, reading);
      if (intervalMs > INACTIVITY_TIMEOUT_MS) {
        run.isClosed = true;
      } else if (intervalMs >= ANCHOR_REFRESH_INTERVAL_MS && !this.hasEnded(run)) {
        run.anchor = { ...reading, atMs: run.anchor.atMs + intervalMs };
        isActiveRunRefreshed ||= run.runId === this.getActiveRunId();
      }
    }
    return isActiveRunRefreshed;
  }

  private playDueSignal(): void {
    const { lastTick } = this;
    const { monotonicMs } = this.environment.getReading();
    const run = this.getCurrentRun();
    this.lastTick = run && { runId: run.runId, progress: this.getProgress(run), monotonicMs };
    if (!run || lastTick?.runId !== run.runId) return;
    if (monotonicMs - lastTick.monotonicMs > MAX_TICK_GAP_MS) return;

    const signal = getDueSignal(run.plan, lastTick.progress, this.getProgress(run));
    if (!signal) return;
    const customPattern =
      signal.kind === 'zone' ? undefined : this.storage.phoneState?.hapticPatterns[signal.kind];
    const pattern = customPattern ?? signal.hapticPattern;
    if (pattern !== 'none') this.environment.playHapticPattern(pattern);
  }

  private isSyncPending(): boolean {
    const { phoneState, talks, runs } = this.storage;
    if (!phoneState) return true;
    return (
      !phoneState.talks.every((listed) => talks.some((talk) => isSameTalkVersion(talk, listed))) ||
      !runs.every(isDelivered) ||
      (phoneState.activeRunId !== null && this.clockSample?.runId !== phoneState.activeRunId)
    );
  }

  private resetRetries(): void {
    this.retryCount = 0;
    this.lastAttemptMs = this.environment.getReading().monotonicMs;
  }

  private retryIfDue(): void {
    const { monotonicMs } = this.environment.getReading();
    const delayMs = RETRY_DELAYS_MS[this.retryCount] ?? Infinity;
    if (monotonicMs - this.lastAttemptMs < delayMs || !this.isSyncPending()) return;
    this.retryCount += 1;
    this.lastAttemptMs = monotonicMs;
    this.sendSync();
  }

  private sendSync(): void {
    this.sendStatus();
    const ping = { pingId: this.environment.createId(), runId: this.getActiveRunId() };
    this.pendingPing = { ...ping, sentAtMs: this.environment.getReading().monotonicMs };
    this.environment.sendMessage({ type: 'ping', ...ping });
    this.storage.runs.forEach((run) => this.sendUnacknowledged(run));
  }

  private sendStatus(): void {
    this.environment.sendMessage({
      type: 'status',
      revision: this.storage.phoneState?.revision ?? 0,
      talks: this.getTalks().map(({ talkId, version }) => ({ talkId, version })),
      runs: this.storage.runs
        .filter((run) => run.isOnPhone)
        .map(({ runId, events, unacknowledgedEventIds }) => ({
          runId,
          eventCount: events.length - unacknowledgedEventIds.length,
        })),
    });
  }

  private sendUnacknowledged(run: WatchRun): void {
    const { runId, talkId, version, revision, startedAtMs } = run;
    if (run.isOnPhone) {
      run.events
        .filter((event) => run.unacknowledgedEventIds.includes(event.id))
        .forEach((event) => this.environment.sendMessage({ type: 'control', runId, ...event }));
      return;
    }
    this.environment.sendMessage({
      type: 'snapshot',
      ...run.plan,
      runId,
      talkId,
      version,
      revision,
      startedAtMs,
      atMs: run.anchor.atMs,
      events: run.events.slice(0, MAX_SNAPSHOT_EVENT_COUNT),
    });
  }
}
