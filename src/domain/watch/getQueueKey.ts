import type { WatchMessage } from './WatchMessage';

/** Returns `null` for a message that is useless unless it arrives at once. */
export function getQueueKey(message: WatchMessage): string | null {
  switch (message.type) {
    case 'state':
    case 'status':
      return message.type;
    case 'snapshot':
      return message.runId === null ? `talk:${message.talkId}` : `run:${message.runId}`;
    case 'control':
      return `event:${message.id}`;
    case 'ack':
    case 'runRemoval':
      return `ack:${message.runId}`;
    case 'ping':
    case 'pong':
    case 'hapticTest':
      return null;
  }
}
