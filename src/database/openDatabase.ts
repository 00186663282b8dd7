import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlStatement, SqlValue } from '../services/SqlDriver';
import { migrateDatabase } from './migrateDatabase';

/** Atomic writes use `batch`: the proxy's `transaction` takes no lock and captures other writes. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction' | 'get'>;

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrateDatabase(driver);
  return drizzle(
    async (sql, params: SqlValue[]) => ({ rows: await driver.executeQuery({ sql, params }) }),
    async (statements: SqlStatement[]) => {
      await driver.executeBatch(statements);
      return statements.map(() => ({ rows: [] }));
    },
  );
}
