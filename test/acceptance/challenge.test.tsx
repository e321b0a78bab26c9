import { screen } from '@testing-library/react-native';

import { SAMPLE_NEW_CHALLENGE } from '@/dev/sampleData/sampleChallenge';

import { renderApp } from '../support/renderApp';
import { advanceDays, fillNewChallenge, getControl, pressButton } from '../support/userActions';

describe('acceptance 1: empty start', () => {
  test('Home shows the empty state and zero savings', async () => {
    await renderApp();

    expect(screen.getByText(/Give it thirty days/)).toBeOnTheScreen();
    expect(screen.getByText('€0.00')).toBeOnTheScreen();
    expect(screen.queryByText(/Running|Finished/)).toBeNull();
  });
});

describe('acceptance 2: manual create', () => {
  test('the new card shows Day 1/30 with a check-in due', async () => {
    await renderApp();

    await pressButton('Start a challenge');
    await fillNewChallenge({ title: 'Wireless headphones', price: '129.00' });
    await pressButton('Start my 30 days');
    await pressButton('Back');

    expect(getControl('button', 'Wireless headphones, €129.00')).toBeOnTheScreen();
    expect(screen.getByText('Day 1/30')).toBeOnTheScreen();
    expect(getControl('button', 'Check in')).toBeEnabled();
  });
});

describe('acceptance 4: single daily check-in', () => {
  test('the check-in is unavailable until the next date', async () => {
    const services = await renderApp({ challenges: [{ desires: [8] }] });

    await pressButton('Wireless headphones');
    expect(getControl('button', 'Checked in')).toBeDisabled();

    await advanceDays(services, 1);
    expect(getControl('button', 'Check in')).toBeEnabled();
  });
});

describe('acceptance 5: milestone', () => {
  test('the day-7 note is shown after saving', async () => {
    await renderApp({ challenges: [{ startedDaysAgo: 6 }] });

    await pressButton('Check in');
    await pressButton('Save');

    expect(screen.getByText('Day 7 note')).toBeOnTheScreen();
    expect(screen.getByText('Whose deadline was it?')).toBeOnTheScreen();
    expect(screen.getByText(`“${SAMPLE_NEW_CHALLENGE.reason}”`)).toBeOnTheScreen();
  });
});

describe('acceptance 6: decision', () => {
  beforeEach(async () => {
    await renderApp({ challenges: [{ startedDaysAgo: 29, desires: Array(30).fill(3) }] });
    await pressButton('Decide');
  });

  test('it shows the day-one prediction', () => {
    expect(screen.getByText("I'll hold · confidence 4 of 5")).toBeOnTheScreen();
  });

  test('answers averaging 3 score 30', () => {
    expect(screen.getByText('30')).toBeOnTheScreen();
  });

  test('"Skip it" adds 129.00 EUR to the savings', async () => {
    await pressButton('Skip it');

    expect(screen.getByText('Total saved')).toBeOnTheScreen();
    expect(screen.getByText('€129.00')).toBeOnTheScreen();
  });
});

describe('acceptance 7: gave in', () => {
  test('the status is gave_in and the savings are unchanged', async () => {
    const { readDatabase } = await renderApp({ challenges: [{ startedDaysAgo: 9 }] });

    await pressButton('Wireless headphones');
    await pressButton('I bought it');
    await pressButton('Yes, I bought it');
    await pressButton('Back');

    expect((await readDatabase()).challenges).toMatchObject([{ status: 'gave_in' }]);
    expect(screen.getByText('€0.00')).toBeOnTheScreen();
  });
});
