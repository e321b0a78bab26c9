import { useSettingsStore } from '@/contexts/StoresContext';
import type { Formatters } from '@/domain/formatters';

export function useFormatters(): Formatters {
  return useSettingsStore((state) => state.formatters);
}
