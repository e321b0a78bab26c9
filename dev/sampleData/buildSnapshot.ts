import {
  type AchievementMetrics,
  type AchievementUnlock,
  calculateSavingsMetric,
  findNewAchievements,
} from '@/domain/achievements';
import { type ChallengeWithHistory, isHeldStatus } from '@/domain/challenge';
import { getDateOfDay } from '@/domain/dayIndex';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { CurrencyTotals } from '@/domain/savings';
import type { Settings } from '@/domain/settings';
import type { Snapshot } from '@/domain/snapshot';

import { buildChallenge, type SampleChallenge } from './sampleChallenge';

/** Replays the history to find the date on which each achievement was reached. */
function buildUnlocks(challenges: ChallengeWithHistory[]): AchievementUnlock[] {
  const unlocks: AchievementUnlock[] = [];
  const metrics: AchievementMetrics = { savings: 0, streak: 0, count: 0, hold: 0 };
  const savings: CurrencyTotals = {};

  function recordUnlocks(unlockedAt: string, challengeId: string | null): void {
    const newCodes = findNewAchievements(
      metrics,
      unlocks.map(({ code }) => code),
    );
    unlocks.push(...newCodes.map((code) => ({ code, unlockedAt, challengeId })));
  }

  const oldestFirst = [...challenges].sort((left, right) =>
    left.startDate.localeCompare(right.startDate),
  );
  for (const { id, status, currency, priceMinorUnits, createdAt, decidedAt } of oldestFirst) {
    metrics.count += 1;
    recordUnlocks(createdAt, id);
    if (!decidedAt || !isHeldStatus(status)) continue;
    if (status === 'skipped') savings[currency] = (savings[currency] ?? 0) + priceMinorUnits;
    metrics.hold += 1;
    metrics.savings = calculateSavingsMetric(savings);
    recordUnlocks(decidedAt, id);
  }

  const dates = new Set(challenges.flatMap(({ checkIns }) => checkIns.map(({ date }) => date)));
  for (const date of [...dates].sort()) {
    metrics.streak = dates.has(addDays(date, -1)) ? metrics.streak + 1 : 1;
    recordUnlocks(`${date}T12:00:00.000Z`, null);
  }
  return unlocks;
}

export function buildSnapshot(
  samples: SampleChallenge[],
  today: LocalDate,
  settings: Settings,
): Snapshot {
  const challenges = samples.map((sample, index) => buildChallenge(sample, today, index));
  return {
    challenges: challenges.map(({ checkIns, viewedMilestoneDays, ...challenge }) => challenge),
    checkIns: challenges.flatMap(({ checkIns }) => checkIns),
    milestoneViews: challenges.flatMap(({ id, startDate, viewedMilestoneDays }) =>
      viewedMilestoneDays.map((day) => ({
        challengeId: id,
        day,
        seenAt: `${getDateOfDay(startDate, day)}T12:00:00.000Z`,
      })),
    ),
    achievementUnlocks: buildUnlocks(challenges),
    settings,
  };
}
