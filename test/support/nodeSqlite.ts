import SqliteDatabase from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/data/sqlConnection';

/** Real SQLite behind expo-sqlite's interface, with expo-sqlite's defaults. */
export function openNodeSqlite(filePath = ':memory:'): SqlConnection {
  const sqlite = new SqliteDatabase(filePath);
  sqlite.pragma('foreign_keys = OFF');
  sqlite.pragma('synchronous = FULL');

  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      sqlite.prepare(sql).all(parameters) as Row[],
    async withTransactionAsync(task) {
      try {
        sqlite.exec('BEGIN');
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
