import dayjs from 'dayjs';
import { runInAction } from 'mobx';
import { BackupRepository } from '../../database/BackupRepository';
import type { Database } from '../../database/openDatabase';
import type { Backup } from '../../domain/backup/Backup';
import { BackupWriter } from '../../domain/backup/BackupWriter';
import { FILE_FORMATS, type FileKind } from '../../domain/backup/fileFormats';
import { InvalidFileError } from '../../domain/backup/InvalidFileError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { scaleProgress, type ReportProgress } from '../../domain/backup/ReportProgress';
import { formatTalkFile, parseTalkFile } from '../../domain/backup/talkFile';
import type { TalkContent } from '../../domain/talk/createTalkContent';
import type { Talk } from '../../domain/talk/Talk';
import { createFileName } from '../../domain/text/createFileName';
import type { ExportFile, PickedFile } from '../../services/FileService';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../CoreStores';
import { readTimestamp } from '../readTimestamp';
import { TaskRunner } from '../TaskRunner';
import type { WatchStore } from '../watch/WatchStore';
import { UnfinishedRunError } from './UnfinishedRunError';

export type DataTask = 'createBackup' | 'readBackup' | 'restoreBackup' | 'deleteAllData';

// Patterns over the keys of `WriteQueue`.
const TALK_AND_RUN_KEYS = /^(talk|run):/;
const ALL_KEYS = /^/;

/** `omittedRunCount` counts the oldest runs, which did not fit into the size limit. */
type WrittenBackup = { file: ExportFile; omittedRunCount: number };

/** Backup, restore, talk files and "Delete all data". */
export class DataStore {
  readonly taskRunner = new TaskRunner<DataTask>();

  private readonly repository: BackupRepository;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'files' | 'logError'>,
    database: Database,
    private readonly stores: CoreStores & { watchStore: WatchStore },
  ) {
    this.repository = new BackupRepository(database);
  }

  countRuns(): Promise<number> {
    return this.repository.countRuns();
  }

  /** The file also holds the changes whose writes have failed. */
  createBackup(): Promise<WrittenBackup> {
    return this.taskRunner.runTask('createBackup', async (reportProgress) => {
      // Stores the present time of an unfinished run, as of which the backup holds it.
      this.stores.runStore.unfinishedSession?.updateRun({});
      await this.stores.writeQueue.flushWrites();
      return this.writeBackupFile(reportProgress);
    });
  }

  /** Resolves to `null` if the user cancels, and rejects with an `InvalidFileError` on refusal. */
  async pickBackup(): Promise<Backup | null> {
    this.checkNoUnfinishedRun();
    const file = await this.pickFile('backup');
    if (!file) return null;
    return this.taskRunner.runTask('readBackup', async (reportProgress) =>
      parseBackup(await this.readFile(file), reportProgress),
    );
  }

  /** Replaces all talks and runs. A rejection means that nothing changed. */
  restoreBackup(backup: Backup): Promise<void> {
    const { watchStore, writeQueue } = this.stores;
    return this.taskRunner.runTask('restoreBackup', async (reportProgress) => {
      const commitRestore = await this.repository.prepareRestore(
        backup,
        scaleProgress(reportProgress, 0, 0.8),
      );
      await watchStore.suspendSyncDuring(async () => {
        // A watch may have started a run since `pickBackup`.
        this.checkNoUnfinishedRun();
        await writeQueue.replaceWrites(TALK_AND_RUN_KEYS, commitRestore);
        this.publishReplacedData(backup.talks);
      });
    });
  }

  /** Keeps the entitlement, and the record from which the watches learn of the deletion. */
  deleteAllData(): Promise<void> {
    const { counterStore, settingsStore, watchStore, writeQueue } = this.stores;
    return this.taskRunner.runTask('deleteAllData', () =>
      watchStore.suspendSyncDuring(async () => {
        // This comes first because it frees storage, which the writes below need.
        this.services.files.deleteCachedFiles();
        await writeQueue.replaceWrites(ALL_KEYS, () =>
          this.repository.deleteAllRows(watchStore.createWipeRecord()),
        );
        runInAction(() => {
          this.publishReplacedData([]);
          watchStore.publishWipe();
        });
        await Promise.all([settingsStore.load(), counterStore.load()]);
        await this.repository.purgeDeletedContent();
      }),
    );
  }

  async shareTalk(talk: Talk): Promise<void> {
    const file = this.createJsonFile(talk.title);
    file.appendText(formatTalkFile(talk, readTimestamp(this.services.clock)));
    await file.openShareSheet();
  }

  /** Settles as `pickBackup` does. It adds no talk. */
  async pickTalk(): Promise<TalkContent | null> {
    const file = await this.pickFile('talk');
    return file && parseTalkFile(await this.readFile(file));
  }

  private async writeBackupFile(reportProgress: ReportProgress): Promise<WrittenBackup> {
    const exportedAt = readTimestamp(this.services.clock);
    const date = dayjs(exportedAt).format('YYYY-MM-DD');
    const file = this.createJsonFile(
      this.stores.localeStore.i18n.t('data.backup.fileName', { date }),
    );
    const { talks } = this.stores.talkStore;
    const writer = new BackupWriter((text) => file.appendText(text), { exportedAt, talks });

    const unwrittenRunsById = this.stores.savedRunStore.getUnwrittenRuns();
    const staleRowIds = [...unwrittenRunsById.keys()];
    const unwrittenRuns = [...unwrittenRunsById.values()].filter((storedRun) => storedRun !== null);
    writer.appendRuns(unwrittenRuns);

    const runCount = unwrittenRuns.length + (await this.repository.countRuns(staleRowIds));
    const reportRunProgress = scaleProgress(reportProgress, 0, 0.9);
    let page = await this.repository.loadRunPage(staleRowIds);
    while (page.length > 0 && !writer.isFull) {
      writer.appendRuns(page);
      await reportRunProgress(writer.runCount / runCount);
      page = await this.repository.loadRunPage(staleRowIds, page.at(-1)?.run);
    }
    await writer.finishFile(scaleProgress(reportProgress, 0.9, 1));
    return { file, omittedRunCount: writer.isFull ? runCount - writer.runCount : 0 };
  }

  private async pickFile(kind: FileKind): Promise<PickedFile | null> {
    const file = await this.services.files.pickFile();
    if (file && file.sizeBytes > FILE_FORMATS[kind].maxBytes) {
      throw new InvalidFileError('tooLarge');
    }
    return file;
  }

  private async readFile(file: PickedFile): Promise<Uint8Array> {
    try {
      return await file.readBytes();
    } catch (error) {
      this.services.logError('Read picked file', error);
      throw new InvalidFileError('unreadable');
    }
  }

  private checkNoUnfinishedRun(): void {
    if (this.stores.runStore.unfinishedSession) throw new UnfinishedRunError();
  }

  /** Runs no query: a failed one would leave the old talks on screen, where an edit stores them. */
  private publishReplacedData(talks: Talk[]): void {
    const { runStore, savedRunStore, talkStore } = this.stores;
    runStore.clearRun();
    savedRunStore.clearUnwrittenRuns();
    talkStore.setStoredTalks(talks);
    savedRunStore.invalidateResults();
  }

  private createJsonFile(title: string): ExportFile {
    return this.services.files.createExportFile(createFileName(title, 'json'), 'application/json');
  }
}
