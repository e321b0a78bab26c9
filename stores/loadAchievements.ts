import { readAchievementMetrics } from '@/data/achievementMetrics';
import { listAchievementUnlocks } from '@/data/achievementUnlockRepository';
import { type AchievementProgress, listAchievementProgress } from '@/domain/achievementProgress';
import type { Services } from '@/services/services';

export function loadAchievements({
  clock,
  database,
}: Pick<Services, 'clock' | 'database'>): Promise<AchievementProgress[]> {
  return database.runQuery(async (connection) => {
    const { today, timeZone } = clock.getCurrentTime();
    const metrics = await readAchievementMetrics(connection, today);
    return listAchievementProgress(metrics, await listAchievementUnlocks(connection), timeZone);
  });
}
