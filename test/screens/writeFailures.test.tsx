import { screen } from '@testing-library/react-native';

import { getSampleId } from '@/dev/sampleData/sampleChallenge';

import { renderApp } from '../support/renderApp';
import {
  fillField,
  fillNewChallenge,
  getControl,
  pressButton,
  pressControl,
} from '../support/userActions';

const DETAIL_URL = `/challenge/${getSampleId(0)}`;

/**
 * Repeats `submitAction`, failing its first statement, then its second, and so on up to `COMMIT`.
 * After each failure, the database must be unchanged and `checkScreen` must pass. A last attempt
 * without a failure must change the database.
 */
async function failEachStatement({ readDatabase, sqlFaults }, submitAction, checkScreen) {
  const initialSnapshot = await readDatabase();

  for (let failingIndex = 0, failedSql; failedSql !== 'COMMIT'; failingIndex += 1) {
    const statements = [];
    sqlFaults.shouldFailStatement = (sql) => statements.push(sql) === failingIndex + 1;
    await submitAction();
    failedSql = statements[failingIndex];

    expect(failedSql).toBeDefined();
    expect(await readDatabase()).toEqual(initialSnapshot);
    expect(screen.getByText(/^Couldn't (save|finish deleting)/)).toBeOnTheScreen();
    checkScreen();
  }

  sqlFaults.shouldFailStatement = () => false;
  await submitAction();
  expect(await readDatabase()).not.toEqual(initialSnapshot);
}

describe('a failure at any statement keeps the database and the input', () => {
  test('creating a challenge', async () => {
    const services = await renderApp({ url: '/challenge/new' });
    await fillNewChallenge();

    await failEachStatement(
      services,
      () => pressButton('Start my 30 days'),
      () => expect(getControl('radio', "I'll hold")).toBeChecked(),
    );
  });

  test('checking in', async () => {
    const services = await renderApp({ challenges: [{ startedDaysAgo: 2, desires: [8, 7] }] });
    await pressButton('Check in');
    fillField('Add a note (optional)', 'Saw it again.');

    await failEachStatement(
      services,
      () => pressButton('Save'),
      () => expect(screen.getByDisplayValue('Saw it again.')).toBeOnTheScreen(),
    );
  });

  test('editing an item', async () => {
    const services = await renderApp({ challenges: [{}], url: `${DETAIL_URL}/edit` });
    fillField('Item', 'Earbuds');

    await failEachStatement(
      services,
      () => pressButton('Save'),
      () => expect(screen.getByDisplayValue('Earbuds')).toBeOnTheScreen(),
    );
  });

  test.each([
    ['deciding', 29, DETAIL_URL, 'Decide', 'Skip it'],
    ['giving in', 9, DETAIL_URL, 'I bought it', 'Yes, I bought it'],
    ['deleting a challenge', 9, DETAIL_URL, 'Delete', 'Delete challenge'],
    ['deleting all data', 9, '/settings', 'Delete all data', 'Delete everything'],
  ])('%s', async (_, startedDaysAgo, url, openLabel, submitLabel) => {
    const services = await renderApp({ challenges: [{ startedDaysAgo }], url });
    await pressButton(openLabel);

    await failEachStatement(
      services,
      () => pressButton(submitLabel),
      () => expect(getControl('button', submitLabel)).toBeEnabled(),
    );
  });

  test('choosing a setting', async () => {
    const services = await renderApp({ url: '/settings' });
    await pressButton('Language');

    await failEachStatement(
      services,
      () => pressControl('radio', 'Français'),
      () => expect(getControl('radio', 'English')).toBeChecked(),
    );
  });

  test('turning the reminder off', async () => {
    const services = await renderApp({ url: '/settings', settings: { reminderEnabled: true } });

    await failEachStatement(
      services,
      () => pressControl('switch', 'Daily reminder'),
      () => expect(getControl('switch', 'Daily reminder')).toBeChecked(),
    );
  });
});

test('a note whose view cannot be stored is readable and stays unread', async () => {
  const { sqlFaults } = await renderApp({ challenges: [{ startedDaysAgo: 4 }], url: DETAIL_URL });
  sqlFaults.shouldFailStatement = (sql) => sql === 'COMMIT';

  await pressButton('Day 3 note');
  await pressButton('Got it');

  expect(getControl('button', 'Day 3 note, unread')).toBeOnTheScreen();
});
