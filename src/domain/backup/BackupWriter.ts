import type { StoredRun } from '../run/RunAnchor';
import { flattenTalks } from '../talk/talkRecords';
import { countUtf8Bytes } from '../text/countUtf8Bytes';
import type { Backup } from './Backup';
import { createRunRecords } from './createRunRecords';
import { FILE_FORMATS } from './fileFormats';
import type { ReportProgress } from './ReportProgress';

const MARKS_START = '\n],\n"marks": [';
const FILE_END = '\n]\n}\n';

function formatRecords(records: readonly object[]): string {
  return records.map((record) => `\n${JSON.stringify(record)}`).join(',');
}

function formatFileStart({ exportedAt, talks }: Omit<Backup, 'runs'>): string {
  const records = flattenTalks(talks);
  return [
    `{\n"schemaVersion": ${FILE_FORMATS.backup.schemaVersion}`,
    `"exportedAt": ${JSON.stringify(exportedAt)}`,
    `"talks": [${formatRecords(records.talks)}\n]`,
    `"sections": [${formatRecords(records.sections)}\n]`,
    `"speakers": [${formatRecords(records.speakers)}\n]`,
    '"runs": [',
  ].join(',\n');
}

/** Writes a backup file in parts, one record a line. The file never exceeds `maxBytes`. */
export class BackupWriter {
  runCount = 0;

  private readonly talkIds: Set<string>;
  /** The marks follow the last run in the file, so they are buffered. */
  private readonly markChunks: string[] = [];
  private remainingBytes: number;

  constructor(
    private readonly appendText: (text: string) => void,
    content: Omit<Backup, 'runs'>,
    maxBytes = FILE_FORMATS.backup.maxBytes,
  ) {
    const fileStart = formatFileStart(content);
    this.talkIds = new Set(content.talks.map((talk) => talk.id));
    this.remainingBytes = maxBytes - countUtf8Bytes(fileStart + MARKS_START + FILE_END);
    if (this.remainingBytes < 0) throw new Error(`The talks alone exceed maxBytes (${maxBytes})`);
    appendText(fileStart);
  }

  /** True once a run has been omitted because of `maxBytes`. */
  get isFull(): boolean {
    return this.remainingBytes < 0;
  }

  /** Appends `storedRuns` up to the first that does not fit. */
  appendRuns(storedRuns: readonly StoredRun[]): void {
    const runTexts: string[] = [];
    const markTexts: string[] = [];
    for (const storedRun of storedRuns) {
      const { run, marks } = createRunRecords(storedRun, this.talkIds);
      // Every run has at least one mark, so both lists need the same separator.
      const separator = this.runCount > 0 ? ',' : '';
      const runText = separator + formatRecords([run]);
      const markText = separator + formatRecords(marks);
      this.remainingBytes -= countUtf8Bytes(runText + markText);
      if (this.isFull) break;
      runTexts.push(runText);
      markTexts.push(markText);
      this.runCount += 1;
    }
    this.appendText(runTexts.join(''));
    this.markChunks.push(markTexts.join(''));
  }

  async finishFile(reportProgress: ReportProgress): Promise<void> {
    const chunks = [MARKS_START, ...this.markChunks, FILE_END];
    for (const [index, chunk] of chunks.entries()) {
      this.appendText(chunk);
      await reportProgress((index + 1) / chunks.length);
    }
  }
}
