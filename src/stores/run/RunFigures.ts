import { computed, makeObservable } from 'mobx';
import { getElement } from '../../domain/getElement';
import { getCurrentZone } from '../../domain/run/getCurrentZone';
import { getHandoffSection, HANDOFF_NOTICE_SEC } from '../../domain/run/getHandoffSection';
import type { RunProgress } from '../../domain/run/getRunProgress';
import { getSectionEndSec } from '../../domain/run/getSectionEndSec';
import type { RunPlan, RunSection, RunZone, ZoneLevel } from '../../domain/run/RunPlan';
import type { TimerDisplay } from '../../domain/settings/Settings';
import { floorToSeconds } from '../../domain/time/floorToSeconds';
import { formatCountdown } from '../../domain/time/formatCountdown';
import { formatDuration } from '../../domain/time/formatDuration';

export type ZoneStatus = ZoneLevel | 'overTime';

/** One computed value per displayed figure, so that a tick re-renders only those that changed. */
export class RunFigures {
  constructor(private readonly source: { plan: RunPlan; progress: RunProgress }) {
    makeObservable(this, {
      elapsedSec: computed,
      targetSec: computed,
      remainingSec: computed,
      projectedOverrunSec: computed,
      zone: computed,
      zoneStatus: computed,
      sectionIndex: computed,
      section: computed,
      nextSection: computed,
      sectionRemainingSec: computed,
      handoffSection: computed,
    });
  }

  get plan(): RunPlan {
    return this.source.plan;
  }

  get elapsedSec(): number {
    return floorToSeconds(this.source.progress.elapsedMs);
  }

  get targetSec(): number {
    return this.source.progress.targetSec;
  }

  get remainingSec(): number {
    return this.targetSec - this.elapsedSec;
  }

  get projectedOverrunSec(): number {
    return floorToSeconds(this.source.progress.projectedOverrunMs);
  }

  get zone(): RunZone {
    return getCurrentZone(this.plan.zones, this.source.progress.remainingMs);
  }

  get zoneStatus(): ZoneStatus {
    return this.remainingSec <= 0 ? 'overTime' : this.zone.level;
  }

  /** With planned times after cuts. Reading this subscribes to every tick. */
  get adjustedSections(): RunSection[] {
    return this.source.progress.sections;
  }

  get sectionIndex(): number {
    return this.source.progress.sectionIndex;
  }

  get section(): RunSection {
    return getElement(this.plan.sections, this.sectionIndex);
  }

  get nextSection(): RunSection | undefined {
    return this.plan.sections[this.sectionIndex + 1];
  }

  get sectionRemainingSec(): number {
    return getSectionEndSec(this.source.progress) - this.elapsedSec;
  }

  /** The used part of the current section, from 0 to 1. An only section spans the whole target. */
  get sectionFillRatio(): number {
    if (this.plan.sections.length === 1)
      return Math.min(1, this.elapsedSec / Math.max(1, this.targetSec));
    const { plannedSec } = getElement(this.adjustedSections, this.sectionIndex);
    return 1 - Math.max(0, this.sectionRemainingSec) / plannedSec;
  }

  /** The next speaker's section, from `HANDOFF_NOTICE_SEC` before the handoff. */
  get handoffSection(): RunSection | null {
    const isWithinNotice = this.sectionRemainingSec <= HANDOFF_NOTICE_SEC;
    return isWithinNotice ? getHandoffSection(this.source.progress) : null;
  }

  formatTimer(display: TimerDisplay): string {
    switch (display) {
      case 'talkRemaining':
        return formatCountdown(this.remainingSec * 1000);
      case 'talkElapsed':
        return formatDuration(this.elapsedSec);
      case 'sectionRemaining':
        return formatCountdown(this.sectionRemainingSec * 1000);
    }
  }
}
