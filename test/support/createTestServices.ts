import initSqlJs from 'sql.js';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { seedDevice } from '../../dev/fakes/seedDevice';
import { SqlJsDriver } from '../../dev/fakes/SqlJsDriver';

export async function createSqlDriver(databaseBytes = undefined) {
  const { Database } = await initSqlJs();
  return new SqlJsDriver(new Database(databaseBytes));
}

/** Returns a simulated phone with real SQLite that holds `seed`: `{ tier, talks, runs, settings }`. */
export async function createTestServices(seed = {}, databaseBytes = undefined) {
  const services = new FakeServices(await createSqlDriver(databaseBytes));
  await seedDevice(services, seed);
  return services;
}
