import type { RunEvent } from '../run/RunEvent';

/** Returns the `receivedEvents` whose id is not in `storedEvents`, each once. */
export function getNewEvents(
  storedEvents: readonly RunEvent[],
  receivedEvents: readonly RunEvent[],
): RunEvent[] {
  const eventsById = new Map(receivedEvents.map((event) => [event.id, event]));
  storedEvents.forEach((event) => eventsById.delete(event.id));
  return [...eventsById.values()];
}
