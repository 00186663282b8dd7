const BYTES_PER_MEGABYTE = 1024 * 1024;

/** docs/formats.md describes both files. */
export const FILE_FORMATS = {
  backup: { schemaVersion: 1, maxBytes: 100 * BYTES_PER_MEGABYTE },
  talk: { schemaVersion: 1, maxBytes: BYTES_PER_MEGABYTE },
};

export type FileKind = keyof typeof FILE_FORMATS;

export function getMaxMegabytes(kind: FileKind): number {
  return FILE_FORMATS[kind].maxBytes / BYTES_PER_MEGABYTE;
}
