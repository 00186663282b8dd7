import { foldFullWidth } from '../text/foldFullWidth';
import type { FieldResult } from './FieldResult';

/** Parses `text` as a whole number from `min` to `max`. Full-width digits are accepted. */
export function validateInteger(text: string, min: number, max: number): FieldResult<number> {
  const digits = foldFullWidth(text).trim();
  const value = Number(digits);
  if (/^\d+$/.test(digits) && value >= min && value <= max) return { ok: true, value };
  return { ok: false, error: { code: 'integerRange', min, max } };
}
