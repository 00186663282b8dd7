import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { applyTierToTalk } from '../../domain/entitlement/tierRules';
import { getResumedAtMs } from '../../domain/run/getResumedAtMs';
import { resolveRunPlan } from '../../domain/run/resolveRunPlan';
import type { Run } from '../../domain/run/Run';
import type { RunAnchor } from '../../domain/run/RunAnchor';
import type { RunSetup } from '../../domain/run/RunSetup';
import type { Services } from '../../services/Services';
import type { CounterStore } from '../CounterStore';
import type { EntitlementStore } from '../EntitlementStore';
import type { SavedRunStore } from '../SavedRunStore';
import { ReadyRun } from './ReadyRun';
import { RunSession } from './RunSession';

export type CurrentRun = ReadyRun | RunSession;

/** Holds the phone's one current run, from ready until Undo expires after its end. */
export class RunStore {
  currentRun: CurrentRun | null = null;
  isInForeground: boolean;

  private readonly removeLifecycleListener: () => void;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'createId' | 'lifecycle'>,
    private readonly savedRunStore: SavedRunStore,
    private readonly entitlementStore: EntitlementStore,
    private readonly counterStore: CounterStore,
  ) {
    this.isInForeground = services.lifecycle.isInForeground();
    makeObservable<this, 'handleLifecycleChange'>(this, {
      currentRun: observableRef,
      isInForeground: observable,
      readyRun: computed,
      session: computed,
      unfinishedSession: computed,
      prepareRun: action,
      startRun: action,
      openSession: action,
      closeRun: action,
      clearRun: action,
      discardRun: action,
      updateTime: action,
      handleLifecycleChange: action,
    });
    this.removeLifecycleListener = services.lifecycle.addListener((isInForeground) =>
      this.handleLifecycleChange(isInForeground),
    );
  }

  get readyRun(): ReadyRun | null {
    return this.currentRun instanceof ReadyRun ? this.currentRun : null;
  }

  get session(): RunSession | null {
    return this.currentRun instanceof RunSession ? this.currentRun : null;
  }

  get unfinishedSession(): RunSession | null {
    return this.session?.state === 'ended' ? null : this.session;
  }

  /** Reopens the newest unfinished run that was active recently, and abandons any other. */
  async load(): Promise<void> {
    for (const { run, anchor } of await this.savedRunStore.loadUnfinishedRuns()) {
      const atMs = anchor && getResumedAtMs(anchor, this.services.clock.getReading());
      // A launch in the background, as for a watch message, is no activity of the user.
      const retainedAnchor = this.isInForeground ? null : anchor;
      if (atMs === null || this.currentRun) this.abandonRun(run, anchor);
      else this.openSession(run, atMs, retainedAnchor);
    }
  }

  /** Ends an unfinished run first. */
  prepareRun(setup: RunSetup): void {
    this.unfinishedSession?.executeCommand({ action: 'end' });
    const talk = applyTierToTalk(this.entitlementStore.tier, setup.talk);
    this.currentRun = new ReadyRun({ ...setup, talk }, this.services.clock);
  }

  /** Starts the ready run as if Start had been tapped `atMs` ago. */
  startRun(atMs = 0): void {
    const { readyRun } = this;
    readyRun?.updateTime();
    if (!readyRun?.canStart) return;
    const { talkId, mode, isPartial, preflight } = readyRun.setup;
    const startWallMs = readyRun.wallMs - atMs;
    const run: Run = {
      id: this.services.createId(),
      talkId,
      mode,
      source: 'phone',
      isPartial,
      startedAt: new Date(startWallMs).toISOString(),
      plan: resolveRunPlan(readyRun.setup, startWallMs),
      events: [],
      recoveryPlans: [],
      preflight,
      abandonedAtMs: null,
    };
    this.openSession(run, atMs);
    this.counterStore.incrementCounter(mode === 'live' ? 'runs_started' : 'rehearsals_started');
  }

  /** Saves `run`, whose time is now `atMs`, and makes it the current run. */
  openSession(run: Run, atMs: number, anchor: RunAnchor | null = null): void {
    this.currentRun = new RunSession({ run, anchor }, atMs, this.services, this.savedRunStore);
  }

  /** Releases a ready or ended run. An ended run can no longer be undone. */
  closeRun(): void {
    if (!this.unfinishedSession) this.currentRun = null;
  }

  /** Releases the current run in any state, and writes nothing. */
  clearRun(): void {
    this.currentRun = null;
  }

  /** Makes a finished `run` a result of `talkId`. */
  assignRunToTalk(run: Run, talkId: string): void {
    if (this.session?.run.id === run.id) this.session.updateRun({ talkId });
    else this.savedRunStore.saveRun({ run: { ...run, talkId }, anchor: null });
  }

  discardRun(runId: string): void {
    if (this.session?.run.id === runId) this.currentRun = null;
    this.savedRunStore.deleteRun(runId);
  }

  updateTime(): void {
    this.currentRun?.updateTime();
    if (this.session?.state === 'ended' && !this.session.undoableEvent) this.closeRun();
  }

  dispose(): void {
    this.removeLifecycleListener();
  }

  private handleLifecycleChange(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    const session = this.unfinishedSession;
    const reading = this.services.clock.getReading();
    if (!isInForeground) {
      session?.updateRun({});
    } else if (session && getResumedAtMs(session.anchor, reading) === null) {
      this.abandonRun(session.run, session.anchor);
      this.currentRun = null;
    } else {
      this.updateTime();
    }
  }

  private abandonRun(run: Run, anchor: RunAnchor | null): void {
    this.savedRunStore.saveRun({ run: { ...run, abandonedAtMs: anchor?.atMs ?? 0 }, anchor });
  }
}
