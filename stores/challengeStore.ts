import { createStore, type StoreApi } from 'zustand/vanilla';

import { findChallengeWithHistory } from '@/data/challengeHistory';
import { deleteChallenge } from '@/data/challengeRepository';
import {
  type Challenge,
  type ChallengeWithHistory,
  type CheckIn,
  type FinishedStatus,
  isRunningStatus,
  type Item,
  type NewChallenge,
} from '@/domain/challenge';
import { startChallenge } from '@/domain/challengeTransitions';
import type { LocalDate } from '@/domain/localDate';
import type { MilestoneDay } from '@/domain/milestone';
import type { Services } from '@/services/services';

import {
  type ChallengeLists,
  mergeIntoRunningList,
  readChallengeLists,
  readFinishedLists,
} from './challengeLists';
import {
  type Transaction,
  unlockAchievements,
  writeCheckIn,
  writeDayIndexes,
  writeItem,
  writeMilestoneView,
  writeNewChallenge,
  writeOutcome,
} from './challengeTransactions';
import { deleteUnreferencedPhotos } from './photoCleanup';
import { createSuccessToast, type SuccessEvent } from './successToast';
import type { ToastState } from './toastStore';

/** The challenge as stored, or null if a rule prevented the write. */
type WriteResult = Promise<ChallengeWithHistory | null>;

/** If an action other than `refreshChallenges` rejects, nothing has changed. */
export interface ChallengeState extends ChallengeLists {
  today: LocalDate;
  /** Updates `today`, stores each running challenge's day index and reloads the lists. */
  refreshChallenges(): Promise<void>;
  findChallenge(id: string): Promise<ChallengeWithHistory | null>;
  createChallenge(newChallenge: NewChallenge): WriteResult;
  saveCheckIn(answer: Pick<CheckIn, 'challengeId' | 'desire' | 'note'>): WriteResult;
  finishChallenge(id: string, status: FinishedStatus): WriteResult;
  markMilestoneViewed(id: string, day: MilestoneDay): Promise<void>;
  updateItem(challenge: Challenge, item: Item): Promise<void>;
  deleteChallenge(challenge: Challenge): Promise<void>;
}

interface Dependencies {
  premium: StoreApi<{ isPremium: boolean }>;
  toast: StoreApi<ToastState>;
}

export function createChallengeStore(services: Services, { premium, toast }: Dependencies) {
  const { clock, createUuid, database, haptics, logger } = services;
  const { showToast } = toast.getState();

  function runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>) {
    const currentTime = clock.getCurrentTime();
    return database.runTransaction((connection) => task({ connection, currentTime }));
  }

  return createStore<ChallengeState>()((set, get) => {
    /** Commits the write with its achievements, then updates the lists and gives feedback. */
    async function commitWrite(
      event: SuccessEvent,
      writeChallenge: (transaction: Transaction) => WriteResult,
    ): WriteResult {
      const result = await runTransaction(async (transaction) => {
        const challenge = await writeChallenge(transaction);
        if (!challenge) return null;
        const unlockedCodes = await unlockAchievements(transaction, challenge);
        const finishedLists = isRunningStatus(challenge.status)
          ? null
          : await readFinishedLists(transaction.connection);
        return { challenge, unlockedCodes, finishedLists, today: transaction.currentTime.today };
      });
      if (!result) return null;

      const { challenge, unlockedCodes, finishedLists, today } = result;
      const runningChallenges = mergeIntoRunningList(get().runningChallenges, challenge);
      set({ today, runningChallenges, ...finishedLists });
      haptics.playSuccess();
      showToast(createSuccessToast(event, unlockedCodes));
      return challenge;
    }

    return {
      today: clock.getCurrentTime().today,
      runningChallenges: [],
      finishedChallenges: [],
      savings: {},

      async refreshChallenges() {
        set({ today: clock.getCurrentTime().today });
        // Screens derive the day from `today`, so they stay correct if this write fails.
        await runTransaction(writeDayIndexes).catch(logger.logError);
        set(await database.runQuery(readChallengeLists));
      },

      findChallenge: (id) =>
        database.runQuery((connection) => findChallengeWithHistory(connection, id)),

      createChallenge: (newChallenge) =>
        commitWrite('created', (transaction) => {
          const challenge = startChallenge(createUuid(), newChallenge, transaction.currentTime);
          return writeNewChallenge(transaction, challenge, premium.getState().isPremium);
        }),

      saveCheckIn: (answer) =>
        commitWrite('checked_in', (transaction) =>
          writeCheckIn(transaction, { ...answer, id: createUuid() }),
        ),

      finishChallenge: (id, status) =>
        commitWrite(status, (transaction) => writeOutcome(transaction, id, status)),

      async markMilestoneViewed(id, day) {
        const challenge = await runTransaction((transaction) =>
          writeMilestoneView(transaction, id, day),
        );
        set({ runningChallenges: mergeIntoRunningList(get().runningChallenges, challenge) });
      },

      async updateItem({ id, photoFileName }, item) {
        await commitWrite('edited', (transaction) => writeItem(transaction, id, item));
        if (photoFileName) await deleteUnreferencedPhotos(services, [photoFileName]);
      },

      async deleteChallenge({ id, photoFileName }) {
        const finishedLists = await runTransaction(async ({ connection }) => {
          await deleteChallenge(connection, id);
          return readFinishedLists(connection);
        });
        const runningChallenges = get().runningChallenges.filter((running) => running.id !== id);
        set({ runningChallenges, ...finishedLists });
        showToast(createSuccessToast('deleted', []));
        if (photoFileName) await deleteUnreferencedPhotos(services, [photoFileName]);
      },
    };
  });
}
