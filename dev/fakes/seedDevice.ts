import { KeyValueRepository } from '../../src/database/KeyValueRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { RunRepository } from '../../src/database/RunRepository';
import { TalkRepository } from '../../src/database/TalkRepository';
import type { Tier } from '../../src/domain/entitlement/tierRules';
import type { Run } from '../../src/domain/run/Run';
import type { Settings } from '../../src/domain/settings/Settings';
import type { Talk } from '../../src/domain/talk/Talk';
import type { Services } from '../../src/services/Services';
import { storeProEntitlement } from './storeProEntitlement';

export type DeviceSeed = {
  tier?: Tier;
  talks?: Talk[];
  runs?: Run[];
  settings?: Partial<Settings>;
};

/** Stores `seed` as an earlier launch of the app would have. */
export async function seedDevice(
  services: Pick<Services, 'openSqlDriver' | 'secureStorage'>,
  { tier, talks = [], runs = [], settings }: DeviceSeed,
): Promise<void> {
  const database = await openDatabase(await services.openSqlDriver());
  if (tier === 'pro') await storeProEntitlement(services.secureStorage);
  if (settings) await new KeyValueRepository(database, 'settings').saveValue(settings);
  for (const talk of talks) await new TalkRepository(database).saveTalk(talk);
  for (const run of runs) await new RunRepository(database).saveRun({ run, anchor: null });
}
