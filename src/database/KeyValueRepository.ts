import { eq } from 'drizzle-orm';
import type { Database } from './openDatabase';
import { keyValues } from './schema';

/** The one key that "Delete all data" keeps. */
export const WATCH_SYNC_KEY = 'watchSync';

/** Reads and writes the JSON value of one `key`. */
export class KeyValueRepository<Value> {
  constructor(
    private readonly database: Database,
    private readonly key: string,
  ) {}

  async loadValue(): Promise<Value | undefined> {
    const rows = await this.database.select().from(keyValues).where(eq(keyValues.key, this.key));
    return rows[0]?.value as Value | undefined;
  }

  async saveValue(value: Value): Promise<void> {
    await this.database
      .insert(keyValues)
      .values({ key: this.key, value })
      .onConflictDoUpdate({ target: keyValues.key, set: { value } });
  }
}
