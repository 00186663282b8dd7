import type { ExportFile, FileService, PickedFile } from '../../src/services/FileService';

/** For a PDF, `text` is the HTML that would be printed. */
type CachedFile = { fileName: string; mimeType: string; text: string };

export class FakeFileService implements FileService {
  cachedFiles: CachedFile[] = [];
  readonly sharedFiles: CachedFile[] = [];
  readonly sharedTexts: string[] = [];
  /** The picker's next result; `null` cancels it. */
  fileToPick: PickedFile | null = null;

  setFileToPick(content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.fileToPick = { sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.fileToPick);
  }

  createExportFile(fileName: string, mimeType: string): ExportFile {
    const file = { fileName, mimeType, text: '' };
    this.cachedFiles.push(file);
    return {
      appendText: (text) => {
        file.text += text;
      },
      openShareSheet: () => this.shareFile(file),
    };
  }

  sharePdf(fileName: string, html: string): Promise<void> {
    const file = this.createExportFile(fileName, 'application/pdf');
    file.appendText(html);
    return file.openShareSheet();
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  deleteCachedFiles(): void {
    this.cachedFiles = [];
  }

  private shareFile(file: CachedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}
