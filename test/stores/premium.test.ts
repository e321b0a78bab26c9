import { FAKE_PURCHASE_TOKEN } from '@/dev/fakes/fakeBilling';
import { getSampleId, SAMPLE_NEW_CHALLENGE } from '@/dev/sampleData/sampleChallenge';

import { flushPromises, launchStores, startStores } from '../support/startStores';
import { createTestServices } from '../support/testServices';

describe('the premium flag', () => {
  test('a purchase is cached in secure storage', async () => {
    const { services, stores } = await startStores();

    await stores.premium.getState().buyPremium();

    expect(services.entitlementStorage.entitlement).toEqual({
      isPremium: true,
      purchaseToken: FAKE_PURCHASE_TOKEN,
    });
  });

  test('a purchase writes nothing to the database', async () => {
    const { services, stores } = await startStores();
    const initialSnapshot = await services.readDatabase();

    await stores.premium.getState().buyPremium();

    expect(await services.readDatabase()).toEqual(initialSnapshot);
  });

  test.each(['pending', 'cancelled', 'error'])('a %s purchase does not set it', async (outcome) => {
    const { services, stores } = await startStores();
    services.billing.purchaseOutcome = outcome;

    await stores.premium.getState().buyPremium();

    expect(stores.premium.getState().isPremium).toBe(false);
  });

  test('a purchase that completed while the app was closed sets it', async () => {
    const services = await createTestServices();
    services.billing.accountStatus = 'purchased';

    const stores = await launchStores(services);

    expect(stores.premium.getState().isPremium).toBe(true);
  });

  test('a purchase sets it even if secure storage cannot be written', async () => {
    const { services, stores } = await startStores();
    services.entitlementStorage.shouldFailWrites = true;

    await stores.premium.getState().buyPremium();

    expect(stores.premium.getState().isPremium).toBe(true);
  });

  test('a refund clears it at the next check', async () => {
    const { services, stores } = await startStores({ isPremium: true });
    services.billing.accountStatus = 'refunded';

    await stores.app.getState().refreshApp();
    await flushPromises();

    expect(stores.premium.getState().isPremium).toBe(false);
    expect(services.entitlementStorage.entitlement.isPremium).toBe(false);
  });

  test.each([
    ['is unavailable', (billing) => (billing.isStoreAvailable = false)],
    ['never answers', (billing) => billing.deferCalls('getCurrentEntitlement')],
    ['answers not_owned', (billing) => (billing.accountStatus = 'not_owned')],
  ])('it stays set when the store %s', async (_, scriptBilling) => {
    const services = await createTestServices({ isPremium: true });
    scriptBilling(services.billing);

    const stores = await launchStores(services);

    expect(stores.premium.getState().isPremium).toBe(true);
  });

  test('a failed secure storage read does not clear it', async () => {
    const services = await createTestServices({ isPremium: true });
    services.billing.isStoreAvailable = false;
    services.entitlementStorage.shouldFailReads = true;
    const stores = await launchStores(services);

    services.entitlementStorage.shouldFailReads = false;
    await stores.app.getState().refreshApp();

    expect(stores.premium.getState().isPremium).toBe(true);
  });
});

describe('the free limit', () => {
  test.each([
    ['two active challenges', [{}, {}], false, 2],
    ['a challenge awaiting its decision', [{}, { startedDaysAgo: 29 }], false, 2],
    ['a finished challenge', [{}, { outcome: 'gave_in' }], false, 3],
    ['premium', [{}, {}], true, 3],
  ])('saving a third challenge with %s', async (_, challenges, isPremium, expectedCount) => {
    const { services, stores } = await startStores({ challenges, isPremium });

    await stores.challenges.getState().createChallenge(SAMPLE_NEW_CHALLENGE);

    expect((await services.readDatabase()).challenges).toHaveLength(expectedCount);
  });

  test('simultaneous saves cannot exceed it', async () => {
    const { services, stores } = await startStores({ challenges: [{}] });
    const { createChallenge } = stores.challenges.getState();

    await Promise.all([
      createChallenge(SAMPLE_NEW_CHALLENGE),
      createChallenge(SAMPLE_NEW_CHALLENGE),
    ]);

    expect((await services.readDatabase()).challenges).toHaveLength(2);
  });

  test('a third running challenge continues after a refund', async () => {
    const { services, stores } = await startStores({ challenges: [{}, {}, {}], isPremium: true });
    services.billing.refundPurchase();

    const answer = { challengeId: getSampleId(2), desire: 4, note: null };
    await stores.challenges.getState().saveCheckIn(answer);

    expect((await services.readDatabase()).checkIns).toMatchObject([answer]);
  });
});
