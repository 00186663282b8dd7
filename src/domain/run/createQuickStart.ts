import { createSection } from '../talk/createSection';
import { createTalkContent } from '../talk/createTalkContent';
import { parseDuration } from '../time/parseDuration';
import { createRunSetup, type RunSetup } from './RunSetup';

export const MIN_QUICK_START_MINUTES = 1;
export const MAX_QUICK_START_MINUTES = 180;

/** Returns seconds, or `null` if `text` is not a duration within the Quick start range. */
export function parseQuickStartLength(text: string): number | null {
  const durationSec = parseDuration(text) ?? 0;
  const minutes = durationSec / 60;
  return minutes >= MIN_QUICK_START_MINUTES && minutes <= MAX_QUICK_START_MINUTES
    ? durationSec
    : null;
}

/** Returns the setup of a live run whose single section always equals its target. */
export function createQuickStart(
  title: string,
  targetSec: number,
  finishWallMs: number | null = null,
): RunSetup {
  const section = createSection({ id: 'main', name: title, plannedSec: targetSec, minSec: 0 });
  return createRunSetup({
    talk: createTalkContent({ title, targetSec, sections: [section] }),
    finishTime: finishWallMs === null ? null : { wallMs: finishWallMs, shouldFit: true },
  });
}
