import { createDatabase } from '@/data/database';
import { SCHEMA_VERSION, UnsupportedSchemaError } from '@/data/migrations';
import { findSettings, upsertSettings } from '@/data/settingsRepository';
import { createDefaultSettings } from '@/domain/settings';

import { openNodeSqlite } from '../support/nodeSqlite';
import { createTestServices } from '../support/testServices';

const SETTINGS = createDefaultSettings({ languageCode: 'en' });

async function writeThenFail(connection) {
  await upsertSettings(connection, { ...SETTINGS, language: 'fr' });
  throw new Error('injected failure');
}

test('the first use migrates to the current version', async () => {
  const { database, connection } = await createTestServices();

  await database.runQuery(findSettings);

  expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
});

test('a failed migration leaves no table behind', async () => {
  const { database, connection, sqlFaults } = await createTestServices();
  sqlFaults.shouldFailStatement = (sql) => sql.startsWith('PRAGMA user_version =');

  await expect(database.runQuery(findSettings)).rejects.toThrow('injected failure');

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  const { database, connection } = await createTestServices();
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await expect(database.runQuery(findSettings)).rejects.toThrow(UnsupportedSchemaError);
});

test('a failed open is retried on the next use', async () => {
  const openConnection = jest
    .fn(async () => openNodeSqlite())
    .mockRejectedValueOnce(new Error('injected failure'));
  const database = createDatabase(openConnection);

  await expect(database.runQuery(findSettings)).rejects.toThrow('injected failure');
  await expect(database.runQuery(findSettings)).resolves.toBeNull();
});

test('a failing transaction does not undo an overlapping one', async () => {
  const { database } = await createTestServices();

  await Promise.allSettled([
    database.runTransaction((connection) => upsertSettings(connection, SETTINGS)),
    database.runTransaction(writeThenFail),
  ]);

  expect(await database.runQuery(findSettings)).toEqual(SETTINGS);
});

test('a query does not see the uncommitted rows of an overlapping transaction', async () => {
  const { database } = await createTestServices();

  const [, query] = await Promise.allSettled([
    database.runTransaction(writeThenFail),
    database.runQuery(findSettings),
  ]);

  expect(query).toEqual({ status: 'fulfilled', value: null });
});
