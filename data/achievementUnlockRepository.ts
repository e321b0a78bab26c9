import type { AchievementUnlock } from '@/domain/achievements';

import { insertRows } from './insertRows';
import type { SqlConnection } from './sqlConnection';

const COLUMNS = ['code', 'unlockedAt', 'challengeId'] as const;

export function listAchievementUnlocks(connection: SqlConnection): Promise<AchievementUnlock[]> {
  return connection.getAllAsync('SELECT * FROM achievement_unlocks ORDER BY code', []);
}

export function insertAchievementUnlocks(
  connection: SqlConnection,
  unlocks: readonly AchievementUnlock[],
): Promise<void> {
  return insertRows(connection, 'achievement_unlocks', COLUMNS, unlocks);
}
