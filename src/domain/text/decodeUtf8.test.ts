import { decodeUtf8 } from './decodeUtf8';

test('decodes multi-byte characters', () => {
  expect(decodeUtf8(Uint8Array.of(0xc3, 0x9c, 0xe8, 0x8c, 0xb6))).toBe('Ü茶');
});

test('drops a byte order mark', () => {
  expect(decodeUtf8(Uint8Array.of(0xef, 0xbb, 0xbf, 0x41))).toBe('A');
});

test('returns null for invalid UTF-8', () => {
  expect(decodeUtf8(Uint8Array.of(0xdc, 0x62))).toBeNull();
});
