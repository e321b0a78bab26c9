import { fireEvent, screen } from '@testing-library/react-native';

import { getSampleId } from '@/dev/sampleData/sampleChallenge';

import { renderApp } from '../support/renderApp';
import {
  fillField,
  getControl,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '../support/userActions';

const DETAIL_URL = `/challenge/${getSampleId(0)}`;

function openDetail(challenge, settings?) {
  return renderApp({ challenges: [challenge], settings, url: DETAIL_URL });
}

describe('a running challenge', () => {
  test('the timeline shows notes and missed days', async () => {
    await openDetail({ startedDaysAgo: 2, desires: [8, null, 6], notesByDay: { 1: 'On sale.' } });

    expect(screen.getByText('On sale.')).toBeOnTheScreen();
    expect(screen.getAllByText('No answer')).toHaveLength(1);
  });

  test('consecutive missed days share one row', async () => {
    await openDetail({ startedDaysAgo: 9, desires: [8] });

    expect(screen.getByText('Days 2 to 9')).toBeOnTheScreen();
  });

  test('the product link opens outside the app', async () => {
    const { externalLinks } = await openDetail({ sourceUrl: 'https://www.shop.example/p/1' });

    await pressControl('link', 'Product page, shop.example');

    expect(externalLinks.openUrl).toHaveBeenCalledWith('https://www.shop.example/p/1');
  });

  test('"I bought it" then shows the prediction', async () => {
    await openDetail({ startedDaysAgo: 9, predictedHold: false });

    await pressButton('I bought it');
    await pressButton('Yes, I bought it');

    expect(screen.getByText('You bought it on day 10')).toBeOnTheScreen();
    expect(screen.getByText("I'll give in")).toBeOnTheScreen();
    expect(screen.getByText('Your prediction was right.')).toBeOnTheScreen();
  });

  test('"Skip it" pressed twice finishes it once', async () => {
    const { haptics } = await openDetail({ startedDaysAgo: 29 });
    await pressButton('Decide');
    const skipButton = getControl('button', 'Skip it');

    fireEvent.press(skipButton);
    fireEvent.press(skipButton);
    await waitUntilIdle();

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(screen.getByText('€129.00')).toBeOnTheScreen();
  });

  test('fewer than three answers still allow the decision', async () => {
    await openDetail({ startedDaysAgo: 29, desires: [8, 8] });

    await pressButton('Decide');

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    expect(getControl('button', 'Skip it')).toBeEnabled();
  });

  test.each(['decision', 'milestone/7', 'milestone/4'])(
    'an early link to %s opens Challenge Detail',
    async (route) => {
      await renderApp({ challenges: [{ startedDaysAgo: 4 }], url: `${DETAIL_URL}/${route}` });

      expect(screen).toHavePathname(DETAIL_URL);
    },
  );
});

describe('milestone notes', () => {
  test('a note unlocks on its day without an answer, and later ones stay locked', async () => {
    await openDetail({ startedDaysAgo: 2 });

    expect(getControl('button', 'Day 3 note, unread')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note locked until day 7')).toBeOnTheScreen();
  });

  test('reading a note removes its unread mark', async () => {
    await openDetail({ startedDaysAgo: 4 });

    await pressButton('Day 3 note');
    await pressButton('Got it');

    expect(getControl('button', 'Day 3 note')).toHaveAccessibleName('Day 3 note');
  });
});

describe('editing', () => {
  test('the change shows on Home', async () => {
    await openDetail({});
    await pressButton('Edit');

    fillField('Item', 'Earbuds');
    fillField('Price', '59,90');
    await pressButton('Save');
    await pressButton('Back');

    expect(getControl('button', 'Earbuds, €59.90')).toBeOnTheScreen();
  });

  test.each([
    ['en', 'Edit', 'Save'],
    ['fr', 'Modifier', 'Enregistrer'],
  ])('a price saved unchanged in %s stays the same', async (language, editLabel, saveLabel) => {
    const { readDatabase } = await openDetail({ priceMinorUnits: 129950 }, { language });

    await pressButton(editLabel);
    await pressButton(saveLabel);

    expect(screen).toHavePathname(DETAIL_URL);
    expect((await readDatabase()).challenges).toMatchObject([{ priceMinorUnits: 129950 }]);
  });
});

describe('deleting', () => {
  test('Cancel keeps the challenge', async () => {
    const { readDatabase } = await openDetail({});

    await pressButton('Delete');
    await pressButton('Cancel');

    expect((await readDatabase()).challenges).toHaveLength(1);
  });

  test('confirming returns to a Home without it', async () => {
    await openDetail({});

    await pressButton('Delete');
    await pressButton('Delete challenge');

    expect(screen.getByText(/Give it thirty days/)).toBeOnTheScreen();
  });
});

test('a finished challenge shows its outcome, prediction and score', async () => {
  await openDetail({ startedDaysAgo: 40, desires: [8, 7, 7], outcome: 'skipped' });

  expect(screen.getByText('You saved €129.00')).toBeOnTheScreen();
  expect(screen.getByText("I'll hold")).toBeOnTheScreen();
  expect(screen.getByText('73')).toBeOnTheScreen();
});
