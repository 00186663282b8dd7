import { count, type SQL } from 'drizzle-orm';
import { getElement } from '../domain/getElement';
import type { Database } from './openDatabase';
import { runs } from './schema';

export async function countRuns(database: Database, condition: SQL | undefined): Promise<number> {
  const rows = await database.select({ runCount: count() }).from(runs).where(condition);
  return getElement(rows, 0).runCount;
}
