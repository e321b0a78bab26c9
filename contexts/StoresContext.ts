import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Stores } from '@/stores/stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside AppProviders');
  return stores;
}

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelectedState<Selected>(selectState: (state: State) => Selected): Selected {
    return useStore(getStore(useStores()), selectState);
  };
}

export const useAppStore = createStoreHook((stores) => stores.app);
export const useChallengeStore = createStoreHook((stores) => stores.challenges);
export const useDraftStore = createStoreHook((stores) => stores.draft);
export const useLinkImportStore = createStoreHook((stores) => stores.linkImport);
export const usePremiumStore = createStoreHook((stores) => stores.premium);
export const useReminderStore = createStoreHook((stores) => stores.reminders);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useToastStore = createStoreHook((stores) => stores.toast);
