const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces full-width forms with ASCII. Unlike NFKC, it keeps every character at its index. */
export function foldFullWidth(text: string): string {
  // A replace with a callback is slow even without a match.
  if (text.search(FULL_WIDTH_ASCII) === -1) return text;
  return text.replace(FULL_WIDTH_ASCII, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
