import type { Currency } from './currency';
import type { LocalDate } from './localDate';
import type { MilestoneDay } from './milestone';
import type { Timestamp } from './timeZone';

export const CHALLENGE_DAY_COUNT = 30;
export const MAX_PRICE_MINOR_UNITS = 1_000_000_000;
export const MAX_CONFIDENCE = 5;
export const MAX_DESIRE = 10;

// Lengths count Unicode code points, as SQLite's `length()` does.
export const MAX_TITLE_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTE_LENGTH = 140;
export const MAX_URL_LENGTH = 4096;

export const RUNNING_STATUSES = ['active', 'awaiting_decision'] as const;
/** A challenge is held when it reaches the decision, whichever way that goes. */
export const HELD_STATUSES = ['skipped', 'bought'] as const;
export const CHALLENGE_STATUSES = [...RUNNING_STATUSES, ...HELD_STATUSES, 'gave_in'] as const;

export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];
export type RunningStatus = (typeof RUNNING_STATUSES)[number];
export type HeldStatus = (typeof HELD_STATUSES)[number];
export type FinishedStatus = Exclude<ChallengeStatus, RunningStatus>;

/** The editable part of a challenge. */
export interface Item {
  title: string;
  priceMinorUnits: number;
  currency: Currency;
  photoFileName: string | null;
  sourceUrl: string | null;
}

export interface NewChallenge extends Item {
  reason: string;
  predictedHold: boolean;
  confidence: number;
}

export interface Challenge extends NewChallenge {
  id: string;
  startDate: LocalDate;
  highestDayIndex: number;
  status: ChallengeStatus;
  decidedAt: Timestamp | null;
  desireScore: number | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface CheckIn {
  id: string;
  challengeId: string;
  dayIndex: number;
  date: LocalDate;
  desire: number;
  note: string | null;
}

export interface MilestoneView {
  challengeId: string;
  day: MilestoneDay;
  seenAt: Timestamp;
}

export interface ChallengeWithHistory extends Challenge {
  /** In ascending `dayIndex` order. */
  checkIns: CheckIn[];
  viewedMilestoneDays: MilestoneDay[];
}

/** The columns that Home shows for a finished challenge. */
export interface FinishedChallengeSummary extends Omit<Item, 'sourceUrl'> {
  id: string;
  status: FinishedStatus;
}

export function isRunningStatus(status: ChallengeStatus): status is RunningStatus {
  return RUNNING_STATUSES.some((runningStatus) => runningStatus === status);
}

export function isHeldStatus(status: ChallengeStatus): status is HeldStatus {
  return HELD_STATUSES.some((heldStatus) => heldStatus === status);
}

export function isPredictionCorrect(predictedHold: boolean, status: FinishedStatus): boolean {
  return predictedHold === isHeldStatus(status);
}
