import type { Services } from '@/services/services';

import { createAppStore } from './appStore';
import { createChallengeStore } from './challengeStore';
import { createDraftStore } from './draftStore';
import { createLinkImportStore } from './linkImportStore';
import { createPremiumStore } from './premiumStore';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const toast = createToastStore();
  const settings = createSettingsStore(services);
  const premium = createPremiumStore(services, toast);
  const reminders = createReminderStore(services, settings);
  const draft = createDraftStore(settings);
  const linkImport = createLinkImportStore(services, { draft, settings });
  const challenges = createChallengeStore(services, { premium, toast });
  const app = createAppStore(services, { challenges, premium, settings, toast });
  return { app, challenges, draft, linkImport, premium, reminders, settings, toast };
}

/** Subscribes `stores` to the events of `services`. Returns the function that unsubscribes. */
export function subscribeStores(stores: Stores, { billing, database }: Services): () => void {
  // Launch, foreground and midnight each commit the day indexes, so they sync reminders too.
  const removeCommitListener = database.addCommitListener(
    stores.reminders.getState().syncReminders,
  );
  const removeEntitlementListener = billing.addEntitlementListener(
    stores.premium.getState().applyPurchaseResult,
  );
  return () => {
    removeCommitListener();
    removeEntitlementListener();
  };
}
