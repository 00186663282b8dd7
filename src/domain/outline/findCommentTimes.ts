import { foldFullWidth } from '../text/foldFullWidth';
import { extractTime } from './extractTime';
import { findBracketedTime } from './findBracketedTime';
import { getLineText } from './getLineText';
import { groupByKey } from './groupByKey';
import { mayContainTime } from './mayContainTime';
import { parseTimeNotation, type TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';
import { TIME, TIME_PREFIX } from './timePatterns';

/** Matches `30 seconds. Say hello`, but not `30 seconds later`. */
const LEADING_TIME = new RegExp(
  String.raw`^[^a-z\d]{0,4}${TIME_PREFIX}(${TIME})(?! [a-z]| ?[–-] ?\d)`,
  'i',
);

type CommentTime = { time: TimeNotation; slideIndex: number; headingAboveIndex: number };

/**
 * Returns the times in HTML comments, which hold the speaker notes of a slide deck, by the line
 * index of their heading. A slide's only time belongs to the slide's first heading, even if that
 * follows the comment. Any other time belongs to the heading above it.
 */
export function findCommentTimes(lines: readonly OutlineLine[]): Map<number, TimeNotation> {
  const commentTimes: CommentTime[] = [];
  const firstHeadingIndexBySlide = new Map<number, number>();
  let headingAboveIndex = -1;
  lines.forEach((line, lineIndex) => {
    const { kind, slideIndex } = line;
    if (kind === 'heading') {
      headingAboveIndex = lineIndex;
      if (!firstHeadingIndexBySlide.has(slideIndex)) {
        firstHeadingIndexBySlide.set(slideIndex, lineIndex);
      }
    } else if (kind === 'comment') {
      const time = parseCommentLine(line, lines[lineIndex - 1]);
      if (time) commentTimes.push({ time, slideIndex, headingAboveIndex });
    }
  });

  const isDeck = firstHeadingIndexBySlide.size > 1;
  const timeByHeadingIndex = new Map<number, TimeNotation>();
  for (const [slideIndex, slideTimes] of groupByKey(commentTimes, (entry) => entry.slideIndex)) {
    const slideHeadingIndex =
      isDeck && slideTimes.length === 1 ? firstHeadingIndexBySlide.get(slideIndex) : undefined;
    for (const entry of slideTimes) {
      const headingIndex = slideHeadingIndex ?? entry.headingAboveIndex;
      if (!timeByHeadingIndex.has(headingIndex)) timeByHeadingIndex.set(headingIndex, entry.time);
    }
  }
  return timeByHeadingIndex;
}

/** The first line of a comment can have text beside its time. A later line needs a label or no text. */
function parseCommentLine(line: OutlineLine, previousLine?: OutlineLine): TimeNotation | null {
  if (!mayContainTime(line.markdown)) return null;
  if (line.label) return line.label.kind === 'total' ? null : line.label.time;

  const text = foldFullWidth(getLineText(line.markdown.replace('-->', '')));
  const isFirstLine =
    line.markdown.includes('<!--') || /<!--\s*(?:[a-z ]+:)?$/i.test(previousLine?.markdown ?? '');
  if (!isFirstLine) {
    const { name, time } = extractTime(text);
    return name === '' ? time : null;
  }
  const timeText = LEADING_TIME.exec(text)?.[1];
  return timeText ? parseTimeNotation(timeText) : (findBracketedTime(text)?.time ?? null);
}
