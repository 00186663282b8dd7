import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import type { Language } from '../domain/settings/Settings';

dayjs.extend(localizedFormat);

export function formatDate(instant: string | number, language: Language): string {
  return dayjs(instant).locale(language).format('ll');
}

export function formatTimeOfDay(
  instant: string | number,
  language: Language,
  is24HourClock: boolean,
): string {
  const twelveHourFormat = language === 'ja' ? 'Ah:mm' : 'h:mm A';
  return dayjs(instant)
    .locale(language)
    .format(is24HourClock ? 'HH:mm' : twelveHourFormat);
}
