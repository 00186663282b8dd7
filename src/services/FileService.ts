export type PickedFile = {
  /** Known before the content is read. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};

/** A UTF-8 file in the app's export cache. */
export interface ExportFile {
  appendText(text: string): void;
  openShareSheet(): Promise<void>;
}

export interface FileService {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file, replacing one of the same `fileName`, which must be sanitised. */
  createExportFile(fileName: string, mimeType: 'application/json' | 'text/csv'): ExportFile;
  /** Prints `html` to a PDF in the export cache and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes exported files and the cached copies of picked files. */
  deleteCachedFiles(): void;
}
