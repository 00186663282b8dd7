import { computed, makeObservable } from 'mobx';
import { KeyValueRepository, WATCH_SYNC_KEY } from '../../database/KeyValueRepository';
import type { Database } from '../../database/openDatabase';
import type { HapticPattern } from '../../domain/run/getRunSignals';
import type { Run } from '../../domain/run/Run';
import { applyWipe } from '../../domain/watch/applyWipe';
import type {
  CustomisableSignal,
  WatchHapticPatterns,
} from '../../domain/watch/WatchHapticPatterns';
import type { MessageOfType, WatchMessage } from '../../domain/watch/WatchMessage';
import type { WatchSyncRecord } from '../../domain/watch/WatchSyncRecord';
import type { Services } from '../../services/Services';
import type { WatchDevice } from '../../services/WatchTransport';
import type { CoreStores } from '../CoreStores';
import { WatchContent } from './WatchContent';
import { WatchLink } from './WatchLink';
import { WatchPublisher } from './WatchPublisher';
import { WatchRunJoiner } from './WatchRunJoiner';
import { WatchRunMerger } from './WatchRunMerger';
import { WatchSyncState } from './WatchSyncState';

type WatchLinkState =
  'connected' | 'syncing' | 'unreachable' | 'appMissing' | 'phoneOutdated' | 'watchOutdated';

type WatchServices = Pick<
  Services,
  'clock' | 'createId' | 'lifecycle' | 'logError' | 'watchTransport'
>;

/** The phone's side of docs/watch-protocol.md. */
export class WatchStore {
  private readonly syncState: WatchSyncState;
  private readonly link: WatchLink;
  private readonly content: WatchContent;
  private readonly publisher: WatchPublisher;
  private readonly merger: WatchRunMerger;
  private readonly joiner: WatchRunJoiner;
  private disposers: (() => void)[] = [];

  constructor(
    private readonly services: WatchServices,
    database: Database,
    private readonly stores: CoreStores,
  ) {
    const { writeQueue } = stores;
    this.syncState = new WatchSyncState(
      new KeyValueRepository(database, WATCH_SYNC_KEY),
      writeQueue,
    );
    this.link = new WatchLink(services, writeQueue, (watchId, message) =>
      this.handleMessage(watchId, message),
    );
    this.content = new WatchContent(stores, this.syncState);
    this.publisher = new WatchPublisher(
      services.clock,
      stores,
      this.content,
      this.syncState,
      this.link,
    );
    this.merger = new WatchRunMerger(stores.runStore, stores.savedRunStore, this.syncState);
    this.joiner = new WatchRunJoiner(services, stores, this.content, this.link);
    makeObservable(this, { linkState: computed, hapticPatterns: computed });
  }

  /** Includes the selected watch, which Android does not list while it is out of range. */
  get watchIds(): string[] {
    const watchIds = [...this.link.devices.map(({ id }) => id), this.content.selectedWatchId];
    return [...new Set(watchIds)].filter((watchId) => watchId !== null);
  }

  /** The state of the selected watch; `null` if none is selected. */
  get linkState(): WatchLinkState | null {
    const watchId = this.content.selectedWatchId;
    if (watchId === null) return null;
    const device = this.link.findDevice(watchId);
    if (device && !device.isAppInstalled) return 'appMissing';
    const outdatedSide = this.link.requiredUpdates.get(watchId);
    if (outdatedSide) return `${outdatedSide}Outdated`;
    if (!device?.isReachable) return 'unreachable';
    const storedTalks = this.syncState.findWatch(watchId)?.talks ?? [];
    return this.content.getMissingSnapshots(storedTalks).length > 0 ? 'syncing' : 'connected';
  }

  get isLinked(): boolean {
    return this.linkState === 'connected' || this.linkState === 'syncing';
  }

  get hapticPatterns(): WatchHapticPatterns {
    return this.syncState.record.hapticPatterns;
  }

