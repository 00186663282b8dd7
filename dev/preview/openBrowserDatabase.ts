import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlStatement, SqlValue } from '../../src/services/SqlDriver';
import { SqlJsDriver } from '../fakes/SqlJsDriver';

const CACHE_NAME = 'preview';
const CACHE_KEY = '/database.sqlite';

/** Copies the database to the browser's cache storage after each write, so a reload keeps it. */
class PersistentSqlDriver extends SqlJsDriver {
  override async executeQuery(statement: SqlStatement): Promise<SqlValue[][]> {
    const rows = await super.executeQuery(statement);
    if (/^(insert|update|delete)/i.test(statement.sql)) await this.saveFile();
    return rows;
  }

  override async executeBatch(statements: SqlStatement[]): Promise<void> {
    await super.executeBatch(statements);
    await this.saveFile();
  }

  private async saveFile(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(CACHE_KEY, new Response(new Uint8Array(this.exportBytes())));
  }
}

export async function openBrowserDatabase(): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const savedFile = await caches.match(CACHE_KEY);
  const bytes = savedFile && new Uint8Array(await savedFile.arrayBuffer());
  return new PersistentSqlDriver(new Database(bytes));
}
