export type WatchDevice = {
  /** The Data Layer node id. iOS exposes only the active watch, whose id is `apple-watch`. */
  id: string;
  name: string;
  isAppInstalled: boolean;
  /** True while a message arrives at once. An Apple Watch is reachable only with its app open. */
  isReachable: boolean;
};

export type WatchInboxEntry = { id: string; watchId: string; message: string };

export type WatchTransportEvent = 'onWatchesChange' | 'onInboxChange';

/** Carries the JSON messages of docs/watch-protocol.md. It may lose, repeat or reorder them. */
export interface WatchTransport {
  /** Resolves to the paired Apple Watch or the connected Wear OS watches. */
  getWatches(): Promise<WatchDevice[]>;
  /**
   * Resolves whether or not the message arrives. For an unreachable watch, iOS queues a message
   * that has a `queueKey`, and drops the queued message with the same key. Android has no queue.
   */
  sendMessage(watchId: string, message: string, queueKey: string | null): Promise<void>;
  /** Resolves to the received messages, oldest first. They stay on disk until acknowledged. */
  readInbox(): Promise<WatchInboxEntry[]>;
  acknowledgeInboxEntries(entryIds: string[]): Promise<void>;
  /** Returns a function that removes `listener`. */
  addListener(event: WatchTransportEvent, listener: () => void): () => void;
}
