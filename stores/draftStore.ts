import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ChallengeDraft, createEmptyDraft } from '@/domain/challengeDraft';

import type { SettingsState } from './settingsStore';

/** The state of New Challenge. The built-in browser, a separate route, also writes to it. */
export interface DraftState {
  draft: ChallengeDraft;
  stepIndex: number;
  updateDraft(changes: Partial<ChallengeDraft>): void;
  setStepIndex(stepIndex: number): void;
  resetDraft(): void;
}

export function createDraftStore(settings: StoreApi<SettingsState>) {
  function createDefaultDraft(): ChallengeDraft {
    return createEmptyDraft(settings.getState().settings.defaultCurrency);
  }

  const store = createStore<DraftState>()((set, get) => ({
    draft: createDefaultDraft(),
    stepIndex: 0,
    updateDraft: (changes) => set({ draft: { ...get().draft, ...changes } }),
    setStepIndex: (stepIndex) => set({ stepIndex }),
    resetDraft: () => set({ draft: createDefaultDraft(), stepIndex: 0 }),
  }));

  settings.subscribe(({ settings: { defaultCurrency } }, previousState) => {
    if (defaultCurrency !== previousState.settings.defaultCurrency) {
      store.getState().updateDraft({ currency: defaultCurrency });
    }
  });
  return store;
}
