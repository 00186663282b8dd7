import { replaceLoneSurrogates } from '../text/replaceLoneSurrogates';
import type { FieldResult } from './FieldResult';

/** Parses `text` as a title or name: one trimmed line of 1 to `maxLength` characters. */
export function validateName(text: string, maxLength: number): FieldResult<string> {
  const name = replaceLoneSurrogates(text)
    .trim()
    .replace(/[\t\r\n]+/g, ' ');
  if (name === '') return { ok: false, error: { code: 'required' } };
  if (name.length > maxLength) return { ok: false, error: { code: 'tooLong', maxLength } };
  return { ok: true, value: name };
}
