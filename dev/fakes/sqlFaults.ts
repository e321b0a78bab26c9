import type { SqlConnection } from '@/data/sqlConnection';

export interface SqlFaults {
  /** Called before each statement, including `BEGIN` and `COMMIT`. */
  shouldFailStatement(sql: string): boolean;
}

export function createSqlFaults(): SqlFaults {
  return { shouldFailStatement: () => false };
}

/** Wraps a real `connection` so that the statements selected by `faults` reject. */
export function injectSqlFaults(connection: SqlConnection, faults: SqlFaults): SqlConnection {
  async function runStatement<Result>(sql: string, executeStatement: () => Promise<Result>) {
    if (faults.shouldFailStatement(sql)) throw new Error(`injected failure in statement: ${sql}`);
    return executeStatement();
  }

  return {
    execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
    runAsync: (sql, parameters) => runStatement(sql, () => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      runStatement(sql, () => connection.getAllAsync(sql, parameters)),
    withTransactionAsync: (task) =>
      runStatement('BEGIN', () =>
        connection.withTransactionAsync(async () => {
          await task();
          await runStatement('COMMIT', async () => {});
        }),
      ),
  };
}
