import catalog from './achievementCatalog.json';
import { MINOR_UNITS_PER_MAJOR_UNIT } from './currency';
import type { CurrencyTotals } from './savings';
import type { Timestamp } from './timeZone';

export const ACHIEVEMENT_KINDS = ['savings', 'streak', 'count', 'hold'] as const;
export type AchievementKind = (typeof ACHIEVEMENT_KINDS)[number];

/** Also the key of the achievement's title and description in `locales/<language>/badges.json`. */
export type AchievementCode = keyof typeof catalog;

export interface Achievement {
  code: AchievementCode;
  kind: AchievementKind;
  threshold: number;
}

export interface AchievementUnlock {
  code: AchievementCode;
  unlockedAt: Timestamp;
  challengeId: string | null;
}

/** The current value that each kind's thresholds are compared with. */
export type AchievementMetrics = Record<AchievementKind, number>;

export const ACHIEVEMENTS = Object.entries(catalog).map(([code, definition]) => ({
  code,
  ...definition,
})) as readonly Achievement[];

export const MAX_STREAK_THRESHOLD = Math.max(
  ...ACHIEVEMENTS.filter(({ kind }) => kind === 'streak').map(({ threshold }) => threshold),
);

/** Returns the highest total in any one currency, in whole major units. */
export function calculateSavingsMetric(savings: CurrencyTotals): number {
  return Math.floor(Math.max(0, ...Object.values(savings)) / MINOR_UNITS_PER_MAJOR_UNIT);
}

export function findNewAchievements(
  metrics: AchievementMetrics,
  unlockedCodes: readonly AchievementCode[],
): AchievementCode[] {
  return ACHIEVEMENTS.filter(
    ({ code, kind, threshold }) => metrics[kind] >= threshold && !unlockedCodes.includes(code),
  ).map(({ code }) => code);
}
