import type { RunEvent } from '../run/RunEvent';
import type { WatchMessage } from './WatchMessage';

export function createControlMessages(runId: string, events: readonly RunEvent[]): WatchMessage[] {
  return events.map((event) => ({ type: 'control', runId, ...event }));
}
