import { makeObservable, observableRef, runInAction } from 'mobx';
import type { KeyValueRepository } from '../database/KeyValueRepository';
import type { SettingsStore } from './SettingsStore';
import type { WriteQueue } from './WriteQueue';

const ZERO_COUNTS = {
  runs_started: 0,
  rehearsals_started: 0,
  talks_created: 0,
  recovery_plans_accepted: 0,
};

type Counts = typeof ZERO_COUNTS;

/** The content-free beta counters. They change only while the user has enabled them. */
export class CounterStore {
  counts: Counts = ZERO_COUNTS;

  constructor(
    private readonly repository: KeyValueRepository<Partial<Counts>>,
    private readonly writeQueue: WriteQueue,
    private readonly settingsStore: SettingsStore,
  ) {
    makeObservable(this, { counts: observableRef });
  }

  async load(): Promise<void> {
    const storedCounts = await this.repository.loadValue();
    runInAction(() => {
      this.counts = { ...ZERO_COUNTS, ...storedCounts };
    });
  }

  incrementCounter(key: keyof Counts): void {
    if (!this.settingsStore.settings.countersEnabled) return;
    runInAction(() => {
      this.counts = { ...this.counts, [key]: this.counts[key] + 1 };
    });
    this.writeQueue.enqueueWrite('counters', () => this.repository.saveValue(this.counts));
  }
}
