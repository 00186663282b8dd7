import type { FileService, PickedFile } from '../../src/services/FileService';

function downloadFile(fileName: string, mimeType: string, chunks: string[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

function createPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Downloads replace the share sheet. A PDF is downloaded as the HTML that a phone would print. */
export const browserFileService: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? createPickedFile(input.files[0]) : null);
      input.click();
    }),
  createExportFile: (fileName, mimeType) => {
    const chunks: string[] = [];
    return {
      appendText: (text) => chunks.push(text),
      openShareSheet: () => downloadFile(fileName, mimeType, chunks),
    };
  },
  sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, 'text/html', [html]),
  shareText: (text) => downloadFile('shared.txt', 'text/plain', [text]),
  deleteCachedFiles: () => {},
};
