/** Crockford's Base32, which has no I, L, O or U. */
export const TOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 28 characters of 5 bits each hold 140 bits. */
export const TOKEN_CHARACTER_COUNT = 28;

/** Seven hyphen-separated groups of four characters. */
export const TOKEN_PATTERN = new RegExp(`^[${TOKEN_ALPHABET}]{4}(-[${TOKEN_ALPHABET}]{4}){6}$`);

/**
 * Converts `restoreCode`, as typed or pasted, to the canonical form of a purchase token. Letter
 * case, separators, full-width characters and the look-alikes of 0 and 1 make no difference.
 */
export function normalizePurchaseToken(restoreCode: string): string {
  return restoreCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');
}
