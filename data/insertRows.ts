import type { SqlConnection, SqlValue } from './sqlConnection';

// Keeps the widest table below SQLite's limit of 32,766 parameters per statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts in batches, since each statement is a native call. `table` and `columns` are trusted. */
export async function insertRows<Column extends string>(
  connection: SqlConnection,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
