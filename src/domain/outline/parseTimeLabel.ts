import { foldFullWidth } from '../text/foldFullWidth';
import { getLineText } from './getLineText';
import { parseTimeNotation, type TimeNotation } from './parseTimeNotation';
import { TIME, TIME_PREFIX } from './timePatterns';

export type TimeLabel = {
  /** A `time` label can also give a time of day; the other kinds always give a length. */
  kind: 'total' | 'duration' | 'time';
  time: TimeNotation;
  /** False for a later field of the line, as in `Speaker: Ana | Time: 2 min`. */
  isAtLineStart: boolean;
  /** True for a word such as `Runtime`, which can also name a section. */
  canBeName: boolean;
};

const TOTAL_WORDS = 'totale?|overall|insgesamt|gesamt|合計|全体|総';
const DURATION_WORDS = 'duration|length|runtime|target|dauer|länge|duraci[oó]n|dur[ée]e|所要|尺';
const TIME_WORDS = 'timing|time(?:stamp|code|box)?|zeit|tiempo|temps|時間|目安';

/** A label with any other word, such as `Response time:` or `Question time:`, is content. */
const QUALIFIERS = [
  'estimated?|est|approx|expected|planned|suggested|allotted|allocat(?:ed|ion)|budget|limit|max',
  'speaking|running|run|talk|presentation|session|workshop|video',
  'geschätzte|geplante|rede|sprech|vortrags|ziel',
  'estimad[ao]|sugerid[ao]|aproximad[ao]|objetivo|estimée?|prévue?|cible|de parole',
  '想定|発表|持ち|目標|配分',
].join('|');

const KEYWORDS = `${TOTAL_WORDS}|${DURATION_WORDS}|${TIME_WORDS}`;
const KEYWORD = new RegExp(KEYWORDS);
const TOTAL_WORD = new RegExp(TOTAL_WORDS, 'i');
const DURATION_WORD = new RegExp(DURATION_WORDS, 'i');
const POSSIBLE_NAME = /^(?:overall|length|runtime|target|länge|全体) ?$/i;

const LINE_OR_FIELD_START = String.raw`(?:^|[|·•])[^a-z\d\u3040-\u9FFF|·•]{0,6}`;
/** Skips the first measure in `Length: ~400 words / 2 min`. */
const WORD_COUNT = String.raw`(?:~?\d{1,5} (?:words|slides) ?[/,(] ?)`;
const LABELLED_TIME = new RegExp(
  `${LINE_OR_FIELD_START}((?:(?:${KEYWORDS}|${QUALIFIERS})\\.? ?){1,4})(?:[:=|] ?[([]?|([-–—([]) ?)?${WORD_COUNT}?${TIME_PREFIX}(${TIME})`,
  'i',
);

/** Reads a source line such as `**Timing:** 2 min` or `Total: 10 minutes`. */
export function parseTimeLabel(markdown: string): TimeLabel | null {
  if (!hasKeyword(markdown)) return null;
  const match = LABELLED_TIME.exec(foldFullWidth(getLineText(markdown)));
  if (!match) return null;

  const [, label = '', nameSeparator, timeText = ''] = match;
  const time = parseTimeNotation(timeText);
  if (!time || !hasKeyword(label)) return null;
  const kind = getLabelKind(label);
  const canBeName = POSSIBLE_NAME.test(label);
  // `Timing (2 min)` and `Overall - 2 min` name a section, unlike `Total (10 min)`.
  if (nameSeparator !== undefined && (kind !== 'total' || canBeName)) return null;
  return { kind, time, isAtLineStart: match.index === 0, canBeName };
}

function getLabelKind(label: string): TimeLabel['kind'] {
  if (TOTAL_WORD.test(label)) return 'total';
  return DURATION_WORD.test(label) ? 'duration' : 'time';
}

/** Lower-casing once is faster than a case-insensitive search for this many alternatives. */
function hasKeyword(text: string): boolean {
  return KEYWORD.test(text.toLowerCase());
}
