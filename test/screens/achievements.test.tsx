import { screen } from '@testing-library/react-native';

import { ACHIEVEMENT_ICONS } from '@/components/achievements/achievementIcons';

import { renderApp } from '../support/renderApp';
import type { TestOptions } from '../support/testServices';
import { advanceDays, getControl, pressButton, pressTab } from '../support/userActions';

function renderAchievements(options?: TestOptions) {
  const challenges = [{ startedDaysAgo: 4, desires: [8, 7, 7, 6] }];
  return renderApp({ url: '/achievements', challenges, ...options });
}

test('a fresh install shows 26 locked badges', async () => {
  await renderAchievements({ challenges: [] });

  expect(screen.getAllByRole('button', { name: /, Locked, 0 of / })).toHaveLength(26);
});

test('each badge has its own icon', () => {
  expect(new Set(Object.values(ACHIEVEMENT_ICONS)).size).toBe(26);
});

test('the subtitle counts the unlocked badges', async () => {
  await renderAchievements();

  expect(screen.getByText('2 of 26 unlocked')).toBeOnTheScreen();
});

test('pressing a badge shows its description and progress', async () => {
  await renderAchievements();

  await pressButton('7-day streak');

  expect(screen.getByText('Check in 7 days in a row.')).toBeOnTheScreen();
  expect(screen.getByText('Locked, 4 of 7')).toBeOnTheScreen();
});

test('streak progress updates when the date changes', async () => {
  const services = await renderAchievements();

  await advanceDays(services, 1);

  expect(getControl('button', '7-day streak, Locked, 0 of 7')).toBeOnTheScreen();
});

test('titles and unlock dates follow the language', async () => {
  await renderAchievements({ settings: { language: 'fr' } });

  expect(getControl('button', 'Premier défi, Débloqué le 4 janvier 2027')).toBeOnTheScreen();
});

test('Retry loads the badges after a failed read', async () => {
  const { sqlFaults } = await renderApp();
  sqlFaults.shouldFailStatement = () => true;
  await pressTab('Achievements');
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  sqlFaults.shouldFailStatement = () => false;
  await pressButton('Retry');

  expect(screen.getByText('0 of 26 unlocked')).toBeOnTheScreen();
});
