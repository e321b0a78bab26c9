import {
  type AchievementMetrics,
  calculateSavingsMetric,
  MAX_STREAK_THRESHOLD,
} from '@/domain/achievements';
import { CHALLENGE_STATUSES, HELD_STATUSES } from '@/domain/challenge';
import type { LocalDate } from '@/domain/localDate';
import { calculateStreak } from '@/domain/streak';

import { countChallenges, sumSavings } from './challengeRepository';
import { listRecentCheckInDates } from './checkInRepository';
import type { SqlConnection } from './sqlConnection';

/** The streak is capped at the highest threshold, so its cost does not grow with the history. */
export async function readAchievementMetrics(
  connection: SqlConnection,
  today: LocalDate,
): Promise<AchievementMetrics> {
  const checkInDates = await listRecentCheckInDates(connection, today, MAX_STREAK_THRESHOLD);
  return {
    savings: calculateSavingsMetric(await sumSavings(connection)),
    streak: calculateStreak(checkInDates, today),
    count: await countChallenges(connection, CHALLENGE_STATUSES),
    hold: await countChallenges(connection, HELD_STATUSES),
  };
}
