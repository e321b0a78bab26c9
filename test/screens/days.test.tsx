import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/testServices';
import {
  advanceTimers,
  dispatchEvent,
  fillNewChallenge,
  getControl,
  pressButton,
  returnToForeground,
} from '../support/userActions';

const ONE_MINUTE_BEFORE_MIDNIGHT = `${TODAY}T23:59:00+01:00`;
const TWO_MINUTES_MS = 120_000;
const ANSWERED_DAY_10 = { startedDaysAgo: 9, desires: Array(10).fill(5) };

async function saveCheckIn() {
  await pressButton('Check in');
  await pressButton('Save');
}

async function reopenAt(services, time) {
  services.clock.setTime(time);
  await returnToForeground(services);
}

test('the day advances at midnight while the app is open', async () => {
  await renderApp({ challenges: [{ desires: [5] }], time: ONE_MINUTE_BEFORE_MIDNIGHT });

  await advanceTimers(TWO_MINUTES_MS);

  expect(screen.getByText('Day 2/30')).toBeOnTheScreen();
  expect(getControl('button', 'Check in')).toBeOnTheScreen();
});

test('the day advances on foreground after midnight passed in the background', async () => {
  const { appLifecycle, clock } = await renderApp({ challenges: [{ desires: [5] }] });

  await dispatchEvent(() => appLifecycle.emitState(false));
  clock.advanceDays(1);
  await dispatchEvent(() => appLifecycle.emitState(true));

  expect(screen.getByText('Day 2/30')).toBeOnTheScreen();
  expect(getControl('button', 'Check in')).toBeOnTheScreen();
});

test('a check-in opened at 23:59 and saved at 00:01 answers the new day', async () => {
  const { readDatabase } = await renderApp({ challenges: [{}], time: ONE_MINUTE_BEFORE_MIDNIGHT });
  await pressButton('Check in');

  await advanceTimers(TWO_MINUTES_MS);
  expect(screen.getByText('Day 2/30')).toBeOnTheScreen();
  await pressButton('Save');

  expect((await readDatabase()).checkIns).toMatchObject([{ dayIndex: 2, date: '2027-01-09' }]);
});

test('the streak continues across the daylight saving change in Paris', async () => {
  const services = await renderApp({
    challenges: [{ startedDaysAgo: 3 }],
    time: '2027-03-27T23:30:00+01:00',
  });

  await saveCheckIn();
  await reopenAt(services, '2027-03-28T00:30:00+01:00');
  await saveCheckIn();
  await reopenAt(services, '2027-03-29T00:15:00+02:00');
  await saveCheckIn();

  expect(screen.getByText('Day 6/30 · 3-day streak')).toBeOnTheScreen();
});

test('at UTC-6, an answer at 09:00 still counts at 19:00', async () => {
  const time = `${TODAY}T09:00:00-06:00`;
  const services = await renderApp({ challenges: [{}], timeZone: 'America/Chicago', time });
  await saveCheckIn();

  await reopenAt(services, `${TODAY}T19:00:00-06:00`);

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

test('travelling west into the previous date keeps the day, the answer and the streak', async () => {
  const services = await renderApp({ challenges: [ANSWERED_DAY_10] });

  services.clock.timeZone = 'Pacific/Honolulu';
  await returnToForeground(services);

  expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  expect(screen.getByText('Day 10/30 · 10-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

test('with the clock before the start date, Challenge Detail dates the next check-in', async () => {
  const services = await renderApp({ challenges: [ANSWERED_DAY_10] });

  await reopenAt(services, '2026-06-01T10:00:00Z');
  await pressButton('Wireless headphones');

  expect(getControl('img', 'Day 10/30')).toBeOnTheScreen();
  expect(screen.getByText('Next check-in on January 9, 2027.')).toBeOnTheScreen();
});

describe('with the clock set years ahead, then corrected', () => {
  beforeEach(async () => {
    const services = await renderApp({ challenges: [ANSWERED_DAY_10] });
    await reopenAt(services, '2035-01-01T10:00:00Z');
    await reopenAt(services, `${TODAY}T11:00:00Z`);
  });

  test('a running challenge stays at day 30 with its answers', () => {
    expect(screen.getByText('Day 30/30 · 10 of 30 days answered')).toBeOnTheScreen();
  });

  test('a new challenge counts from day 1', async () => {
    await pressButton('Start a challenge');
    await fillNewChallenge();
    await pressButton('Start my 30 days');

    expect(getControl('img', 'Day 1/30')).toBeOnTheScreen();
  });
});

test('five days answered up to yesterday are a streak of 5', async () => {
  await renderApp({ challenges: [{ startedDaysAgo: 5, desires: Array(5).fill(5) }] });

  expect(screen.getByText('Day 6/30 · 5-day streak')).toBeOnTheScreen();
});

describe('opened on day 45 with the last answer on day 12', () => {
  beforeEach(() => renderApp({ challenges: [{ startedDaysAgo: 44, desires: Array(12).fill(5) }] }));

  test('the card offers one last check-in, then the decision', async () => {
    expect(screen.getByText('Day 30/30')).toBeOnTheScreen();

    await saveCheckIn();

    expect(getControl('button', 'Decide')).toBeOnTheScreen();
  });

  test('Challenge Detail offers the check-in and the decision, but not "I bought it"', async () => {
    await pressButton('Wireless headphones');

    expect(getControl('button', 'Check in')).toBeEnabled();
    expect(getControl('button', 'Decide')).toBeEnabled();
    expect(screen.queryByText('I bought it')).toBeNull();
  });
});
