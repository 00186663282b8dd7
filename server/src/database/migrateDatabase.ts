import { Client } from 'pg';
import { MIGRATIONS } from './migrations';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the missing migrations in one transaction. Concurrent instances wait for its lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A migration may run longer than the pool's query timeout, so it has its own connection.
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query("SELECT pg_advisory_xact_lock(hashtext('purchase_migrations'))");
    await client.query(
      'CREATE TABLE IF NOT EXISTS purchase_migrations (version integer PRIMARY KEY)',
    );
    for (const [index, migrationSql] of MIGRATIONS.entries()) {
      const { rowCount } = await client.query(
        'INSERT INTO purchase_migrations (version) VALUES ($1) ON CONFLICT DO NOTHING',
        [index + 1],
      );
      if (rowCount === 1) await client.query(migrationSql);
    }
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back an uncommitted transaction.
    await client.end();
  }
}
