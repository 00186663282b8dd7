const DELIMITER = /^---[ \t]*$/;
const KEY_LINE = /^[a-z_][\w-]* *:(?:\s|$)/i;
const LOWER_CASE_KEY_LINE = /^[a-z][\w-]*:/;
const CONTINUATION_LINE = /^(?:\s|- )/;
const COMMENT_OR_EMPTY_LINE = /^(?:#|$)/;

/** Empties each `key: value` block between `---` lines. A slide deck can have one per slide. */
export function removeFrontMatter(lines: readonly string[]): string[] {
  const remainingLines = lines.slice();
  let openingIndex: number | null = null;
  lines.forEach((line, index) => {
    if (line[0] !== '-' || !DELIMITER.test(line)) return;
    if (
      openingIndex !== null &&
      isFrontMatter(lines.slice(openingIndex + 1, index), openingIndex === 0)
    ) {
      remainingLines.fill('', openingIndex + 1, index);
    }
    openingIndex = index;
  });
  return remainingLines;
}

function isFrontMatter(blockLines: string[], isAtDocumentStart: boolean): boolean {
  // A YAML comment is also a valid heading, so comments are accepted only in an evident header.
  const canHaveComments =
    isAtDocumentStart && blockLines.some((line) => LOWER_CASE_KEY_LINE.test(line));
  const dataLines = canHaveComments
    ? blockLines.filter((line) => !COMMENT_OR_EMPTY_LINE.test(line))
    : blockLines;
  return (
    KEY_LINE.test(dataLines[0] ?? '') &&
    dataLines.every((line) => KEY_LINE.test(line) || CONTINUATION_LINE.test(line))
  );
}
