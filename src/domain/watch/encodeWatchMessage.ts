import { PROTOCOL_VERSION, type WatchMessage } from './WatchMessage';

export function encodeWatchMessage(message: WatchMessage): string {
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, ...message });
}
