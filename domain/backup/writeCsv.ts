import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import type { Challenge, ChallengeStatus, CheckIn } from '../challenge';
import type { Language } from '../locale';
import { formatPriceInput } from '../priceInput';
import type { Snapshot } from '../snapshot';
import { getLocalDate } from '../timeZone';
import type { ProgressReporter } from './format';
import { groupByChallenge } from '../groupByChallenge';

const COLUMNS = [
  'challengeNumber',
  'rowType',
  'title',
  'date',
  'status',
  'price',
  'saved',
  'currency',
  'dayIndex',
  'desire',
  'note',
  'prediction',
  'confidence',
  'decisionDate',
  'desireScore',
  'reason',
  'sourceUrl',
] as const;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<Language, string> = { en: ',', fr: ';' };
// papaparse's default pattern misses a value that has a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type Column = (typeof COLUMNS)[number];
type CsvRow = Partial<Record<Column, string | number | null>>;

interface WriteCsvOptions {
  language: Language;
  timeZone: string;
  labels: {
    columns: Record<Column, string>;
    rowTypes: Record<'challenge' | 'checkIn', string>;
    statuses: Record<ChallengeStatus, string>;
    predictions: Record<'hold' | 'giveIn', string>;
  };
  appendBytes(bytes: Uint8Array): void;
  reportProgress: ProgressReporter;
}

function createChallengeRow(challenge: Challenge, options: WriteCsvOptions): CsvRow {
  const { language, timeZone, labels } = options;
  const { status, priceMinorUnits, decidedAt } = challenge;
  return {
    rowType: labels.rowTypes.challenge,
    date: challenge.startDate,
    status: labels.statuses[status],
    price: formatPriceInput(priceMinorUnits, language),
    saved: formatPriceInput(status === 'skipped' ? priceMinorUnits : 0, language),
    currency: challenge.currency,
    dayIndex: challenge.highestDayIndex,
    prediction: labels.predictions[challenge.predictedHold ? 'hold' : 'giveIn'],
    confidence: challenge.confidence,
    decisionDate: decidedAt && getLocalDate(new Date(decidedAt), timeZone),
    desireScore: challenge.desireScore,
    reason: challenge.reason,
    sourceUrl: challenge.sourceUrl,
  };
}

function createCheckInRow(checkIn: CheckIn, { labels }: WriteCsvOptions): CsvRow {
  const { date, dayIndex, desire, note } = checkIn;
  return { rowType: labels.rowTypes.checkIn, date, dayIndex, desire, note };
}

function formatRows(rows: readonly CsvRow[], language: Language): string {
  const cells = rows.map((row) => COLUMNS.map((column) => row[column]));
  const config = { delimiter: DELIMITERS[language], escapeFormulae: FORMULA_PATTERN };
  return `${unparse(cells, config)}\r\n`;
}

/** Each challenge precedes its check-ins. Amounts appear once, so that their columns add up. */
export async function writeCsv(
  { challenges, checkIns }: Snapshot,
  options: WriteCsvOptions,
): Promise<void> {
  const { language, labels, appendBytes, reportProgress } = options;
  appendBytes(strToU8(BYTE_ORDER_MARK + formatRows([labels.columns], language)));

  const checkInsByChallengeId = groupByChallenge(checkIns);
  for (const [index, challenge] of challenges.entries()) {
    const challengeCheckIns = checkInsByChallengeId.get(challenge.id) ?? [];
    const rows = [
      createChallengeRow(challenge, options),
      ...challengeCheckIns.map((checkIn) => createCheckInRow(checkIn, options)),
    ].map((row) => ({ challengeNumber: index + 1, title: challenge.title, ...row }));
    appendBytes(strToU8(formatRows(rows, language)));
    await reportProgress((index + 1) / challenges.length);
  }
}
