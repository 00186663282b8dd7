import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ExportFile, FileService, PickedFile } from '../services/FileService';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-document-picker and expo-print write to the last two.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];
// iOS only. Android takes the margins from the document's @page rule.
const PAGE_MARGINS_PT = { top: 42, right: 42, bottom: 42, left: 42 };

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Some Android versions disable Markdown files under any narrower type.
    type: '*/*',
    // Android would copy a file of any size on the main thread, and can read the original instead.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
}

function createExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function createExportFile(fileName: string, mimeType: string): ExportFile {
  const file = new File(createExportDirectory(), fileName);
  file.create({ overwrite: true });
  return {
    appendText: (text) => file.write(text, { append: true }),
    openShareSheet: () => shareAsync(file.uri, { mimeType }),
  };
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const isLetterRegion = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
  const pageSize = isLetterRegion ? LETTER_SIZE_PT : A4_SIZE_PT;
  const { uri } = await printToFileAsync({ html, ...pageSize, margins: PAGE_MARGINS_PT });
  const file = new File(createExportDirectory(), fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

function deleteCachedFiles(): void {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export function createDeviceFileService(): FileService {
  return { pickFile, createExportFile, sharePdf, shareText, deleteCachedFiles };
}
