import { createI18n } from './createI18n';
import { de } from './de/catalogue';
import { en } from './en/catalogue';
import { es } from './es/catalogue';
import { fr } from './fr/catalogue';
import { ja } from './ja/catalogue';

/** Returns entries such as `home.quota {{limit}}`. A singular form may leave its count out. */
function listPlaceholders(messages, path = []) {
  return Object.entries(messages).flatMap(([key, message]) => {
    if (typeof message !== 'string') return listPlaceholders(message, [...path, key]);
    const placeholders = key.endsWith('_one') ? [] : (message.match(/{{.+?}}/g) ?? []);
    return placeholders.map((placeholder) => `${[...path, key].join('.')} ${placeholder}`);
  });
}

test.each(Object.entries({ de, es, fr, ja }))('%s has the English placeholders', (_, catalogue) => {
  expect(new Set(listPlaceholders(catalogue))).toEqual(new Set(listPlaceholders(en)));
});

test.each([
  ['en', 1, '1 section'],
  ['de', 2, '2 Abschnitte'],
  ['es', 0, '0 secciones'],
  ['fr', 0, '0 section'],
  ['ja', 1, '1セクション'],
])('selects the plural form of %s for %d', (language, count, expectedText) => {
  expect(createI18n(language).t('common.sectionCount', { count })).toBe(expectedText);
});
