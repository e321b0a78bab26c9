const FREE_RUNNING_CHALLENGE_LIMIT = 2;

export function hasReachedFreeLimit(runningCount: number, isPremium: boolean): boolean {
  return !isPremium && runningCount >= FREE_RUNNING_CHALLENGE_LIMIT;
}
