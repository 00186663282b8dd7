import { open } from '@op-engineering/op-sqlite';
import { createSerialQueue } from '../domain/createSerialQueue';
import type { SqlDriver, SqlValue } from '../services/SqlDriver';
import { deviceModule } from './deviceModule';

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const location = await deviceModule.prepareDatabaseDirectory();
  const connection = open({ name: 'speaker-timer.sqlite', location });
  try {
    // The first statement reads the file header, so an unreadable database fails here.
    await connection.executeRaw('PRAGMA journal_mode = WAL', []);
    // Android 12 and older give SQLite no temporary directory, and a restore would need one.
    await connection.executeRaw('PRAGMA temp_store = MEMORY', []);
  } catch (error) {
    connection.close();
    throw error;
  }

  // op-sqlite starts a query at once but defers a batch, so a later query would overtake it.
  const enqueueTask = createSerialQueue();
  return {
    executeQuery: ({ sql, params }) =>
      enqueueTask(async () => {
        const { rawRows } = await connection.executeRaw(sql, params);
        // The schema has no BLOB column, so every value is text, a number or null.
        return rawRows as SqlValue[][];
      }),
    executeBatch: (statements) =>
      enqueueTask(async () => {
        // op-sqlite rejects an empty batch, and runs any other in one native transaction.
        if (statements.length === 0) return;
        await connection.executeBatch(statements.map(({ sql, params }) => [sql, params]));
      }),
  };
}
