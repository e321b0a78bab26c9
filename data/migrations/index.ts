import type { SqlConnection } from '../sqlConnection';
import { CREATE_TABLES } from './001-createTables';

/** The entry at index N upgrades `user_version` N to N + 1. A released entry is never edited. */
const MIGRATIONS = [CREATE_TABLES];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class UnsupportedSchemaError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${version}`);
    this.name = 'UnsupportedSchemaError';
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) throw new UnsupportedSchemaError(storedVersion);

  for (const [offset, migration] of MIGRATIONS.slice(storedVersion).entries()) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
