import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { RecoveryPlan } from '../../domain/run/createRecoveryPlan';
import { createRunEvent, type RunCommand } from '../../domain/run/createRunEvent';
import { getRunProgress, type RunProgress } from '../../domain/run/getRunProgress';
import { getTickDelayMs } from '../../domain/run/getTickDelayMs';
import { getUndoableEvent, UNDO_TIMEOUT_MS } from '../../domain/run/getUndoableEvent';
import type { Run } from '../../domain/run/Run';
import type { RunAnchor, StoredRun } from '../../domain/run/RunAnchor';
import type { RunEvent } from '../../domain/run/RunEvent';
import type { RunPlan } from '../../domain/run/RunPlan';
import {
  getAcknowledgedOverrunSec,
  shouldOfferRecovery,
} from '../../domain/run/shouldOfferRecovery';
import type { Services } from '../../services/Services';
import type { SavedRunStore } from '../SavedRunStore';
import { RunFigures } from './RunFigures';

/** Bounds how much running time an abandoned run loses. */
const ANCHOR_SAVE_INTERVAL_MS = 30_000;
const MAX_WALL_DRIFT_MS = 250;

/** The started run that the phone displays. Every change is written at once. */
export class RunSession {
  readonly figures = new RunFigures(this);
  run: Run;
  /** The run's time at the last tick or change. */
  atMs: number;
  /** The anchor of the last write. */
  anchor: RunAnchor;

  private readonly startMonotonicMs: number;

  /** Without an `anchor`, the run's last activity is now. */
  constructor(
    { run, anchor }: StoredRun,
    atMs: number,
    private readonly services: Pick<Services, 'clock' | 'createId'>,
    private readonly savedRunStore: SavedRunStore,
  ) {
    this.run = run;
    this.atMs = atMs;
    const reading = services.clock.getReading();
    this.anchor = anchor ?? { ...reading, atMs };
    this.startMonotonicMs = reading.monotonicMs - atMs;
    makeObservable(this, {
      run: observableRef,
      atMs: observable,
      plan: computed,
      progress: computed,
      state: computed,
      undoableEvent: computed,
      timeUpAtMs: computed,
      acknowledgedOverrunSec: computed,
      shouldOfferRecovery: computed,
      updateTime: action,
      updateRun: action,
      executeCommand: action,
      decideRecovery: action,
    });
    savedRunStore.saveRun({ run, anchor: this.anchor });
  }

  get plan(): RunPlan {
    return this.run.plan;
  }

  get progress(): RunProgress {
    return getRunProgress(this.plan, this.run.events, this.atMs);
  }

  get state(): RunProgress['state'] {
    return this.progress.state;
  }

  get undoableEvent(): RunEvent | null {
    return getUndoableEvent(this.progress, this.atMs);
  }

  /** The `atMs` of time up if the run keeps running; `null` once it has passed. */
  get timeUpAtMs(): number | null {
    const { remainingMs } = this.progress;
    return remainingMs > 0 ? this.atMs + remainingMs : null;
  }

  get acknowledgedOverrunSec(): number {
    return getAcknowledgedOverrunSec(this.run);
  }

  /** The finish time after target changes. It is a whole minute, but `targetSec` was rounded. */
  get finishWallMs(): number | null {
    const endWallMs = Date.parse(this.run.startedAt) + this.figures.targetSec * 1000;
    return this.plan.hasFinishTime ? Math.round(endWallMs / 60_000) * 60_000 : null;
  }

  get shouldOfferRecovery(): boolean {
    return shouldOfferRecovery(this.progress, this.acknowledgedOverrunSec);
  }

  /** Reads the clock; `atMs` is stale between ticks, while paused and in the background. */
  readAtMs(): number {
    return Math.floor(this.services.clock.getReading().monotonicMs - this.startMonotonicMs);
  }

  /** Returns the delay to the next change of a figure or to the expiry of Undo. */
  getTickDelayMs(): number | null {
    const { state, plan, progress } = this;
    // An `end` from the watch can arrive after its Undo has expired. One more tick closes the run.
    if (state === 'ended' && !this.undoableEvent) return 1000;
    const changeAtMs = state === 'running' ? this.atMs + getTickDelayMs(plan, progress) : Infinity;
    const undoExpiryAtMs = (this.undoableEvent?.atMs ?? Infinity) + UNDO_TIMEOUT_MS;
    const tickAtMs = Math.min(changeAtMs, undoExpiryAtMs);
    return tickAtMs === Infinity ? null : Math.max(0, tickAtMs - this.readAtMs());
  }

  updateTime(): void {
    this.atMs = this.readAtMs();
    const anchorAgeMs = this.atMs - this.anchor.atMs;
    // The anchor's wall time bridges a reboot, so it must follow a change of the wall clock.
    const wallChangeMs = this.services.clock.getReading().wallMs - this.anchor.wallMs - anchorAgeMs;
    if (anchorAgeMs >= ANCHOR_SAVE_INTERVAL_MS || Math.abs(wallChangeMs) > MAX_WALL_DRIFT_MS) {
      this.updateRun({});
    }
  }

  /** Applies `changes` and saves the run with a new anchor. */
  updateRun(changes: Partial<Run>): void {
    const previousState = this.state;
    this.run = { ...this.run, ...changes };
    this.atMs = this.readAtMs();
    this.anchor = { ...this.services.clock.getReading(), atMs: this.atMs };
    const storedRun = { run: this.run, anchor: this.anchor };
    if ([previousState, this.state].includes('ended')) this.savedRunStore.saveRun(storedRun);
    else this.savedRunStore.saveProgress(storedRun);
  }

  executeCommand(command: RunCommand): void {
    const { plan, events } = this.run;
    const event = createRunEvent(plan, events, command, {
      id: this.services.createId(),
      atMs: this.readAtMs(),
    });
    if (event) this.updateRun({ events: [...events, event] });
  }

  /** Records the decision on the `recoveryPlan` that the user saw, and applies accepted cuts. */
  decideRecovery(recoveryPlan: RecoveryPlan, accepted: boolean): void {
    const { cuts } = recoveryPlan;
    const decision = {
      createdAtMs: this.readAtMs(),
      cuts,
      accepted,
      remainingOverrunSec: accepted
        ? recoveryPlan.remainingOverrunSec
        : this.figures.projectedOverrunSec,
    };
    this.updateRun({ recoveryPlans: [...this.run.recoveryPlans, decision] });
    if (accepted) this.executeCommand({ action: 'applyCuts', cuts });
  }
}
