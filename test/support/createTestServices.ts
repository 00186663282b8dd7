import initSqlJs from 'sql.js';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { seedDevice } from '../../dev/fakes/seedDevice';
import { SqlJsDriver } from '../../dev/fakes/SqlJsDriver';

/** Returns a simulated phone with real SQLite that holds `seed`: `{ tier, talks, runs, settings }`. */
export async function createTestServices(seed = {}, databaseBytes = undefined) {
  const { Database } = await initSqlJs();
  const services = new FakeServices(new SqlJsDriver(new Database(databaseBytes)));
  await seedDevice(services, seed);
  return services;
}
