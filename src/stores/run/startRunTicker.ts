import { autorun } from 'mobx';
import type { RunStore } from './RunStore';

/** Keeps one timeout aimed at the next change of the display. Returns a function that stops it. */
export function startRunTicker(runStore: RunStore): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timeout);
    const { isInForeground, currentRun } = runStore;
    const delayMs = isInForeground && currentRun ? currentRun.getTickDelayMs() : null;
    timeout = delayMs === null ? undefined : setTimeout(handleTick, delayMs);
  }

  function handleTick(): void {
    timeout = undefined;
    runStore.updateTime();
    // A timeout that fires before the clock has advanced changes no observable.
    if (timeout === undefined) scheduleTick();
  }

  const disposeAutorun = autorun(scheduleTick);
  return () => {
    disposeAutorun();
    clearTimeout(timeout);
  };
}
