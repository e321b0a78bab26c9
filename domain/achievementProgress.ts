import {
  type Achievement,
  type AchievementMetrics,
  ACHIEVEMENTS,
  type AchievementUnlock,
} from './achievements';
import type { LocalDate } from './localDate';
import { getLocalDate } from './timeZone';

export interface AchievementProgress extends Achievement {
  /** Null while the achievement is locked. */
  unlockDate: LocalDate | null;
  /** From 0 to `threshold`. It stays at `threshold` once unlocked, even if the metric drops. */
  currentValue: number;
}

/** Returns every achievement, in catalog order. */
export function listAchievementProgress(
  metrics: AchievementMetrics,
  unlocks: readonly AchievementUnlock[],
  timeZone: string,
): AchievementProgress[] {
  return ACHIEVEMENTS.map((achievement) => {
    const { code, kind, threshold } = achievement;
    const unlock = unlocks.find((candidate) => candidate.code === code);
    return {
      ...achievement,
      unlockDate: unlock ? getLocalDate(new Date(unlock.unlockedAt), timeZone) : null,
      currentValue: unlock ? threshold : Math.min(metrics[kind], threshold),
    };
  });
}
