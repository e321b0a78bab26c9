import type { ContentCounts, Snapshot } from '@/domain/snapshot';

import { insertAchievementUnlocks, listAchievementUnlocks } from './achievementUnlockRepository';
import { insertChallenges, listAllChallenges } from './challengeRepository';
import { insertCheckIns, listCheckIns } from './checkInRepository';
import { insertMilestoneViews, listMilestoneViews } from './milestoneViewRepository';
import { findSettings, upsertSettings } from './settingsRepository';
import type { SqlConnection } from './sqlConnection';

export async function readSnapshot(connection: SqlConnection): Promise<Snapshot> {
  const settings = await findSettings(connection);
  if (!settings) throw new Error('table settings must have one row, found none');

  const challenges = await listAllChallenges(connection);
  const challengeIds = challenges.map((challenge) => challenge.id);
  return {
    challenges,
    checkIns: await listCheckIns(connection, challengeIds),
    milestoneViews: await listMilestoneViews(connection, challengeIds),
    achievementUnlocks: await listAchievementUnlocks(connection),
    settings,
  };
}

export async function readContentCounts(connection: SqlConnection): Promise<ContentCounts> {
  const [counts] = await connection.getAllAsync<ContentCounts>(
    `SELECT count(*) AS challenges, count(photoFileName) AS photos,
       (SELECT count(*) FROM check_ins) AS checkIns,
       (SELECT count(*) FROM achievement_unlocks) AS achievements
     FROM challenges`,
    [],
  );
  if (!counts) throw new Error('aggregate query must return one row, returned none');
  return counts;
}

/** Replaces the content of every table. Call it inside a transaction. */
export async function writeSnapshot(connection: SqlConnection, snapshot: Snapshot): Promise<void> {
  // Child tables come first, which avoids one cascade per challenge.
  for (const table of ['achievement_unlocks', 'milestone_views', 'check_ins', 'challenges']) {
    await connection.runAsync(`DELETE FROM ${table}`, []);
  }
  await insertChallenges(connection, snapshot.challenges);
  await insertCheckIns(connection, snapshot.checkIns);
  await insertMilestoneViews(connection, snapshot.milestoneViews);
  await insertAchievementUnlocks(connection, snapshot.achievementUnlocks);
  await upsertSettings(connection, snapshot.settings);
}
