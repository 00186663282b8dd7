import type { DeviceLocale } from '../services/LocaleService';

/** These regions have a decimal point, and a semicolon as their list separator. */
const SEMICOLON_REGION = /-(CH|LI)\b/;

/**
 * Excel splits a CSV file at the list separator of the system's region, which is a semicolon
 * wherever the decimal separator is a comma. A `sep=` line would make it ignore the UTF-8 BOM.
 */
export function getCsvDelimiter({ languageTags: [languageTag = 'en'] }: DeviceLocale): string {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');
  return hasDecimalComma || SEMICOLON_REGION.test(languageTag) ? ';' : ',';
}
