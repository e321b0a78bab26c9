export function groupByChallenge<Row extends { challengeId: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const rowsByChallengeId = new Map<string, Row[]>();
  for (const row of rows) {
    const group = rowsByChallengeId.get(row.challengeId);
    if (group) group.push(row);
    else rowsByChallengeId.set(row.challengeId, [row]);
  }
  return rowsByChallengeId;
}
