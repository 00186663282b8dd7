import { getElement } from '../getElement';
import type { RunProgress } from './getRunProgress';
import type { RunPlan } from './RunPlan';

/**
 * Returns the running time until the next whole second or automatic advance. The debounce of Next
 * starts at that advance, so the display must not show it any later.
 */
export function getTickDelayMs(runPlan: RunPlan, progress: RunProgress): number {
  const { elapsedMs, marks, sections, sectionIndex } = progress;
  const secondDelayMs = 1000 - (elapsedMs % 1000);
  const { startedAtMs } = getElement(marks, sectionIndex);
  const unusedMs = startedAtMs + getElement(sections, sectionIndex).plannedSec * 1000 - elapsedMs;
  return runPlan.autoAdvance && unusedMs > 0 ? Math.min(secondDelayMs, unusedMs) : secondDelayMs;
}
