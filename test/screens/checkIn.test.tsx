import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { getSampleId } from '@/dev/sampleData/sampleChallenge';

import { renderApp } from '../support/renderApp';
import { fillField, getControl, pressButton, waitUntilIdle } from '../support/userActions';

const QUESTION = 'How much do you still want it today?';
const LAMP = { title: 'Brass desk lamp' };

function getSlider() {
  return getControl('adjustable', QUESTION);
}

// The native slider is hidden from screen readers, so it has no role to query.
function dragSliderTo(value) {
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', value);
}

describe('the form', () => {
  test.each([
    ['5 without an earlier answer', [], 5],
    ['the last answer', [9, 0, null], 0],
  ])('the slider starts at %s', async (_, desires, expectedDesire) => {
    await renderApp({ challenges: [{ startedDaysAgo: 3, desires }] });

    await pressButton('Check in');

    expect(getSlider()).toHaveAccessibilityValue({ now: expectedDesire });
  });

  test('it saves the desire and the trimmed note', async () => {
    const { readDatabase } = await renderApp({ challenges: [{}] });
    await pressButton('Check in');

    dragSliderTo(8);
    fillField('Add a note (optional)', '  Saw it again. ');
    await pressButton('Save');

    expect((await readDatabase()).checkIns).toMatchObject([{ desire: 8, note: 'Saw it again.' }]);
    expect(screen).toHavePathname('/');
  });

  test('each slider step plays one haptic', async () => {
    const { haptics } = await renderApp({ challenges: [{}] });
    await pressButton('Check in');

    [6, 6, 7].forEach(dragSliderTo);

    expect(haptics.playSelection).toHaveBeenCalledTimes(2);
  });

  test('a screen reader can adjust the slider', async () => {
    await renderApp({ challenges: [{}] });
    await pressButton('Check in');

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getSlider()).toHaveAccessibilityValue({ now: 6 });
  });

  test('a note over 140 characters names the limit and blocks saving', async () => {
    await renderApp({ challenges: [{}] });
    await pressButton('Check in');

    fillField('Add a note (optional)', 'a'.repeat(141));

    expect(screen.getByText('Shorten the note to 140 characters.')).toBeOnTheScreen();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('Save pressed twice writes once', async () => {
    const { readDatabase } = await renderApp({ challenges: [{}, LAMP] });
    await pressButton('Check in, Wireless headphones');
    const saveButton = getControl('button', 'Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect((await readDatabase()).checkIns).toHaveLength(1);
  });

  test('closing with a typed note asks first', async () => {
    await renderApp({ challenges: [{}] });
    await pressButton('Check in');
    fillField('Add a note (optional)', 'Saw it again.');

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('a link to an answered check-in opens Challenge Detail', async () => {
    await renderApp({
      challenges: [{ desires: [5] }],
      url: `/challenge/${getSampleId(0)}/check-in`,
    });

    expect(screen).toHavePathname(`/challenge/${getSampleId(0)}`);
  });
});

describe('with several check-ins due', () => {
  test('saving leads to the next one, then to Home', async () => {
    await renderApp({ challenges: [{}, LAMP] });
    await pressButton('Check in, Wireless headphones');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();

    await pressButton('Save');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Brass desk lamp')).toBeOnTheScreen();

    await pressButton('Save');
    expect(screen).toHavePathname('/');
  });

  test('a milestone note comes before the next one', async () => {
    await renderApp({ challenges: [{ startedDaysAgo: 2 }, LAMP] });
    await pressButton('Check in, Wireless headphones');

    await pressButton('Save');
    await pressButton('Got it');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('closing leaves the rest due', async () => {
    await renderApp({ challenges: [{}, LAMP] });
    await pressButton('Check in, Wireless headphones');
    await pressButton('Save');

    await pressButton('Close');

    expect(getControl('button', 'Check in, Brass desk lamp')).toBeOnTheScreen();
  });

  test('a check-in opened from Challenge Detail returns there', async () => {
    await renderApp({ challenges: [{}, LAMP] });
    await pressButton('Wireless headphones');
    await pressButton('Check in');

    await pressButton('Save');

    expect(screen).toHavePathname(`/challenge/${getSampleId(0)}`);
  });
});
