import { useChallengeStore } from '@/contexts/StoresContext';
import type { LocalDate } from '@/domain/localDate';

/** Returns the local date, which updates at midnight and on foreground. */
export function useToday(): LocalDate {
  return useChallengeStore((state) => state.today);
}
