import { requireNativeModule } from 'expo';
import type { WatchTransport, WatchTransportEvent } from '../services/WatchTransport';

/** The interface of modules/watch-link. Its events have no payload. */
type WatchLinkModule = Omit<WatchTransport, 'addListener'> & {
  addListener(event: WatchTransportEvent, listener: () => void): { remove(): void };
};

export function createNativeWatchTransport(): WatchTransport {
  const watchLink = requireNativeModule<WatchLinkModule>('WatchLink');
  return {
    getWatches: () => watchLink.getWatches(),
    sendMessage: (watchId, message, queueKey) => watchLink.sendMessage(watchId, message, queueKey),
    readInbox: () => watchLink.readInbox(),
    acknowledgeInboxEntries: (entryIds) => watchLink.acknowledgeInboxEntries(entryIds),
    addListener(event, listener) {
      const subscription = watchLink.addListener(event, listener);
      return () => subscription.remove();
    },
  };
}
