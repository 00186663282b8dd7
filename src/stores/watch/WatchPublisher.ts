import { compareStructural, reaction } from 'mobx';
import type { Run } from '../../domain/run/Run';
import { advanceRevision } from '../../domain/watch/advanceRevision';
import { createControlMessages } from '../../domain/watch/createControlMessages';
import { createRunMessages } from '../../domain/watch/createRunMessages';
import { getNewEvents } from '../../domain/watch/getNewEvents';
import { getRunCorrections, type PhoneRuns } from '../../domain/watch/getRunCorrections';
import { RETRY_DELAYS_MS } from '../../domain/watch/retryDelays';
import type { MessageOfType, WatchMessage } from '../../domain/watch/WatchMessage';
import type { KnownWatch } from '../../domain/watch/WatchSyncRecord';
import type { Clock } from '../../services/Clock';
import type { ContentStores, WatchContent } from './WatchContent';
import type { WatchLink } from './WatchLink';
import type { WatchSyncState } from './WatchSyncState';

/** The editor saves at each keystroke. */
const TALK_DEBOUNCE_MS = 1000;
/** A batch crosses Bluetooth before the first retry, so no retry repeats a snapshot in transit. */
const TALK_BATCH_SIZE = 5;

/** Sends the phone's changes to its watches, and resends until a `status` confirms them. */
export class WatchPublisher {
  private lastTalkBatch: WatchMessage[] = [];
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private debounceTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly stores: Pick<ContentStores, 'runStore' | 'talkStore'>,
    private readonly content: WatchContent,
    private readonly syncState: WatchSyncState,
    private readonly link: WatchLink,
  ) {}

  /** Returns a function that stops publishing. */
  start(): () => void {
    const { runStore, talkStore } = this.stores;
    const disposers = [
      reaction(
        () => talkStore.talks,
        () => this.debounceTalkChange(),
      ),
      reaction(
        () => this.content.getStateInputs(),
        () => this.publishState(),
        { equals: compareStructural },
      ),
      reaction(
        () => runStore.session && { session: runStore.session, run: runStore.session.run },
        // One action can add an event to a session and replace that session.
        (_current, previous) => {
          if (previous) this.publishNewEvents(previous.session.run, previous.run);
        },
      ),
    ];
    return () => {
      disposers.forEach((dispose) => dispose());
      clearTimeout(this.retryTimeout);
      clearTimeout(this.debounceTimeout);
    };
  }

  /** Sends a new revision. The watch answers it with its `status` and its unsent events. */
  publishState(): void {
    const { selectedWatchId } = this.content;
    const { record } = this.syncState;
    if (selectedWatchId === null && record.watches.length === 0) return;
    const { wallMs } = this.clock.getReading();
    this.syncState.updateRecord(advanceRevision(record, selectedWatchId, wallMs));
    this.getUnsyncedWatches().forEach((watch) => this.sendState(watch));
    this.scheduleRetry(0);
  }

  /** Sends what `status` shows to be missing. */
  handleStatus(watch: KnownWatch, status: MessageOfType<'status'>, phoneRuns: PhoneRuns): void {
    const { revision, talks } = status;
    if (revision > this.syncState.record.revision) {
      this.syncState.updateRecord({ revision });
      this.syncState.updateWatch(watch.id, { talks, isInSync: false });
      this.publishState();
      return;
    }

    const messages = this.createStatusReply(watch, status, phoneRuns);
    this.syncState.updateWatch(watch.id, { talks, isInSync: messages.length === 0 });
    this.link.sendMessages(watch.id, messages);
    // A repeated status does not restart the retries, so they end if the watch makes no progress.
    if (watch !== this.syncState.findWatch(watch.id)) this.scheduleRetry(0);
  }

  private createStatusReply(
    watch: KnownWatch,
    status: MessageOfType<'status'>,
    phoneRuns: PhoneRuns,
  ): WatchMessage[] {
    if (status.revision < this.syncState.record.revision) {
      return this.createStateMessages({ ...watch, talks: status.talks });
    }
    if (!watch.isSelected) return [];

    const activeRunId = this.stores.runStore.session?.run.id;
    const hasActiveRun = status.runs.some(({ runId }) => runId === activeRunId);
    return [
      ...getRunCorrections(status.runs, phoneRuns),
      ...(hasActiveRun ? [] : this.createActiveRunMessages()),
      ...this.createTalkMessages(watch, status),
    ];
  }

  private createTalkMessages(watch: KnownWatch, status: MessageOfType<'status'>): WatchMessage[] {
    const snapshots = this.content.getMissingSnapshots(status.talks);
    if (snapshots.length === 0 || !this.link.isReachable(watch.id)) return snapshots;
    const batch = snapshots.slice(0, TALK_BATCH_SIZE);
    // The `state` requests the next `status`, unless this batch has already failed to arrive.
    const isRepeatedBatch = compareStructural(batch, this.lastTalkBatch);
    this.lastTalkBatch = batch;
    return isRepeatedBatch ? batch : [...batch, this.content.createStateMessage(true)];
  }

  /** An unreachable watch cannot ask for snapshots, so they are queued behind the `state`. */
  private createStateMessages({ id, isSelected, talks }: KnownWatch): WatchMessage[] {
    const state = this.content.createStateMessage(isSelected);
    if (!isSelected || this.link.isReachable(id)) return [state];
    return [state, ...this.createActiveRunMessages(), ...this.content.getMissingSnapshots(talks)];
  }

  private createActiveRunMessages(): WatchMessage[] {
    const { session } = this.stores.runStore;
    if (!session) return [];
    return createRunMessages(session.run, {
      revision: this.syncState.record.revision,
      atMs: session.readAtMs(),
      wallMs: this.clock.getReading().wallMs,
    });
  }

  private debounceTalkChange(): void {
    if (this.content.selectedWatchId === null) return;
    clearTimeout(this.debounceTimeout);
    this.debounceTimeout = setTimeout(() => this.publishState(), TALK_DEBOUNCE_MS);
  }

  private publishNewEvents(run: Run, previousRun: Run): void {
    const { selectedWatchId } = this.content;
    const events = getNewEvents(previousRun.events, run.events);
    if (selectedWatchId === null || events.length === 0) return;
    this.link.sendMessages(selectedWatchId, createControlMessages(run.id, events));
    this.syncState.updateWatch(selectedWatchId, { isInSync: false });
    this.scheduleRetry(0);
  }

  private sendState(watch: KnownWatch): void {
    this.link.sendMessages(watch.id, this.createStateMessages(watch));
  }

  private getUnsyncedWatches(): KnownWatch[] {
    return this.syncState.record.watches.filter((watch) => !watch.isInSync);
  }

  private getRetryWatches(): KnownWatch[] {
    return this.getUnsyncedWatches().filter((watch) => this.link.isReachable(watch.id));
  }

  private scheduleRetry(retryIndex: number): void {
    clearTimeout(this.retryTimeout);
    const delayMs = RETRY_DELAYS_MS[retryIndex];
    if (delayMs === undefined || this.getRetryWatches().length === 0) return;
    this.retryTimeout = setTimeout(() => {
      this.getRetryWatches().forEach((watch) => this.sendState(watch));
      this.scheduleRetry(retryIndex + 1);
      void this.link.refreshDevices();
    }, delayMs);
  }
}
