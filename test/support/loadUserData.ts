import { openDatabase } from '../../src/database/openDatabase';
import { runs } from '../../src/database/schema';
import { TalkRepository } from '../../src/database/TalkRepository';

/** Returns the stored talks and runs by id, without the runs' device-specific `anchor`. */
export async function loadUserData(services) {
  const database = await openDatabase(services.sqlDriver);
  const talks = await new TalkRepository(database).loadTalks();
  const runRows = await database.select().from(runs).orderBy(runs.id);
  return {
    talks: talks.sort((first, second) => first.id.localeCompare(second.id)),
    runs: runRows.map(({ anchor, ...row }) => row),
  };
}
