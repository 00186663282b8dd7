import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { createSqlDriver } from '../../test/support/createTestServices';
import { migrateDatabase } from './migrateDatabase';
import * as schema from './schema';

const CREATE_PARENT_AND_CHILD = [
  'CREATE TABLE parents (id TEXT PRIMARY KEY)',
  'CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE)',
  "INSERT INTO parents VALUES ('parent')",
  "INSERT INTO children VALUES ('parent')",
];

async function queryValues(driver, sql) {
  return (await driver.executeQuery({ sql, params: [] })).flat();
}

test.each(Object.values(schema).map(getTableConfig))(
  'creates the columns that the schema declares for $name',
  async ({ name, columns }) => {
    const driver = await createSqlDriver();

    await migrateDatabase(driver);

    const columnNames = await queryValues(driver, `SELECT name FROM pragma_table_info('${name}')`);
    expect(columnNames).toEqual(columns.map((column) => column.name));
  },
);

test('keeps child rows when a migration rebuilds their parent table', async () => {
  const driver = await createSqlDriver();
  await migrateDatabase(driver, [CREATE_PARENT_AND_CHILD]);
  const rebuildParents = [
    'CREATE TABLE new_parents (id TEXT PRIMARY KEY, name TEXT)',
    'INSERT INTO new_parents (id) SELECT id FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ];

  await migrateDatabase(driver, [CREATE_PARENT_AND_CHILD, rebuildParents]);

  expect(await queryValues(driver, 'SELECT parent_id FROM children')).toEqual(['parent']);
});

test('rolls back a migration that fails', async () => {
  const driver = await createSqlDriver();
  const migrations = [CREATE_PARENT_AND_CHILD, ['DELETE FROM children', 'INVALID SQL']];

  await expect(migrateDatabase(driver, migrations)).rejects.toThrow('syntax error');

  expect(await queryValues(driver, 'PRAGMA user_version')).toEqual([1]);
  expect(await queryValues(driver, 'SELECT parent_id FROM children')).toEqual(['parent']);
});

test('refuses a database of a newer version', async () => {
  const driver = await createSqlDriver();
  await queryValues(driver, 'PRAGMA user_version = 99');

  await expect(migrateDatabase(driver)).rejects.toThrow('user_version (99) exceeds');
});
