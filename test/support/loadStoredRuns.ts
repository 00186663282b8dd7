import { openDatabase } from '../../src/database/openDatabase';
import { runs } from '../../src/database/schema';

/** Returns the rows of the `runs` table, oldest first. */
export async function loadStoredRuns(services) {
  const database = await openDatabase(services.sqlDriver);
  return database.select().from(runs).orderBy(runs.startedAt);
}
