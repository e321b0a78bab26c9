import { type Currency, isCurrency } from './currency';
import { type DeviceLocale, getDefaultLanguage, type Language } from './locale';

export const REMINDER_SLOTS = ['morning', 'noon', 'evening', 'night'] as const;
export type ReminderSlot = (typeof REMINDER_SLOTS)[number];

export const REMINDER_SLOT_HOURS: Record<ReminderSlot, number> = {
  morning: 8,
  noon: 12,
  evening: 18,
  night: 21,
};

export interface Settings {
  reminderEnabled: boolean;
  reminderSlot: ReminderSlot;
  language: Language;
  defaultCurrency: Currency;
}

export function createDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    reminderEnabled: false,
    reminderSlot: 'evening',
    language: getDefaultLanguage(deviceLocale),
    defaultCurrency: isCurrency(deviceLocale.currencyCode) ? deviceLocale.currencyCode : 'EUR',
  };
}
