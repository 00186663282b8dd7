import type { Database } from 'sql.js';
import type { SqlDriver, SqlStatement, SqlValue } from '../../src/services/SqlDriver';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class SqlJsDriver implements SqlDriver {
  /** Fault injection: a statement for which this returns true fails. */
  shouldFail: (statement: SqlStatement) => boolean = () => false;

  constructor(private readonly database: Database) {}

  executeQuery(statement: SqlStatement): Promise<SqlValue[][]> {
    return new Promise((resolve) => resolve(this.executeStatement(statement)));
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return new Promise((resolve) => resolve(this.executeTransaction(statements)));
  }

  /** Returns the database file. */
  exportBytes(): Uint8Array {
    const [[hasForeignKeys] = []] = this.database.exec('PRAGMA foreign_keys')[0]?.values ?? [];
    // `export` reopens the connection, which resets its pragmas.
    const bytes = this.database.export();
    this.database.run(`PRAGMA foreign_keys = ${Number(hasForeignKeys)}`);
    return bytes;
  }

  private executeTransaction(statements: SqlStatement[]): void {
    this.database.run('BEGIN');
    try {
      statements.forEach((statement) => this.executeStatement(statement));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
  }

  private executeStatement(statement: SqlStatement): SqlValue[][] {
    if (this.shouldFail(statement)) throw new Error(`Injected failure in: ${statement.sql}`);
    const [result] = this.database.exec(statement.sql, statement.params);
    return (result?.values ?? []) as SqlValue[][];
  }
}
