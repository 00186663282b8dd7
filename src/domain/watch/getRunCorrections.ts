import type { Run } from '../run/Run';
import { createControlMessages } from './createControlMessages';
import type { MessageOfType, WatchMessage } from './WatchMessage';

/** What the phone has of a watch's runs. A run that it failed to store is in neither list. */
export type PhoneRuns = { runs: Run[]; deletedRunIds: string[] };

/**
 * Returns the messages that make `watchRuns` equal to `phoneRuns`. `eventCount` counts only events
 * that the phone has too, so equal counts mean that the watch lacks none.
 */
export function getRunCorrections(
  watchRuns: MessageOfType<'status'>['runs'],
  phoneRuns: PhoneRuns,
): WatchMessage[] {
  return watchRuns.flatMap(({ runId, eventCount }): WatchMessage[] => {
    if (phoneRuns.deletedRunIds.includes(runId)) return [{ type: 'runRemoval', runId }];
    const events = phoneRuns.runs.find(({ id }) => id === runId)?.events ?? [];
    return eventCount < events.length ? createControlMessages(runId, events) : [];
  });
}
