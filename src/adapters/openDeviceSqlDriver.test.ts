import { open } from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';
import { openDeviceSqlDriver } from './openDeviceSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ prepareDatabaseDirectory: async () => '/no_backup/database' }),
}));

/** Like op-sqlite, this starts a query at once, defers a batch and rejects an empty batch. */
function createConnection(database) {
  return {
    close: jest.fn(),
    executeRaw: jest.fn(async (sql, params) => ({
      rawRows: database.exec(sql, params)[0]?.values ?? [],
    })),
    async executeBatch(commands) {
      await new Promise((resolve) => setImmediate(resolve));
      if (commands.length === 0) throw new Error('No SQL commands provided');
      database.run('BEGIN');
      try {
        commands.forEach(([sql, params]) => database.run(sql, params));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}

function buildStatement(sql, ...params) {
  return { sql, params };
}

let connection;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  connection = createConnection(new Database().run('CREATE TABLE talks (title TEXT NOT NULL)'));
  open.mockReturnValue(connection);
});

test('opens the database in the directory that backups exclude', async () => {
  await openDeviceSqlDriver();

  expect(open).toHaveBeenCalledWith({
    name: 'speaker-timer.sqlite',
    location: '/no_backup/database',
  });
});

test('enables write-ahead logging', async () => {
  await openDeviceSqlDriver();

  expect(connection.executeRaw).toHaveBeenCalledWith('PRAGMA journal_mode = WAL', []);
});

test('closes the connection to an unreadable database', async () => {
  connection.executeRaw.mockRejectedValue(new Error('file is not a database'));

  await expect(openDeviceSqlDriver()).rejects.toThrow('file is not a database');

  expect(connection.close).toHaveBeenCalled();
});

test('runs a query after a batch that was requested first', async () => {
  const driver = await openDeviceSqlDriver();

  const [, rows] = await Promise.all([
    driver.executeBatch([buildStatement('INSERT INTO talks VALUES (?)', 'Pitch')]),
    driver.executeQuery(buildStatement('SELECT title FROM talks')),
  ]);

  expect(rows).toEqual([['Pitch']]);
});

test('rejects a failing batch and still runs the query queued behind it', async () => {
  const driver = await openDeviceSqlDriver();

  const batchResult = driver.executeBatch([
    buildStatement('PRAGMA user_version = 2'),
    buildStatement('INSERT INTO talks VALUES (?)', null),
  ]);
  const queryResult = driver.executeQuery(buildStatement('PRAGMA user_version'));

  await expect(batchResult).rejects.toThrow('NOT NULL constraint failed');
  await expect(queryResult).resolves.toEqual([[0]]);
});

test('accepts an empty batch', async () => {
  const driver = await openDeviceSqlDriver();

  await expect(driver.executeBatch([])).resolves.toBeUndefined();
});
