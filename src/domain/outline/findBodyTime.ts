import { isBracketed } from './findBracketedTime';
import type { TimeNotation } from './parseTimeNotation';
import type { OutlineLine } from './readOutlineLines';

/** Finds a first line such as `[2 min]`, or else any line such as `Timing: 2 min`. */
export function findBodyTime(bodyLines: readonly OutlineLine[]): TimeNotation | null {
  const visibleLines = bodyLines.filter((line) => line.kind !== 'comment');
  return parseTimeOnlyLine(visibleLines[0]) ?? findLabelledTime(visibleLines);
}

function parseTimeOnlyLine(line: OutlineLine | undefined): TimeNotation | null {
  if (!line?.timedText) return null;
  const { text, name, time } = line.timedText;
  return name === '' || isBracketed(text) ? time : null;
}

function findLabelledTime(lines: readonly OutlineLine[]): TimeNotation | null {
  return lines.find(({ label }) => label && label.kind !== 'total')?.label?.time ?? null;
}
