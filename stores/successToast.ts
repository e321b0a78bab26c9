import type { AchievementCode } from '@/domain/achievements';
import type { FinishedStatus } from '@/domain/challenge';
import { i18n } from '@/locales/i18n';

import type { Toast } from './toastStore';

export type SuccessEvent = 'created' | 'checked_in' | 'edited' | 'deleted' | FinishedStatus;

/** Unlocked achievements share one toast, which replaces the confirmation of `event`. */
export function createSuccessToast(
  event: SuccessEvent,
  unlockedCodes: readonly AchievementCode[],
): Toast {
  if (unlockedCodes.length === 0) return { kind: 'success', message: i18n.t(`toast.${event}`) };

  const titles = unlockedCodes.map((code) => i18n.t(`${code}.title`, { ns: 'badges' }));
  return {
    kind: 'achievement',
    message: i18n.t('toast.achievement', { count: titles.length, titles: titles.join(' · ') }),
  };
}
