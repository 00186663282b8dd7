import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { KeyValueRepository } from '../database/KeyValueRepository';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/Settings';
import type { WriteQueue } from './WriteQueue';

export class SettingsStore {
  settings: Settings = DEFAULT_SETTINGS;

  constructor(
    private readonly repository: KeyValueRepository<Partial<Settings>>,
    private readonly writeQueue: WriteQueue,
  ) {
    makeObservable(this, { settings: observableRef, updateSettings: action });
  }

  async load(): Promise<void> {
    const storedSettings = await this.repository.loadValue();
    runInAction(() => {
      this.settings = { ...DEFAULT_SETTINGS, ...storedSettings };
    });
  }

  updateSettings(changes: Partial<Settings>): void {
    this.settings = { ...this.settings, ...changes };
    this.writeQueue.enqueueWrite('settings', () => this.repository.saveValue(this.settings));
  }
}
