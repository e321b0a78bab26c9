import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Logger } from './logger';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export function createHaptics({ logError }: Logger): Haptics {
  return {
    playSelection: () => void selectionAsync().catch(logError),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logError),
  };
}
