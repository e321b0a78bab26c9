import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import {
  advanceTimers,
  dispatchEvent,
  fillNewChallenge,
  getControl,
  pressButton,
  pressControl,
} from '../support/userActions';

const BUY_LABEL = 'Buy for €4.99';
const OWNED_TITLE = 'Premium is yours.';

async function openPremium(scriptBilling?) {
  const services = await createTestServices();
  scriptBilling?.(services.billing);
  await launchApp(services, '/premium');
  return services;
}

describe('the price', () => {
  test('it shows a loading state first', async () => {
    await openPremium((billing) => billing.deferCalls('getProduct'));

    expect(getControl('button', 'Loading the price…')).toBeBusy();
  });

  test('an unavailable store can be retried', async () => {
    const { billing } = await openPremium((fake) => (fake.isStoreAvailable = false));
    expect(screen.getByText(/The store is unavailable/)).toBeOnTheScreen();

    billing.isStoreAvailable = true;
    await pressControl('link', 'Retry');

    expect(getControl('button', BUY_LABEL)).toBeEnabled();
  });
});

describe('buying', () => {
  test.each([
    ['purchased', OWNED_TITLE],
    ['pending', /waiting for approval/],
    ['cancelled', /You weren't charged/],
    ['error', /couldn't complete/],
  ])('the result %s is explained', async (outcome, expectedText) => {
    await openPremium((billing) => (billing.purchaseOutcome = outcome));

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a pending purchase unlocks when it completes', async () => {
    const { billing } = await openPremium((fake) => (fake.purchaseOutcome = 'pending'));
    await pressButton(BUY_LABEL);

    await dispatchEvent(billing.completePendingPurchase);

    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  });
});

test('restoring without a purchase says so', async () => {
  await openPremium();

  await pressButton('Restore purchase');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

describe.each([
  ['buyProduct', BUY_LABEL],
  ['restorePurchase', 'Restore purchase'],
])('a slow %s', (methodName, buttonLabel) => {
  test('after 15 s the spinner is replaced by Retry', async () => {
    await openPremium((billing) => billing.deferCalls(methodName));
    await pressButton(buttonLabel);
    await advanceTimers(14_000);
    expect(getControl('button', buttonLabel)).toBeBusy();

    await advanceTimers(1000);

    expect(getControl('button', buttonLabel)).not.toBeBusy();
    expect(getControl('link', 'Retry')).toBeOnTheScreen();
  });

  test('a late result still unlocks', async () => {
    const { billing } = await openPremium((fake) => fake.deferCalls(methodName));
    await pressButton(buttonLabel);
    await advanceTimers(60_000);

    billing.accountStatus = 'purchased';
    await dispatchEvent(billing.completeDeferredCalls);

    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  });
});

describe('the reason', () => {
  test.each([
    ['limit', /two challenges at a time/],
    ['import', /Importing from a link/],
    ['browser', /browser is part of Premium/],
    ['chart', /chart is part of Premium/],
  ])('%s is explained', async (reason, expectedText) => {
    await renderApp({ url: `/premium?reason=${reason}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('buying at the limit continues to New Challenge', async () => {
    await renderApp({ challenges: [{}, {}] });
    await pressButton('Start a challenge');

    await pressButton(BUY_LABEL);

    expect(screen.getByText('What caught your eye?')).toBeOnTheScreen();
  });

  test('a draft refused on save survives the visit to Premium', async () => {
    const services = await renderApp({
      challenges: [{}, {}],
      isPremium: true,
      url: '/challenge/new',
    });
    await fillNewChallenge({ title: 'Third item' });
    await dispatchEvent(services.billing.refundPurchase);

    await pressButton('Start my 30 days');
    await pressButton(BUY_LABEL);
    await pressButton('Start my 30 days');

    expect(getControl('heading', 'Third item')).toBeOnTheScreen();
  });
});

test('a deep link cannot set the premium flag', async () => {
  await renderApp({ url: '/premium?isPremium=true&status=purchased' });

  expect(getControl('button', BUY_LABEL)).toBeOnTheScreen();
});
