// Regular expression sources without capturing groups, for use with the `i` flag.

/** Three decimals are excluded, because `1,500` could also hold a thousands separator. */
export const NUMBER = String.raw`(?:\d{1,6}(?:[.,]\d{1,2})?|\.\d{1,2})`;

export const HOUR_UNIT = String.raw`(?:hours?|stunden?|horas?|heures?|(?:hrs?|std|h)\.?|時間)`;
export const MINUTE_UNIT = String.raw`(?:minute[sn]?|minutos?|(?:mins?|mn|m)\.?|分間?|['’′])`;
export const SECOND_UNIT = String.raw`(?:seconde?s?|sekunden?|segundos?|(?:se[cg]s?|sek|s)\.?|秒間?|["”″]|'')`;

/** Stands between a number and its unit: `5min`, `5 min`, `5-minute`, `5+ min`. */
export const UNIT_SEPARATOR = String.raw`\+?[ -]?`;

/** Stands between two components: `1m30s`, `1 min, 30 s`, `1 minute and 30 seconds`. */
export const COMPONENT_SEPARATOR = '(?:,? (?:(?:and|und|y|et) )?)?';
