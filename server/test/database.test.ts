import { setTimeout } from 'node:timers/promises';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { TestBackend } from './support/TestBackend';
import { TestPhone } from './support/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = await new TestBackend().start();
  phone = await new TestPhone(backend).launchApp();
});

afterEach(() => backend.stop());

function blockUpdates() {
  return backend.schema.executeQuery(`
    CREATE FUNCTION block_update() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(30); RETURN NEW; END';
    CREATE TRIGGER block_update BEFORE UPDATE ON purchases EXECUTE FUNCTION block_update()`);
}

function unblockUpdates() {
  return backend.schema.executeQuery('DROP TRIGGER block_update ON purchases');
}

async function waitUntilUpdateIsBlocked() {
  const sql = `SELECT pid FROM pg_stat_activity
    WHERE wait_event = 'PgSleep' AND application_name = current_setting('application_name')`;
  while ((await backend.schema.executeQuery(sql)).length === 0) await setTimeout(10);
}

test('applies each migration once when eight instances start together', async () => {
  await backend.schema.executeQuery('DROP TABLE purchases, purchase_migrations');

  await Promise.all(Array.from({ length: 8 }, () => migrateDatabase(backend.schema.url)));

  expect(await backend.schema.executeQuery('SELECT * FROM purchase_migrations')).toEqual([
    { version: 1 },
  ]);
});

test('keeps the records when another instance starts', async () => {
  await phone.buyPro();

  await backend.startInstance();

  expect(await backend.readStoredStates()).toEqual(['purchased']);
});

test('reconnects after its idle connections are dropped', async () => {
  await phone.buyPro();

  expect(await backend.schema.terminateConnections()).toBeGreaterThan(0);

  expect(await phone.store.restoreFromStoredToken()).toBe('purchased');
});

test('applies a resent refund after the connection dropped during its first delivery', async () => {
  await phone.buyPro();
  await blockUpdates();
  const event = backend.stripe.latestSession.refund();
  const firstDelivery = backend.sendWebhook(event);
  await waitUntilUpdateIsBlocked();

  await backend.schema.terminateConnections();
  await unblockUpdates();

  expect(await firstDelivery).toBe(500);
  expect(await backend.sendWebhook(event)).toBe(200);
  expect(await backend.readStoredStates()).toEqual(['revoked']);
});

test('keeps Pro on the phone while queries fail', async () => {
  await phone.buyPro();
  await backend.schema.executeQuery('DROP TABLE purchases');

  expect(await phone.store.restoreFromStoredToken()).toBe('storeUnavailable');
  expect(phone.store.tier).toBe('pro');
});

test('opens no checkout when the record cannot be stored', async () => {
  await backend.schema.executeQuery('DROP TABLE purchases');
  const onCheckout = jest.fn();

  expect(await phone.buyPro(onCheckout)).toBe('storeUnavailable');
  expect(onCheckout).not.toHaveBeenCalled();
});
