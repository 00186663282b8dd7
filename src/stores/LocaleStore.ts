import type { i18n as I18n } from 'i18next';
import { action, computed, makeObservable, observableStruct, reaction } from 'mobx';
import type { Language } from '../domain/settings/Settings';
import { createI18n } from '../i18n/createI18n';
import { formatDate, formatTimeOfDay } from '../i18n/dateFormats';
import { getDeviceLanguage } from '../i18n/getDeviceLanguage';
import type { DeviceLocale } from '../services/LocaleService';
import type { Services } from '../services/Services';
import type { SettingsStore } from './SettingsStore';

/** Keeps translations and date formats in line with the language setting and the device. */
export class LocaleStore {
  deviceLocale: DeviceLocale;
  readonly i18n: I18n;

  private readonly disposers: (() => void)[];

  constructor(
    services: Pick<Services, 'lifecycle' | 'locale'>,
    private readonly settingsStore: SettingsStore,
  ) {
    this.deviceLocale = services.locale.getDeviceLocale();
    makeObservable(this, { deviceLocale: observableStruct, language: computed });
    this.i18n = createI18n(this.language);
    this.disposers = [
      reaction(
        () => this.language,
        (language) => void this.i18n.changeLanguage(language),
      ),
      // Android keeps the process alive when the system language or clock format changes.
      services.lifecycle.addListener(
        action(() => {
          this.deviceLocale = services.locale.getDeviceLocale();
        }),
      ),
    ];
  }

  get language(): Language {
    return this.settingsStore.settings.language ?? getDeviceLanguage(this.deviceLocale);
  }

  /** `instant` is an ISO string or epoch milliseconds, here and below. */
  formatDate(instant: string | number): string {
    return formatDate(instant, this.language);
  }

  formatTimeOfDay(instant: string | number): string {
    return formatTimeOfDay(instant, this.language, this.deviceLocale.is24HourClock);
  }

  formatDateTime(instant: string | number): string {
    return this.i18n.t('common.dateTime', {
      date: this.formatDate(instant),
      time: this.formatTimeOfDay(instant),
    });
  }

  dispose(): void {
    this.disposers.forEach((dispose) => dispose());
  }
}
