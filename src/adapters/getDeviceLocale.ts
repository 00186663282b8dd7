import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services/LocaleService';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    is24HourClock: getCalendars()[0].uses24hourClock === true,
  };
}
