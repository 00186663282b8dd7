import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { ResultTotals } from '../domain/results/RunSummary';
import type { StoredRun } from '../domain/run/RunAnchor';
import { createRunRow } from './createRunRow';
import type { Database } from './openDatabase';
import { STORED_RUN_COLUMNS } from './runColumns';
import { IS_ENDED, IS_UNFINISHED, NEWEST_FIRST } from './runConditions';
import { createTombstoneInsert, getTombstoneKey } from './runTombstones';
import { keyValues, runs, talks } from './schema';

export class RunRepository {
  constructor(private readonly database: Database) {}

  async loadRun(runId: string): Promise<StoredRun | null> {
    const rows = await this.database
      .select(STORED_RUN_COLUMNS)
      .from(runs)
      .where(eq(runs.id, runId));
    return rows[0] ?? null;
  }

  /** Newest first. */
  loadUnfinishedRuns(): Promise<StoredRun[]> {
    return this.database
      .select(STORED_RUN_COLUMNS)
      .from(runs)
      .where(IS_UNFINISHED)
      .orderBy(desc(runs.startedAt));
  }

  /** Returns, by talk id, the newest ended run of the whole talk. */
  async loadLatestResults(): Promise<Map<string, ResultTotals>> {
    const latestRunId = this.database
      .select({ id: runs.id })
      .from(runs)
      .where(and(eq(runs.talkId, talks.id), IS_ENDED, eq(runs.isPartial, false)))
      .orderBy(...NEWEST_FIRST)
      .limit(1);
    const latestRuns = alias(runs, 'latest_runs');
    const { outcome, durationSec, targetSec } = latestRuns;
    const rows = await this.database
      .select({ talkId: talks.id, result: { outcome, durationSec, targetSec } })
      .from(talks)
      .innerJoin(latestRuns, eq(latestRuns.id, latestRunId));
    return new Map(rows.map((row) => [row.talkId, row.result]));
  }

  async saveRun({ run, anchor }: StoredRun): Promise<void> {
    // The subquery yields null if the talk was deleted during the run.
    const talkId = sql`(SELECT id FROM talks WHERE id = ${run.talkId})`;
    const row = { ...createRunRow(run, anchor), talkId };
    await this.database.insert(runs).values(row).onConflictDoUpdate({ target: runs.id, set: row });
  }

  async deleteRun(runId: string): Promise<void> {
    const { database } = this;
    await database.batch([
      database.delete(runs).where(eq(runs.id, runId)),
      createTombstoneInsert(database, runId),
    ]);
  }

  async hasTombstone(runId: string): Promise<boolean> {
    const condition = eq(keyValues.key, getTombstoneKey(runId));
    const rows = await this.database.select().from(keyValues).where(condition);
    return rows.length > 0;
  }
}
