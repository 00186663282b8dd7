import type { Run } from '../run/Run';
import { createControlMessages } from './createControlMessages';
import type { MessageOfType, WatchMessage } from './WatchMessage';

/**
 * Returns the messages that make `watchRuns` equal to `phoneRuns`. `eventCount` counts only events
 * that the phone has too, so equal counts mean that the watch lacks none.
 */
export function getRunCorrections(
  watchRuns: MessageOfType<'status'>['runs'],
  phoneRuns: readonly Run[],
): WatchMessage[] {
  return watchRuns.flatMap(({ runId, eventCount }): WatchMessage[] => {
    const run = phoneRuns.find(({ id }) => id === runId);
    if (!run) return [{ type: 'runRemoval', runId }];
    return eventCount < run.events.length ? createControlMessages(runId, run.events) : [];
  });
}
