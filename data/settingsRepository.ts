import type { Settings } from '@/domain/settings';

import type { SqlConnection } from './sqlConnection';

type SettingsRow = Omit<Settings, 'reminderEnabled'> & { reminderEnabled: number };

/** Returns null until the first launch has written the defaults. */
export async function findSettings(connection: SqlConnection): Promise<Settings | null> {
  const [row] = await connection.getAllAsync<SettingsRow>(
    'SELECT reminderEnabled, reminderSlot, language, defaultCurrency FROM settings',
    [],
  );
  return row ? { ...row, reminderEnabled: row.reminderEnabled === 1 } : null;
}

export async function upsertSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  const { reminderEnabled, reminderSlot, language, defaultCurrency } = settings;
  await connection.runAsync(
    `INSERT OR REPLACE INTO settings (id, reminderEnabled, reminderSlot, language, defaultCurrency)
     VALUES (1, ?, ?, ?, ?)`,
    [Number(reminderEnabled), reminderSlot, language, defaultCurrency],
  );
}
