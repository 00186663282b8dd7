import type { RunEvent } from './RunEvent';

export type EffectiveEvent = Exclude<RunEvent, { action: 'undo' }>;

/** Orders by `(atMs, id)`. Ids compare by code unit, so the order does not depend on the locale. */
export function compareEvents(first: RunEvent, second: RunEvent): number {
  if (first.atMs !== second.atMs) return first.atMs - second.atMs;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** Drops duplicate ids, `undo` events and the events that they name, and sorts the rest. */
export function getEffectiveEvents(events: readonly RunEvent[]): EffectiveEvent[] {
  const excludedIds = new Set(
    events.flatMap((event) => (event.action === 'undo' ? event.eventIds : [])),
  );
  const effectiveEvents: EffectiveEvent[] = [];
  for (const event of events) {
    if (event.action === 'undo' || excludedIds.has(event.id)) continue;
    excludedIds.add(event.id);
    effectiveEvents.push(event);
  }
  return effectiveEvents.sort(compareEvents);
}
