import { LANGUAGES, type Language } from '../domain/settings/Settings';
import type { DeviceLocale } from '../services/LocaleService';

/** Returns the first preferred language that the app has, or English. */
export function getDeviceLanguage({ languageTags }: DeviceLocale): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}
