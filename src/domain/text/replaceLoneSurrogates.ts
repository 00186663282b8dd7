const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** UTF-8 cannot encode half a surrogate pair, so the database would return other, longer text. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}
