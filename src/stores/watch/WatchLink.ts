import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { createSerialQueue } from '../../domain/createSerialQueue';
import { decodeWatchMessage } from '../../domain/watch/decodeWatchMessage';
import { encodeWatchMessage } from '../../domain/watch/encodeWatchMessage';
import { getQueueKey } from '../../domain/watch/getQueueKey';
import type { WatchMessage } from '../../domain/watch/WatchMessage';
import type { Services } from '../../services/Services';
import type { WatchDevice, WatchInboxEntry } from '../../services/WatchTransport';
import type { WriteQueue } from '../WriteQueue';

/** Resolves once the message's content is stored. */
type MessageHandler = (watchId: string, message: WatchMessage) => Promise<void>;

/** Sends and receives typed messages, and lists the watches that the system reports. */
export class WatchLink {
  devices: WatchDevice[] = [];
  /** By watch id, the side whose app has the older `protocolVersion`. */
  readonly requiredUpdates = observable.map<string, 'phone' | 'watch'>();

  private readonly enqueueInboxTask = createSerialQueue();

  constructor(
    private readonly services: Pick<Services, 'logError' | 'watchTransport'>,
    private readonly writeQueue: WriteQueue,
    private readonly handleMessage: MessageHandler,
  ) {
    makeObservable(this, { devices: observableRef });
  }

  findDevice(watchId: string | null): WatchDevice | undefined {
    return this.devices.find((device) => device.id === watchId);
  }

  isReachable(watchId: string): boolean {
    return this.findDevice(watchId)?.isReachable ?? false;
  }

  async refreshDevices(): Promise<void> {
    try {
      const devices = await this.services.watchTransport.getWatches();
      runInAction(() => {
        this.devices = devices;
      });
    } catch (error) {
      this.services.logError('List watches', error);
    }
  }

  /** Sends after the pending writes, so that a crash leaves no event on the watch alone. */
  sendMessages(watchId: string, messages: WatchMessage[]): void {
    const { logError, watchTransport } = this.services;
    const sendMessage = (message: WatchMessage): Promise<void> =>
      watchTransport.sendMessage(watchId, encodeWatchMessage(message), getQueueKey(message));
    this.writeQueue
      .flushWrites()
      .then(() => Promise.all(messages.map(sendMessage)))
      .catch((error: unknown) => logError('Send watch message', error));
  }

  /** Handles the inbox in order. An entry whose handler fails stays there for the next call. */
  processInbox(): void {
    const { logError, watchTransport } = this.services;
    this.enqueueInboxTask(async () => {
      const entries = await watchTransport.readInbox();
      // Android may report no change when a watch moves between Wi-Fi and Bluetooth.
      if (entries.some(({ watchId }) => !this.isReachable(watchId))) await this.refreshDevices();
      const handledIds: string[] = [];
      for (const entry of entries) {
        try {
          await this.processEntry(entry);
          handledIds.push(entry.id);
        } catch (error) {
          logError('Handle watch message', error);
        }
      }
      if (handledIds.length > 0) await watchTransport.acknowledgeInboxEntries(handledIds);
    }).catch((error: unknown) => logError('Process watch inbox', error));
  }

  suspendInboxDuring<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueInboxTask(task);
  }

  private async processEntry({ watchId, message }: WatchInboxEntry): Promise<void> {
    const result = decodeWatchMessage(message);
    if (result.ok) {
      runInAction(() => this.requiredUpdates.delete(watchId));
      await this.handleMessage(watchId, result.message);
    } else if (result.reason === 'malformed') {
      this.services.logError('Decode watch message', new Error('The message is malformed'));
    } else {
      const outdatedSide = result.reason === 'newerVersion' ? 'phone' : 'watch';
      runInAction(() => this.requiredUpdates.set(watchId, outdatedSide));
    }
  }
}
