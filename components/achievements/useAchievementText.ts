import { useTranslation } from 'react-i18next';

import type { AchievementProgress } from '@/domain/achievementProgress';
import { useFormatters } from '@/hooks/useFormatters';

/** `shortStatus` is the unlock date or the progress. `status` also names the state. */
export function useAchievementText({
  code,
  currentValue,
  threshold,
  unlockDate,
}: AchievementProgress) {
  const { t } = useTranslation(['achievements', 'badges']);
  const { formatDate, formatNumber } = useFormatters();
  const progress = t('progress', {
    value: formatNumber(currentValue),
    threshold: formatNumber(threshold),
  });

  return {
    title: t(`badges:${code}.title`),
    description: t(`badges:${code}.description`),
    shortStatus: unlockDate ? formatDate(unlockDate, 'shortDate') : progress,
    status: unlockDate
      ? t('unlockedOn', { date: formatDate(unlockDate, 'longDate') })
      : `${t('locked')}, ${progress}`,
  };
}
