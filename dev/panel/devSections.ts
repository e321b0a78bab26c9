import { readSnapshot, writeSnapshot } from '@/data/snapshot';

import { devServices, fakes, isBrowserPreview } from '../devServices';
import { buildSnapshot } from '../sampleData/buildSnapshot';
import type { SampleChallenge } from '../sampleData/sampleChallenge';
import { SAMPLE_SETS } from '../sampleData/sampleSets';

export interface DevSection {
  title: string;
  getStatus?(): string;
  /** By button label, which is unique across sections. */
  actions: Record<string, () => unknown>;
}

const { billing, clock, notifier, sqlFaults } = fakes;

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
    'Complete deferred purchase': billing.completeDeferredCalls,
    'Store unavailable': () => (billing.isStoreAvailable = false),
    'Store available': () => (billing.isStoreAvailable = true),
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
  ...(isBrowserPreview ? [notificationSection] : []),
  databaseSection,
];
