import { hash, randomInt } from 'node:crypto';
import {
  normalizePurchaseToken,
  TOKEN_ALPHABET,
  TOKEN_CHARACTER_COUNT,
} from '../../src/domain/entitlement/purchaseToken';

export function createPurchaseToken(): string {
  const characters = Array.from({ length: TOKEN_CHARACTER_COUNT }, () =>
    TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length)),
  );
  return normalizePurchaseToken(characters.join(''));
}

/** A token has 140 random bits, so it needs neither a salt nor a slow hash. */
export function hashPurchaseToken(purchaseToken: string): Buffer {
  return hash('sha256', purchaseToken, 'buffer');
}
