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
])('for the region of %s, returns "%s"', (languageTag, expectedDelimiter) => {
  const deviceLocale = { languageTags: [languageTag], is24HourClock: true };

  expect(getCsvDelimiter(deviceLocale)).toBe(expectedDelimiter);
});
