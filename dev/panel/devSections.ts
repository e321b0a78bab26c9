import { readSnapshot, writeSnapshot } from '@/data/snapshot';
import { router } from 'expo-router';

import { devServices, fakes, isBrowserPreview } from '../devServices';
import { buildSnapshot } from '../sampleData/buildSnapshot';
import type { SampleChallenge } from '../sampleData/sampleChallenge';
import { SAMPLE_SETS } from '../sampleData/sampleSets';
import { PRODUCTS, REDIRECTS, SHOP_ORIGIN } from '../shop/shopCatalog';

export interface DevSection {
  title: string;
  getStatus?(): string;
  /** By button label, which is unique across sections. */
  actions: Record<string, () => unknown>;
}

const { billing, clipboard, clock, networkStatus, notifier, sqlFaults } = fakes;

function loadSamples(samples: SampleChallenge[]): Promise<void> {
  return devServices.database.runTransaction(async (connection) => {
    const { settings } = await readSnapshot(connection);
    await writeSnapshot(connection, buildSnapshot(samples, clock.getCurrentTime().today, settings));
  });
}

function failStatements(pattern: RegExp | null): void {
  sqlFaults.shouldFailStatement = (sql) => pattern?.test(sql) ?? false;
}

const dateSection: DevSection = {
  title: 'Date',
  getStatus: () => clock.getCurrentTime().today,
  actions: {
    '-1 day': () => clock.advanceDays(-1),
    '+1 day': () => clock.advanceDays(1),
    '+7 days': () => clock.advanceDays(7),
    '+29 days': () => clock.advanceDays(29),
    'Real date': () => (clock.offsetMs = 0),
  },
};

const sampleSection: DevSection = {
  title: 'Replace the data with',
  actions: Object.fromEntries(
    Object.entries(SAMPLE_SETS).map(([name, samples]) => [name, () => loadSamples(samples)]),
  ),
};

const storeSection: DevSection = {
  title: 'Store',
  getStatus: () => `account ${billing.accountStatus}, next purchase ${billing.purchaseOutcome}`,
  actions: {
    'Grant Premium': billing.completePendingPurchase,
    'Refund Premium': billing.refundPurchase,
    'Purchase succeeds': () => (billing.purchaseOutcome = 'purchased'),
    'Purchase is pending': () => (billing.purchaseOutcome = 'pending'),
    'Purchase is cancelled': () => (billing.purchaseOutcome = 'cancelled'),
    'Purchase fails': () => (billing.purchaseOutcome = 'error'),
    'Purchase is deferred': () => billing.deferCalls('buyProduct'),
    'Price is deferred': () => billing.deferCalls('getProduct'),
    'Complete deferred calls': billing.completeDeferredCalls,
    'Store unavailable': () => (billing.isStoreAvailable = false),
    'Store available': () => (billing.isStoreAvailable = true),
  },
};

const shopSection: DevSection = {
  title: `Start a challenge from ${SHOP_ORIGIN}`,
  actions: Object.fromEntries(
    Object.keys({ ...PRODUCTS, ...REDIRECTS }).map((path) => [
      path,
      () => router.navigate({ pathname: '/challenge/new', params: { text: SHOP_ORIGIN + path } }),
    ]),
  ),
};

const networkSection: DevSection = {
  title: 'Network',
  getStatus: () => (networkStatus.isOnline() ? 'online' : 'offline'),
  actions: {
    'Go offline': () => networkStatus.emitStatus(false),
    'Go online': () => networkStatus.emitStatus(true),
  },
};

const clipboardSection: DevSection = {
  title: 'Clipboard',
  getStatus: () => clipboard.text || 'empty',
  actions: {
    'Copy a shop link': () => (clipboard.text = `${SHOP_ORIGIN}/complete`),
    'Copy plain text': () => (clipboard.text = 'Milk, eggs, bread'),
    'Clear the clipboard': () => (clipboard.text = ''),
  },
};

const notificationSection: DevSection = {
  title: 'Notifications',
  getStatus() {
    const [next] = notifier.pendingReminders;
    return `${notifier.permission}, next: ${next ? `${next.date} "${next.body}"` : 'none'}`;
  },
  actions: {
    'Permission granted': () => (notifier.permission = 'granted'),
    'Permission denied': () => (notifier.permission = 'denied'),
    'Permission undetermined': () => (notifier.permission = 'undetermined'),
    'Scheduling fails': () => (notifier.shouldFailScheduling = true),
    'Scheduling succeeds': () => (notifier.shouldFailScheduling = false),
    'Tap reminder': notifier.tapReminder,
  },
};

const databaseSection: DevSection = {
  title: 'Database',
  actions: {
    'Writes fail': () => failStatements(/^COMMIT/),
    'Reads fail': () => failStatements(/SELECT/),
    'No failures': () => failStatements(null),
  },
};

export const DEV_SECTIONS = [
  dateSection,
  sampleSection,
  storeSection,
  shopSection,
  networkSection,
  ...(isBrowserPreview ? [clipboardSection, notificationSection] : []),
  databaseSection,
];
