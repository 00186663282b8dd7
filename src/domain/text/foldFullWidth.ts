const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces full-width forms with ASCII. Unlike NFKC, it keeps every character at its index. */
export function foldFullWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