  /** Starts the sync. The other stores must have loaded. */
  async load(): Promise<void> {
    await this.syncState.load();
    const { lifecycle, watchTransport } = this.services;
    this.disposers = [
      this.publisher.start(),
      watchTransport.addListener('onInboxChange', () => this.link.processInbox()),
      watchTransport.addListener('onWatchesChange', () => void this.resyncWatches()),
      lifecycle.addListener(() => void this.resyncWatches()),
    ];
    void this.resyncWatches();
  }

  dispose(): void {
    this.disposers.forEach((dispose) => dispose());
  }

  findDevice(watchId: string | null): WatchDevice | undefined {
    return this.link.findDevice(watchId);
  }

  setHapticPattern(signal: CustomisableSignal, pattern: HapticPattern): void {
    this.syncState.updateRecord({ hapticPatterns: { ...this.hapticPatterns, [signal]: pattern } });
  }

  sendHapticTest(): void {
    const watchId = this.content.selectedWatchId;
    if (watchId !== null) this.link.sendMessages(watchId, [{ type: 'hapticTest' }]);
  }

  /** Holds incoming messages while `task` replaces data, so that no merge writes old data back. */
  suspendSyncDuring<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.link.suspendInboxDuring(task);
  }

  createWipeRecord(): WatchSyncRecord {
    return applyWipe(this.syncState.record);
  }

  /** The talks must be deleted by now, or the selected watch would be sent all of them again. */
  publishWipe(): void {
    this.syncState.updateRecord(this.createWipeRecord());
  }

  private async resyncWatches(): Promise<void> {
    await this.link.refreshDevices();
    this.publisher.publishState();
    this.link.processInbox();
  }

  private async handleMessage(watchId: string, message: WatchMessage): Promise<void> {
    // A watch that was never selected gets no answer, so it keeps its runs and resends them.
    if (!this.syncState.findWatch(watchId)) return;
    switch (message.type) {
      case 'status':
        return this.handleStatus(watchId, message);
      case 'snapshot':
        if (message.runId === null) return;
        return this.sendMergeReply(
          watchId,
          message.runId,
          await this.merger.mergeSnapshot(message),
        );
      case 'control':
        return this.handleControl(watchId, message);
      case 'ping':
        return this.answerPing(watchId, message);
      case 'pong':
        return this.joiner.handlePong(watchId, message);
      case 'state':
      case 'ack':
      case 'runRemoval':
      case 'hapticTest':
        return;
    }
  }

  private async handleStatus(watchId: string, status: MessageOfType<'status'>): Promise<void> {
    const phoneRuns = await this.merger.loadPhoneRuns(status.runs.map(({ runId }) => runId));
    const watch = this.syncState.findWatch(watchId);
    if (watch) this.publisher.handleStatus(watch, status, phoneRuns);
    this.joiner.handleStatus(watchId, status, phoneRuns.runs);
  }

  private async handleControl(watchId: string, control: MessageOfType<'control'>): Promise<void> {
    const { id, runId } = control;
    const run = await this.merger.mergeControl(control);
    if (run || (await this.stores.savedRunStore.isRunDeleted(runId))) {
      return this.sendMergeReply(watchId, runId, run);
    }
    // The phone failed to store this run. The watch keeps timing it, and need not resend the event.
    this.link.sendMessages(watchId, [{ type: 'ack', runId, eventIds: [id] }]);
  }

  private sendMergeReply(watchId: string, runId: string, run: Run | null): void {
    if (!run) return this.link.sendMessages(watchId, [{ type: 'runRemoval', runId }]);
    const eventIds = run.events.map((event) => event.id);
    this.link.sendMessages(watchId, [{ type: 'ack', runId, eventIds }]);
    this.joiner.requestRunTime(watchId, run);
  }

  private answerPing(watchId: string, { pingId, runId }: MessageOfType<'ping'>): void {
    const { session } = this.stores.runStore;
    const { wallMs } = this.services.clock.getReading();
    const atMs = session?.run.id === runId ? session.readAtMs() : null;
    this.link.sendMessages(watchId, [{ type: 'pong', pingId, wallMs, atMs }]);
  }
}
