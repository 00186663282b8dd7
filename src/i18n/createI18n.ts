// Hermes has no Intl.PluralRules, without which i18next silently picks the wrong plural form.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/settings/Settings';
import { de } from './de/catalogue';
import { en } from './en/catalogue';
import { es } from './es/catalogue';
import { fr } from './fr/catalogue';
import { ja } from './ja/catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, initialisation completes before `init` returns.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      de: { translation: de },
      es: { translation: es },
      fr: { translation: fr },
      ja: { translation: ja },
    },
  });
  return i18n;
}
