import { action, computed, makeObservable, observable } from 'mobx';
import { getRunProgress, type RunProgress } from '../../domain/run/getRunProgress';
import { resolveRunPlan } from '../../domain/run/resolveRunPlan';
import type { RunPlan } from '../../domain/run/RunPlan';
import type { RunSetup } from '../../domain/run/RunSetup';
import { MIN_DURATION_SEC } from '../../domain/talk/Talk';
import type { Clock } from '../../services/Clock';
import { RunFigures } from './RunFigures';

/** A run that waits for Start. With a finish time, its target shrinks while it waits. */
export class ReadyRun {
  readonly state = 'ready';
  readonly figures = new RunFigures(this);
  wallMs: number;

  private readonly preparedMonotonicMs: number;

  constructor(
    readonly setup: RunSetup,
    private readonly clock: Clock,
  ) {
    const reading = clock.getReading();
    this.wallMs = reading.wallMs;
    this.preparedMonotonicMs = reading.monotonicMs;
    makeObservable(this, {
      wallMs: observable,
      plan: computed,
      progress: computed,
      canStart: computed,
      updateTime: action,
    });
  }

  get plan(): RunPlan {
    return resolveRunPlan(this.setup, this.wallMs);
  }

  get progress(): RunProgress {
    return getRunProgress(this.plan, [], 0);
  }

  get finishWallMs(): number | null {
    return this.setup.finishTime?.wallMs ?? null;
  }

  /** False once the finish time has passed. */
  get canStart(): boolean {
    return this.plan.targetSec >= MIN_DURATION_SEC;
  }

  /** True if the plan is not that of the stored talk. */
  get hasCustomPlan(): boolean {
    return this.setup.finishTime !== null || this.setup.isPartial;
  }

  readAgeMs(): number {
    return this.clock.getReading().monotonicMs - this.preparedMonotonicMs;
  }

  getTickDelayMs(): number | null {
    return this.setup.finishTime && this.canStart ? 1000 - (this.wallMs % 1000) : null;
  }

  updateTime(): void {
    this.wallMs = this.clock.getReading().wallMs;
  }
}
