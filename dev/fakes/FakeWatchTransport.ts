import type {
  WatchDevice,
  WatchInboxEntry,
  WatchTransport,
  WatchTransportEvent,
} from '../../src/services/WatchTransport';

type PairedWatch = {
  device: WatchDevice;
  /** Gets every message sent to this watch, whether or not it is reachable. */
  receiveMessage(message: string, queueKey: string | null): void;
};

export class FakeWatchTransport implements WatchTransport {
  private readonly watches: PairedWatch[] = [];
  private inbox: WatchInboxEntry[] = [];
  private receivedCount = 0;
  private readonly listeners: Record<WatchTransportEvent, Set<() => void>> = {
    onWatchesChange: new Set(),
    onInboxChange: new Set(),
  };

  getWatches(): Promise<WatchDevice[]> {
    return Promise.resolve(this.watches.map((watch) => watch.device));
  }

  sendMessage(watchId: string, message: string, queueKey: string | null): Promise<void> {
    this.watches.find((watch) => watch.device.id === watchId)?.receiveMessage(message, queueKey);
    return Promise.resolve();
  }

  readInbox(): Promise<WatchInboxEntry[]> {
    return Promise.resolve(this.inbox);
  }

  acknowledgeInboxEntries(entryIds: string[]): Promise<void> {
    this.inbox = this.inbox.filter((entry) => !entryIds.includes(entry.id));
    return Promise.resolve();
  }

  addListener(event: WatchTransportEvent, listener: () => void): () => void {
    this.listeners[event].add(listener);
    return () => this.listeners[event].delete(listener);
  }

  pairWatch(watch: PairedWatch): void {
    this.watches.push(watch);
    this.emitEvent('onWatchesChange');
  }

  receiveMessage(watchId: string, message: string): void {
    this.receivedCount += 1;
    this.inbox = [...this.inbox, { id: String(this.receivedCount), watchId, message }];
    this.emitEvent('onInboxChange');
  }

  emitEvent(event: WatchTransportEvent): void {
    this.listeners[event].forEach((listener) => listener());
  }
}
