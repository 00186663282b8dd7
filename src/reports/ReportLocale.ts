import type { TFunction } from 'i18next';
import type { Language } from '../domain/settings/Settings';

/** The part of `LocaleStore` that reports use. */
export interface ReportLocale {
  language: Language;
  i18n: { t: TFunction };
  formatDate(instant: string): string;
  formatDateTime(instant: string): string;
}
