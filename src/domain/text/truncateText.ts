const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Limits `text` to `maxLength` UTF-16 code units, including the ellipsis that marks a cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '');
  return `${prefix.trimEnd()}…`;
}
