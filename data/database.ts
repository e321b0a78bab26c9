import { Mutex } from 'async-mutex';

import { createListenerSet } from '@/domain/listenerSet';

import { migrateDatabase } from './migrations';
import type { SqlConnection } from './sqlConnection';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one task at a time, so a task must not call back into the `Database`. */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits all of the task's statements, or none if it rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Removes the bytes of deleted rows from the database file and its write-ahead log. */
  purgeDeletedRows(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addCommitListener(listener: () => void): () => void;
}

/** Opens and migrates on first use. If that fails, the next use tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  const commitListeners = createListenerSet<[]>();
  let sharedConnection: SqlConnection | undefined;
  let isInitialized = false;

  async function getConnection(): Promise<SqlConnection> {
    sharedConnection ??= await openConnection();
    if (!isInitialized) {
      // Migrating first leaves a file from a newer version untouched.
      await migrateDatabase(sharedConnection);
      await sharedConnection.execAsync(
        'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
      );
      isInitialized = true;
    }
    return sharedConnection;
  }

  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => task(await getConnection()));
  }

  return {
    runQuery,

    async runTransaction<Result>(task: DatabaseTask<Result>) {
      let result!: Result;
      await runQuery((connection) =>
        connection.withTransactionAsync(async () => {
          result = await task(connection);
        }),
      );
      commitListeners.emitEvent();
      return result;
    },

    purgeDeletedRows: () =>
      runQuery((connection) => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),

    addCommitListener: commitListeners.addListener,
  };
}
