import { getCsvDelimiter } from './getCsvDelimiter';

test.each([
  ['en-US', ','],
  ['ja-JP', ','],
  ['es-MX', ','],
  ['es-ES', ';'],
  ['de-DE', ';'],
  ['de-CH', ';'],
  ['fr-FR', ';'],
  ['fr-CA', ';'],
])('is, for %s, "%s"', (languageTag, expectedDelimiter) => {
  const deviceLocale = { languageTags: [languageTag], is24HourClock: true };

  expect(getCsvDelimiter(deviceLocale)).toBe(expectedDelimiter);
});
