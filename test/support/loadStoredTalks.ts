import { openDatabase } from '../../src/database/openDatabase';
import { TalkRepository } from '../../src/database/TalkRepository';

export async function loadStoredTalks(services) {
  return new TalkRepository(await openDatabase(services.sqlDriver)).loadTalks();
}
