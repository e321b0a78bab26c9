import type { MilestoneView } from '@/domain/challenge';

import { insertRows } from './insertRows';
import type { SqlConnection } from './sqlConnection';

const COLUMNS = ['challengeId', 'day', 'seenAt'] as const;

export function listMilestoneViews(
  connection: SqlConnection,
  challengeIds: readonly string[],
): Promise<MilestoneView[]> {
  return connection.getAllAsync(
    `SELECT * FROM milestone_views WHERE challengeId IN (SELECT value FROM json_each(?))
     ORDER BY challengeId, day`,
    [JSON.stringify(challengeIds)],
  );
}

export function insertMilestoneViews(
  connection: SqlConnection,
  views: readonly MilestoneView[],
): Promise<void> {
  return insertRows(connection, 'milestone_views', COLUMNS, views);
}
