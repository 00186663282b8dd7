import { decodeUtf8 } from '../text/decodeUtf8';
import { findNestedObjects } from './findNestedObjects';
import { InvalidFileError } from './InvalidFileError';
import type { ReportProgress } from './ReportProgress';

const PREFIX_BYTES = 4096;
const PROGRESS_INTERVAL_BYTES = 64 * 1024;

function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (text === null) throw new InvalidFileError('notText');
  return text;
}

function parseJson(text: string, reviver?: (key: string, value: unknown) => unknown): unknown {
  try {
    return JSON.parse(text, reviver);
  } catch {
    throw new InvalidFileError('invalidJson');
  }
}

/** With `stream`, a character that the end of the prefix splits is no error. */
function decodePrefix(bytes: Uint8Array): string {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return decoder.decode(bytes.subarray(0, PREFIX_BYTES), { stream: true });
  } catch {
    throw new InvalidFileError('notText');
  }
}

/** Refuses a file of another type without scanning all of it. */
function checkPrefix(bytes: Uint8Array): void {
  const prefix = decodePrefix(bytes).trim();
  if (prefix.includes('\0')) throw new InvalidFileError('notText');
  if (prefix === '') throw new InvalidFileError('truncated');
  if (!prefix.startsWith('{')) throw new InvalidFileError('unknownFormat');
}

function isPlaceholder(value: unknown): value is { nestedObjectIndex: number } {
  return typeof value === 'object' && value !== null && 'nestedObjectIndex' in value;
}

/**
 * Parses a JSON object from UTF-8. Decoding and parsing a large file in one call would block the UI
 * for seconds. So each nested object is parsed alone, and then the root with placeholders for them.
 */
export async function parseJsonObject(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<object> {
  checkPrefix(bytes);
  const nestedObjects: unknown[] = [];
  const rootParts: string[] = [];
  let parsedByteCount = 0;
  let reportedByteCount = 0;
  for (const { startIndex, endIndex } of findNestedObjects(bytes)) {
    rootParts.push(decodeText(bytes.subarray(parsedByteCount, startIndex)));
    rootParts.push(`{"nestedObjectIndex":${nestedObjects.length}}`);
    nestedObjects.push(parseJson(decodeText(bytes.subarray(startIndex, endIndex))));
    parsedByteCount = endIndex;
    if (parsedByteCount - reportedByteCount >= PROGRESS_INTERVAL_BYTES) {
      reportedByteCount = parsedByteCount;
      await reportProgress(parsedByteCount / bytes.length);
    }
  }
  rootParts.push(decodeText(bytes.subarray(parsedByteCount)));
  return parseJson(rootParts.join(''), (_key, value) =>
    isPlaceholder(value) ? nestedObjects[value.nestedObjectIndex] : value,
  ) as object;
}
