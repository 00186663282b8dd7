import { and, eq, getTableColumns, ne, notInArray, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Backup } from '../domain/backup/Backup';
import { mapChunks } from '../domain/backup/mapChunks';
import { scaleProgress, type ReportProgress } from '../domain/backup/ReportProgress';
import type { Run } from '../domain/run/Run';
import type { StoredRun } from '../domain/run/RunAnchor';
import type { Talk } from '../domain/talk/Talk';
import { flattenTalks } from '../domain/talk/talkRecords';
import type { WatchSyncRecord } from '../domain/watch/WatchSyncRecord';
import { countRuns } from './countRuns';
import { createRunRow } from './createRunRow';
import { WATCH_SYNC_KEY } from './KeyValueRepository';
import type { Database } from './openDatabase';
import { STORED_RUN_COLUMNS } from './runColumns';
import { createOlderCondition, NEWEST_FIRST } from './runConditions';
import { createAllTombstonesInsert } from './runTombstones';
import { keyValues, runs, sections, speakers, talks } from './schema';

const RUN_PAGE_SIZE = 50;

type Statement = BatchItem<'sqlite'>;

/** Reads, replaces and deletes the user's data as a whole. */
export class BackupRepository {
  constructor(private readonly database: Database) {}

  countRuns(excludedIds: string[] = []): Promise<number> {
    return countRuns(this.database, notInArray(runs.id, excludedIds));
  }

  /** Returns the page after `previousRun`, newest first; an empty page after the last run. */
  loadRunPage(excludedIds: string[], previousRun?: Run): Promise<StoredRun[]> {
    return this.database
      .select(STORED_RUN_COLUMNS)
      .from(runs)
      .where(
        and(notInArray(runs.id, excludedIds), previousRun && createOlderCondition(previousRun)),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(RUN_PAGE_SIZE);
  }

  /** Changes nothing. The returned function replaces all talks and runs in one transaction. */
  async prepareRestore(
    backup: Backup,
    reportProgress: ReportProgress,
  ): Promise<() => Promise<void>> {
    const { database } = this;
    const talkInserts = await mapChunks(
      backup.talks,
      (chunk) => this.createTalkInserts(chunk),
      scaleProgress(reportProgress, 0, 0.1),
    );
    const runInserts = await mapChunks(
      backup.runs,
      (chunk) => this.createRunInsert(chunk),
      scaleProgress(reportProgress, 0.1, 1),
    );
    return async function commitRestore() {
      await database.batch([
        createAllTombstonesInsert(database),
        database.delete(runs),
        database.delete(talks),
        ...talkInserts.flat(),
        ...runInserts,
      ]);
    };
  }

  /** Stores `wipeRecord` in the same transaction, so that no watch keeps what the phone deleted. */
  async deleteAllRows(wipeRecord: WatchSyncRecord): Promise<void> {
    const { database } = this;
    await database.batch([
      database.delete(runs),
      database.delete(talks),
      database.delete(keyValues).where(ne(keyValues.key, WATCH_SYNC_KEY)),
      database
        .update(keyValues)
        .set({ value: wipeRecord })
        .where(eq(keyValues.key, WATCH_SYNC_KEY)),
    ]);
  }

  /** Removes the text of deleted rows, which SQLite leaves in free pages and in the WAL. */
  async purgeDeletedContent(): Promise<void> {
    await this.database.run(sql`VACUUM`);
    await this.database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  }

  private createTalkInserts(chunk: Talk[]): Statement[] {
    const records = flattenTalks(chunk);
    return [
      this.createInsert(talks, records.talks),
      this.createInsert(speakers, records.speakers),
      this.createInsert(sections, records.sections),
    ];
  }

  private createRunInsert(chunk: Run[]): Statement {
    const rows = chunk.map((run) => createRunRow(run, null));
    return this.createInsert(runs, rows);
  }

  /**
   * Passes `rows` as one JSON parameter. With `insert().values()`, `batch` would encode every value
   * of the restore in one synchronous call.
   */
  private createInsert<Table extends SQLiteTable>(
    table: Table,
    rows: Table['$inferSelect'][],
  ): Statement {
    const columnValues = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
    return this.database
      .insert(table)
      .select(
        sql`SELECT ${sql.join(columnValues, sql`, `)} FROM json_each(${JSON.stringify(rows)})`,
      );
  }
}
