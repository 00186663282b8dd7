export type SqlValue = string | number | null;

export type SqlStatement = { sql: string; params: SqlValue[] };

/** One SQLite connection. Calls execute in the order in which they are made, and never overlap. */
export interface SqlDriver {
  /** Resolves to the rows, each an array of column values. */
  executeQuery(statement: SqlStatement): Promise<SqlValue[][]>;
  /** Executes `statements` in one transaction, which any failure rolls back. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
