import { RANGE_SEPARATOR, UNIT } from './timePatterns';

const TIME_FRAGMENT = new RegExp(
  String.raw`[\d０-９](?:(?:[:：－～]|${RANGE_SEPARATOR})[\d０-９]|[\s*_+-]{0,8}(?:${UNIT}|[ap]\.?m|uhr|[ａ-ｚ])(?![a-z]))`,
  'i',
);

/** A fast filter before the full patterns. It also accepts source text, with markup. */
export function mayContainTime(text: string): boolean {
  return TIME_FRAGMENT.test(text);
}
