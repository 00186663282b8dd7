import type { SqlDriver } from '../services/SqlDriver';
import { CREATE_TABLES } from './migrations/001CreateTables';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released migration is never edited. */
const MIGRATIONS = [CREATE_TABLES];

/** Applies each pending migration in its own transaction. It never deletes or resets a database. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const versionRows = await driver.executeQuery({ sql: 'PRAGMA user_version', params: [] });
  const version = Number(versionRows[0]?.[0]);
  if (version > migrations.length) {
    throw new Error(`user_version (${version}) exceeds the latest known (${migrations.length})`);
  }

  // A table rebuild would cascade to child rows, and SQLite ignores this pragma in a transaction.
  await driver.executeQuery({ sql: 'PRAGMA foreign_keys = OFF', params: [] });
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    const statements = [...migration, `PRAGMA user_version = ${index + 1}`];
    await driver.executeBatch(statements.map((sql) => ({ sql, params: [] })));
  }
  await driver.executeQuery({ sql: 'PRAGMA foreign_keys = ON', params: [] });
}
