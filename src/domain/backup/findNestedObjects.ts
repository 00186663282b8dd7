import { InvalidFileError } from './InvalidFileError';

// No byte of a multi-byte UTF-8 character has one of these values.
const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

/** `endIndex` is exclusive. */
type ByteRange = { startIndex: number; endIndex: number };

/** Returns the index of the next brace outside a string, or -1. `fromIndex` is outside a string. */
function findBraceIndex(bytes: Uint8Array, fromIndex: number): number {
  const { length } = bytes;
  let isInString = false;
  for (let index = fromIndex; index < length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) index += 1;
    else if (!isInString && (byte === OPENING_BRACE || byte === CLOSING_BRACE)) return index;
  }
  return -1;
}

/** Yields the outermost objects within the JSON object in `bytes`. Throws if that is not closed. */
export function* findNestedObjects(bytes: Uint8Array): Generator<ByteRange> {
  let depth = 0;
  let startIndex = 0;
  for (let index = findBraceIndex(bytes, 0); index >= 0; index = findBraceIndex(bytes, index + 1)) {
    if (bytes[index] === OPENING_BRACE) {
      if (depth === 1) startIndex = index;
      depth += 1;
    } else {
      depth -= 1;
      if (depth === 1) yield { startIndex, endIndex: index + 1 };
    }
  }
  if (depth > 0) throw new InvalidFileError('truncated');
}
