import { getElement } from '../getElement';
import { groupByKey } from './groupByKey';
import { type Heading, MAX_MARKDOWN_LEVEL } from './Heading';
import type { TimeNotation } from './parseTimeNotation';

const MIN_RECURRENCE_COUNT = 3;

const LEAD_IN_END = /[([（【|·–—]|[:：](?![0-5]\d)| - /;
const LEADING_STOPWATCH = /^[⏰-⏳]/;

type Child = { heading: Heading; parentLineIndex: number };

/**
 * `Speaker notes (30 s)` once under each of several headings gives those headings' times, and
 * names no section. Returns such times by the line index of their heading in `parentHeadings`.
 * `timedHeadings` are the timed subheadings or lines to examine.
 */
export function findRecurringTimes(
  parentHeadings: readonly Heading[],
  timedHeadings: readonly Heading[],
): Map<number, TimeNotation> {
  const timeByParentIndex = new Map<number, TimeNotation>();
  if (parentHeadings.length < MIN_RECURRENCE_COUNT) return timeByParentIndex;

  for (const [level, siblings] of groupByKey(timedHeadings, (heading) => heading.level)) {
    const parents = parentHeadings.filter((heading) => heading.level < level);
    // A majority with one line per parent cannot exist among this many lines.
    if (siblings.length >= 2 * parents.length) continue;
    const children = findChildren(parents, siblings);
    const recurringChildren =
      level > MAX_MARKDOWN_LEVEL
        ? selectRecurringLines(children)
        : selectRecurringSubheadings(children);
    for (const { heading, parentLineIndex } of recurringChildren) {
      if (heading.time) timeByParentIndex.set(parentLineIndex, heading.time);
    }
  }
  return timeByParentIndex;
}

/** Pairs each of `headings` with the last of `parents` above it. Both are in document order. */
function findChildren(parents: readonly Heading[], headings: readonly Heading[]): Child[] {
  const children: Child[] = [];
  let parentCount = 0;
  headings.forEach((heading) => {
    while ((parents[parentCount]?.lineIndex ?? Infinity) < heading.lineIndex) parentCount += 1;
    if (parentCount === 0) return;
    children.push({ heading, parentLineIndex: getElement(parents, parentCount - 1).lineIndex });
  });
  return children;
}

/** Subheadings recur when most have one name and no parent has two of them. */
function selectRecurringSubheadings(children: Child[]): Child[] {
  if (!haveDistinctParents(children)) return [];
  const majority = findMajority(children, ({ name, text }) => name || text);
  return majority.length >= MIN_RECURRENCE_COUNT ? children : [];
}

/** Lines recur when most have one lead-in. Other timed lines can be prose. */
function selectRecurringLines(children: readonly Child[]): Child[] {
  const majority = findMajority(children, getLeadIn);
  if (majority.length < MIN_RECURRENCE_COUNT || !haveDistinctParents(majority)) return [];
  // A parent without that lead-in can have another in its first line, such as `Opening (20 s):`.
  const parentIndexes = new Set(majority.map((child) => child.parentLineIndex));
  const firstLines = children.filter(
    ({ heading, parentLineIndex }) =>
      heading.lineIndex === parentLineIndex + 1 && !parentIndexes.has(parentLineIndex),
  );
  return majority.concat(firstLines);
}

function findMajority(children: readonly Child[], getKey: (heading: Heading) => string): Child[] {
  const groups = groupByKey(children, (child) => getKey(child.heading).toLowerCase());
  return [...groups.values()].find((group) => group.length > children.length / 2) ?? [];
}

function haveDistinctParents(children: readonly Child[]): boolean {
  return new Set(children.map((child) => child.parentLineIndex)).size === children.length;
}

/** Returns the text before the first separator or bracket. */
function getLeadIn({ name, text }: Heading): string {
  if (name === '' || LEADING_STOPWATCH.test(text)) return '';
  return getElement(text.split(LEAD_IN_END, 1), 0).trim();
}
