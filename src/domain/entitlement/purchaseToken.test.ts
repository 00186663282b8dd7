import { normalizePurchaseToken } from './purchaseToken';

test.each([
  ['canonical form', '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ-2341'],
  ['lower case', '01ab-cdef-ghjk-mnpq-rstv-wxyz-2341'],
  ['no separators', '01ABCDEFGHJKMNPQRSTVWXYZ2341'],
  ['spaces and line breaks', ' 01 ABC DEF\u00a0GHJK\nMNPQ\tRSTV WXYZ 2341\r\n'],
  ['typographic dashes and quotes', '“01AB–CDEF—GHJK‑MNPQ-RSTV-WXYZ-2341”'],
  ['full-width characters', '０１ＡＢーｃｄｅｆ　GHJK-MNPQ-RSTV-WXYZ-2341'],
  ['letters that resemble digits', 'OlAB-CDEF-GHJK-MNPQ-RSTV-WXYZ-234I'],
])('normalises a restore code with %s', (_name, restoreCode) => {
  expect(normalizePurchaseToken(restoreCode)).toBe('01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ-2341');
});
