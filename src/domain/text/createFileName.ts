import { countUtf8Bytes } from './countUtf8Bytes';

const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_BASE_NAME = 'Speaker Timer';

// Reserved by a file system or in a file URI; control, direction-override and unpaired surrogates.
const UNSAFE_CHARACTERS =
  /[<>:"/\\|?*#%[\]{}^`\x00-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text: string, maxBytes: number): string {
  const codePoints = [...text].slice(0, maxBytes);
  while (countUtf8Bytes(codePoints.join('')) > maxBytes) codePoints.pop();
  return codePoints.join('');
}

/** Returns a name that is valid on iOS, Android, macOS and Windows. `extension` has no dot. */
export function createFileName(title: string, extension: string): string {
  const suffix = `.${extension}`;
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .trimEnd()
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const maxBaseNameBytes = MAX_FILE_NAME_BYTES - countUtf8Bytes(suffix);
  const baseName = truncateToBytes(safeTitle, maxBaseNameBytes).replace(/[. ]+$/, '');
  return (baseName || FALLBACK_BASE_NAME) + suffix;
}
