import { useTranslation } from 'react-i18next';

import type { DesireAnswer } from '@/domain/desireScore';

/** Returns the spoken summary of a chart of `answers`. */
export function useAnswerSummary(answers: readonly DesireAnswer[]): string {
  const { t } = useTranslation('challenge');
  if (answers.length === 0) return t('noAnswers');
  return t('answerSummary', {
    count: answers.length,
    first: answers[0]?.desire,
    last: answers.at(-1)?.desire,
  });
}
