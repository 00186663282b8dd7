import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

/** A schema with a random name. Connections to `url` see nothing else in the database. */
export class TemporarySchema {
  readonly url: string;
  private readonly name = `speaker_timer_test_${randomBytes(8).toString('hex')}`;

  constructor(databaseUrl = process.env.DATABASE_URL) {
    if (!databaseUrl) throw new Error('DATABASE_URL is not set');
    const url = new URL(databaseUrl);
    url.searchParams.set('options', `-c search_path=${this.name}`);
    url.searchParams.set('application_name', this.name);
    this.url = url.toString();
  }

  async create(): Promise<void> {
    await this.executeQuery(`CREATE SCHEMA ${this.name}`);
  }

  async drop(): Promise<void> {
    await this.executeQuery(`DROP SCHEMA ${this.name} CASCADE`);
  }

  /** Terminates the other connections to `url`, and returns their count. */
  async terminateConnections(): Promise<number> {
    const rows = await this.executeQuery(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE application_name = '${this.name}' AND pid <> pg_backend_pid()`,
    );
    return rows.length;
  }

  async executeQuery(sql: string): Promise<QueryResultRow[]> {
    const client = new Client(this.url);
    await client.connect();
    try {
      return (await client.query<QueryResultRow>(sql)).rows;
    } finally {
      await client.end();
    }
  }
}
