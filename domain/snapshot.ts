import type { AchievementUnlock } from './achievements';
import type { Challenge, CheckIn, MilestoneView } from './challenge';
import type { Settings } from './settings';

/** Every row of the database. */
export interface Snapshot {
  challenges: Challenge[];
  checkIns: CheckIn[];
  milestoneViews: MilestoneView[];
  achievementUnlocks: AchievementUnlock[];
  settings: Settings;
}

export type ContentCounts = Record<'challenges' | 'checkIns' | 'photos' | 'achievements', number>;

export function createEmptySnapshot(settings: Settings): Snapshot {
  return { challenges: [], checkIns: [], milestoneViews: [], achievementUnlocks: [], settings };
}
