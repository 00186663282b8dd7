import { z } from 'zod';
import { parseValue } from './fileChecks';
import { FILE_FORMATS, type FileKind } from './fileFormats';
import { InvalidFileError } from './InvalidFileError';
import { parseJsonObject } from './parseJsonObject';
import type { ReportProgress } from './ReportProgress';

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** Every future version must keep these keys, so that an older app can name the cause. */
function getFileKind(file: object): FileKind {
  if ('schemaVersion' in file && 'talk' in file) return 'talk';
  if ('schemaVersion' in file && 'talks' in file) return 'backup';
  throw new InvalidFileError('unknownFormat');
}

/** Returns the JSON value of a file that is of `expectedKind` and of a supported version. */
export async function parseVersionedFile(
  bytes: Uint8Array,
  expectedKind: FileKind,
  reportProgress: ReportProgress,
): Promise<object> {
  const file = await parseJsonObject(bytes, reportProgress);
  if (getFileKind(file) !== expectedKind) throw new InvalidFileError('otherFileKind');
  if (parseValue(versionSchema, file).schemaVersion > FILE_FORMATS[expectedKind].schemaVersion) {
    throw new InvalidFileError('newerVersion');
  }
  return file;
}
