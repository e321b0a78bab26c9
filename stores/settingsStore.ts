import { createStore } from 'zustand/vanilla';

import { findSettings, upsertSettings } from '@/data/settingsRepository';
import { createFormatters, type Formatters } from '@/domain/formatters';
import { getFormattingLocale } from '@/domain/locale';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

export interface SettingsState {
  settings: Settings;
  /** Formats amounts and dates for `settings.language`. */
  formatters: Formatters;
  /** Reads the stored settings. The first launch stores the device's defaults. */
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ database, deviceInfo }: Services) {
  function applySettings(settings: Settings): Pick<SettingsState, 'settings' | 'formatters'> {
    // The translations are bundled, so the language changes synchronously.
    void i18n.changeLanguage(settings.language);
    const locale = getFormattingLocale(settings.language, deviceInfo.getLocale());
    return { settings, formatters: createFormatters(locale) };
  }

  return createStore<SettingsState>()((set, get) => ({
    ...applySettings(createDefaultSettings(deviceInfo.getLocale())),

    async loadSettings() {
      const storedSettings = await database.runQuery(findSettings);
      if (storedSettings) {
        set(applySettings(storedSettings));
      } else {
        await database.runTransaction((connection) => upsertSettings(connection, get().settings));
      }
    },

    async updateSettings(changes) {
      const settings = await database.runTransaction(async (connection) => {
        const storedSettings = (await findSettings(connection)) ?? get().settings;
        const updatedSettings = { ...storedSettings, ...changes };
        await upsertSettings(connection, updatedSettings);
        return updatedSettings;
      });
      set(applySettings(settings));
    },
  }));
}
