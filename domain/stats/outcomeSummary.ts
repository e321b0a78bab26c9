import { type FinishedStatus, isHeldStatus, isPredictionCorrect } from '../challenge';

/** The number of finished challenges from which the insights are shown. */
export const MIN_INSIGHT_CHALLENGE_COUNT = 3;

/** The number of finished challenges that share one status and one prediction. */
export interface OutcomeGroup {
  status: FinishedStatus;
  predictedHold: boolean;
  challengeCount: number;
}

export interface OutcomeSummary {
  countsByStatus: Record<FinishedStatus, number>;
  finishedCount: number;
  heldCount: number;
  correctPredictionCount: number;
  /** Challenges that were held although `predictedHold` was false. */
  unexpectedHoldCount: number;
}

export function summarizeOutcomes(groups: readonly OutcomeGroup[]): OutcomeSummary {
  function countMatches(predicate: (group: OutcomeGroup) => boolean): number {
    return groups.filter(predicate).reduce((sum, group) => sum + group.challengeCount, 0);
  }

  return {
    countsByStatus: {
      skipped: countMatches(({ status }) => status === 'skipped'),
      bought: countMatches(({ status }) => status === 'bought'),
      gave_in: countMatches(({ status }) => status === 'gave_in'),
    },
    finishedCount: countMatches(() => true),
    heldCount: countMatches(({ status }) => isHeldStatus(status)),
    correctPredictionCount: countMatches(({ predictedHold, status }) =>
      isPredictionCorrect(predictedHold, status),
    ),
    unexpectedHoldCount: countMatches(
      ({ predictedHold, status }) => !predictedHold && isHeldStatus(status),
    ),
  };
}
