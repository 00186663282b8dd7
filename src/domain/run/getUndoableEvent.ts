import type { RunProgress } from './getRunProgress';
import type { RunEvent } from './RunEvent';

export const UNDO_TIMEOUT_MS = 10_000;

const UNDOABLE_ACTIONS: RunEvent['action'][] = ['next', 'skip', 'end', 'adjustTarget'];

/** Returns the last applied event while Undo is offered for it at `atMs`. */
export function getUndoableEvent(progress: RunProgress, atMs: number): RunEvent | null {
  const event = progress.lastAppliedEvent;
  if (!event || !UNDOABLE_ACTIONS.includes(event.action)) return null;
  return atMs - event.atMs < UNDO_TIMEOUT_MS ? event : null;
}
