import { sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import type { Database } from './openDatabase';
import { keyValues, runs } from './schema';

// A tombstone is a row of `key_values` that tells a deleted run from one that was never stored.

const KEY_PREFIX = 'deletedRun:';

export function getTombstoneKey(runId: string): string {
  return KEY_PREFIX + runId;
}

export function createTombstoneInsert(database: Database, runId: string): BatchItem<'sqlite'> {
  const row = { key: getTombstoneKey(runId), value: true };
  return database.insert(keyValues).values(row).onConflictDoNothing();
}

/** Covers every stored run, so it must precede their deletion. */
export function createAllTombstonesInsert(database: Database): BatchItem<'sqlite'> {
  // Without WHERE, SQLite reads ON CONFLICT as the condition of a join.
  const rows = sql`SELECT ${KEY_PREFIX} || ${runs.id}, 'true' FROM ${runs} WHERE true`;
  return database.insert(keyValues).select(rows).onConflictDoNothing();
}
