import { action, computed, computedStruct, makeObservable, observable } from 'mobx';
import { createRecoveryPlan, type RecoveryPlan } from '../../domain/run/createRecoveryPlan';
import type { CoreStores } from '../CoreStores';
import { RunSession } from './RunSession';
import type { CurrentRun } from './RunStore';

type PanelName = 'options' | 'recovery';

/** The panels and notices that the run screen shows for one `run`. */
export class RunScreenStore {
  private requestedPanel: PanelName | null = null;

  constructor(
    readonly run: CurrentRun,
    private readonly stores: Pick<
      CoreStores,
      'counterStore' | 'endNotificationStore' | 'entitlementStore' | 'writeQueue'
    >,
  ) {
    makeObservable<this, 'requestedPanel'>(this, {
      requestedPanel: observable,
      openPanel: computed,
      isRecoveryOffered: computed,
      recoveryPlan: computedStruct,
      hasDetails: computed,
      hasNotices: computed,
      togglePanel: action,
      closePanel: action,
      decideRecovery: action,
    });
  }

  get session(): RunSession | null {
    return this.run instanceof RunSession ? this.run : null;
  }

  get openPanel(): PanelName | null {
    const isObsolete = this.requestedPanel === 'recovery' && !this.isRecoveryOffered;
    return isObsolete ? null : this.requestedPanel;
  }

  get isRecoveryOffered(): boolean {
    return (
      this.stores.entitlementStore.hasFeature('recovery') &&
      this.session?.shouldOfferRecovery === true
    );
  }

  /** Uses the displayed overrun, so that a tick's few milliseconds of delay add no second. */
  get recoveryPlan(): RecoveryPlan | null {
    const { plan, progress, figures } = this.run;
    const projectedOverrunMs = figures.projectedOverrunSec * 1000;
    return createRecoveryPlan(plan, { ...progress, projectedOverrunMs });
  }

  /** Covers all sections, so that the layout does not change from one section to the next. */
  get hasDetails(): boolean {
    return this.run.plan.sections.some(
      ({ speaker, slideFrom, slideTo, cue }) => (speaker ?? slideFrom ?? slideTo ?? cue) !== null,
    );
  }

  get hasNotices(): boolean {
    const { endNotificationStore, writeQueue } = this.stores;
    return (
      this.isRecoveryOffered ||
      endNotificationStore.isDeniedNoticeShown ||
      writeQueue.hasFailedWrites
    );
  }

  togglePanel(panel: PanelName): void {
    this.requestedPanel = this.openPanel === null ? panel : null;
  }

  closePanel(): void {
    this.requestedPanel = null;
  }

  decideRecovery(accepted: boolean): void {
    if (this.openPanel !== 'recovery' || !this.recoveryPlan) return;
    this.session?.decideRecovery(this.recoveryPlan, accepted);
    if (accepted) this.stores.counterStore.incrementCounter('recovery_plans_accepted');
    this.closePanel();
  }
}
