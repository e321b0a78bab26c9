import { screen } from '@testing-library/react-native';

import { generateHistory } from '@/dev/sampleData/generateHistory';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const SKIPPED = { startedDaysAgo: 40, outcome: 'skipped' };

test('savings are shown per currency', async () => {
  await renderApp({
    challenges: [SKIPPED, SKIPPED, { ...SKIPPED, currency: 'GBP', priceMinorUnits: 6000 }],
  });

  expect(screen.getByText('€258.00')).toBeOnTheScreen();
  expect(screen.getByText('£60.00')).toBeOnTheScreen();
});

test('live savings add a running challenge pro rata', async () => {
  await renderApp({ challenges: [SKIPPED, { priceMinorUnits: 3000, startedDaysAgo: 9 }] });

  expect(screen.getByText('€139.00')).toBeOnTheScreen();
});

test('due check-ins come first, then due decisions', async () => {
  await renderApp({
    challenges: [
      { title: 'Item to decide', startedDaysAgo: 29, desires: Array(30).fill(5) },
      { title: 'Item answered', startedDaysAgo: 1, desires: [5, 5] },
      { title: 'Item due' },
    ],
  });

  const titles = screen.getAllByText(/^Item/).map((text) => text.children.join(''));
  expect(titles).toEqual(['Item due', 'Item to decide', 'Item answered']);
});

test('a streak of 0 is shown as the number of days answered', async () => {
  await renderApp({ challenges: [{ startedDaysAgo: 11, desires: Array(9).fill(5) }] });

  expect(screen.getByText('Day 12/30 · 9 of 12 days answered')).toBeOnTheScreen();
});

test('only the first rows of a long history are mounted', async () => {
  await renderApp({ challenges: generateHistory(200, 1800, 1) });

  expect(screen.getByText('Finished · 200')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Skipped|Bought|Gave in)/).length).toBeLessThan(20);
});

test("saving a check-in renders no other challenge's card", async () => {
  const { photoStorage } = await renderApp({
    challenges: [
      { photoFileName: 'due.webp' },
      { photoFileName: 'answered.webp', desires: [5] },
      { photoFileName: 'finished.webp', ...SKIPPED },
    ],
  });
  await pressButton('Check in');
  // Each render of a card resolves the URI of its photo.
  const getPhotoUri = jest.spyOn(photoStorage, 'getPhotoUri');

  await pressButton('Save');

  expect(new Set(getPhotoUri.mock.calls.flat())).toEqual(new Set(['due.webp']));
});
