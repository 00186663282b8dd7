import { getElement } from '../getElement';
import { getRunProgress, type RunProgress } from '../run/getRunProgress';
import type { Run } from '../run/Run';
import type { RunSection } from '../run/RunPlan';
import { floorToSeconds } from '../time/floorToSeconds';
import { isBelowMinTargetRatio } from './getRunOutcome';

/**
 * Statistics use only the times of `measured` sections. Auto-advance started or ended an
 * `automatic` section. An `interrupted` one was current when the run was abandoned or ended early.
 */
type SectionStatus = 'measured' | 'automatic' | 'interrupted' | 'skipped' | 'notReached';

export type SectionResult = {
  /** The section as planned at Start. */
  section: RunSection;
  status: SectionStatus;
  /** 0 for a section that was not reached. */
  actualSec: number;
  deltaSec: number;
  /** The planned time after accepted recovery cuts; `null` if it was not cut. */
  cutToSec: number | null;
};

export type RunState = RunProgress['state'] | 'abandoned';

export type RunResult = Pick<Run, 'mode' | 'isPartial'> & {
  state: RunState;
  durationSec: number;
  /** The target after mid-run adjustments. */
  targetSec: number;
  deltaSec: number;
  sections: SectionResult[];
};

/** End in the last section finishes the talk, unless the run is too short to count. */
function hasEndedEarly(progress: RunProgress): boolean {
  const { elapsedMs, lastAppliedEvent, sectionIndex, sections, targetSec } = progress;
  if (sectionIndex < sections.length - 1) return true;
  return (
    lastAppliedEvent?.action === 'end' &&
    isBelowMinTargetRatio(floorToSeconds(elapsedMs), targetSec)
  );
}

function getSectionStatus(progress: RunProgress, index: number): SectionStatus {
  const mark = progress.marks[index];
  if (!mark) return 'notReached';
  if (mark.skipped) return 'skipped';
  const boundingIds = [progress.marks[index - 1]?.sectionId, mark.sectionId];
  if (progress.autoAdvancedSectionIds.some((id) => boundingIds.includes(id))) return 'automatic';
  const isInterrupted = index === progress.sectionIndex && hasEndedEarly(progress);
  return mark.endedAtMs === null || isInterrupted ? 'interrupted' : 'measured';
}

// Both ends are floored, so that the sections' times add up to the run's duration.
function getActualSec(progress: RunProgress, index: number): number {
  const mark = progress.marks[index];
  if (!mark) return 0;
  return floorToSeconds(mark.endedAtMs ?? progress.elapsedMs) - floorToSeconds(mark.startedAtMs);
}

/** Compares `run` with its plan in whole seconds. An unfinished run is read at its last event. */
export function getRunResult(run: Run): RunResult {
  const progress = getRunProgress(run.plan, run.events, run.abandonedAtMs ?? 0);
  const isAbandoned = progress.state !== 'ended' && run.abandonedAtMs !== null;
  const durationSec = floorToSeconds(progress.elapsedMs);
  return {
    mode: run.mode,
    isPartial: run.isPartial,
    state: isAbandoned ? 'abandoned' : progress.state,
    durationSec,
    targetSec: progress.targetSec,
    deltaSec: durationSec - progress.targetSec,
    sections: run.plan.sections.map((section, index) => {
      const actualSec = getActualSec(progress, index);
      const finalPlannedSec = getElement(progress.sections, index).plannedSec;
      return {
        section,
        status: getSectionStatus(progress, index),
        actualSec,
        deltaSec: actualSec - section.plannedSec,
        cutToSec: finalPlannedSec === section.plannedSec ? null : finalPlannedSec,
      };
    }),
  };
}
