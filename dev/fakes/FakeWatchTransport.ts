import type {
  WatchDevice,
  WatchInboxEntry,
  WatchTransport,
  WatchTransportEvent,
} from '../../src/services/WatchTransport';

export class FakeWatchTransport implements WatchTransport {
  /** Receives every message that the phone sends, whether or not the watch is reachable. */
  onSend: (watchId: string, message: string, queueKey: string | null) => void = () => {};

  private watches: WatchDevice[] = [];
  private inbox: WatchInboxEntry[] = [];
  private receivedCount = 0;
  private readonly listeners: Record<WatchTransportEvent, Set<() => void>> = {
    onWatchesChange: new Set(),
    onInboxChange: new Set(),
  };

  getWatches(): Promise<WatchDevice[]> {
    return Promise.resolve(this.watches);
  }

  sendMessage(watchId: string, message: string, queueKey: string | null): Promise<void> {
    this.onSend(watchId, message, queueKey);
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

  setWatches(watches: WatchDevice[]): void {
    this.watches = watches;
    this.listeners.onWatchesChange.forEach((listener) => listener());
  }

  receiveMessage(watchId: string, message: string): void {
    this.receivedCount += 1;
    this.inbox = [...this.inbox, { id: String(this.receivedCount), watchId, message }];
    this.listeners.onInboxChange.forEach((listener) => listener());
  }
}
