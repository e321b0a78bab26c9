import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { TODAY } from '../support/testServices';
import {
  dispatchEvent,
  fillField,
  fillNewChallenge,
  getControl,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../support/userActions';

async function openNewChallenge(options?) {
  const services = await renderApp(options);
  await pressButton('Start a challenge');
  return services;
}

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add a photo (optional)');
  await pressButton(sourceLabel);
}

describe('the fields', () => {
  test('saving stores every field, with today as day 1', async () => {
    const { readDatabase } = await openNewChallenge();
    fillField('Link', 'Look at this! shop.example/p/1');
    await pressButton('Currency');
    await pressControl('radio', 'Swiss franc');
    await fillNewChallenge({ title: ' Lamp ', price: '1’299.50' });
    await pressControl('radio', "I'll give in");
    await pressControl('radio', 'confidence 2 of 5');

    await pressButton('Start my 30 days');

    expect((await readDatabase()).challenges).toMatchObject([
      {
        title: 'Lamp',
        priceMinorUnits: 129950,
        currency: 'CHF',
        sourceUrl: 'https://shop.example/p/1',
        reason: 'The train is loud.',
        predictedHold: false,
        confidence: 2,
        startDate: TODAY,
        status: 'active',
      },
    ]);
  });

  test('the currency starts as the default currency', async () => {
    await openNewChallenge({ settings: { defaultCurrency: 'AUD' } });

    expect(getControl('button', 'Currency, AUD')).toBeOnTheScreen();
  });

  test('a pasted price selects its currency', async () => {
    await openNewChallenge();

    fillField('Price', '£60');

    expect(getControl('button', 'Currency, GBP')).toBeOnTheScreen();
  });

  test('each invalid field names its cause', async () => {
    await openNewChallenge();
    fillField('Link', 'ftp://shop.example');
    fillField('Price', '1.299');

    await pressButton('Continue');

    expect(screen.getByText(/Use a web address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter a name for the item.')).toBeOnTheScreen();
    expect(screen.getByText('Use at most two decimals.')).toBeOnTheScreen();
  });

  test('a whitespace reason is refused', async () => {
    await openNewChallenge();
    await fillNewChallenge();
    await pressButton('Back');

    fillField('Why do I want it?', ' \n ');
    await pressButton('Continue');

    expect(screen.getByText('Write a few words about why you want it.')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('it survives going back through the steps', async () => {
    await openNewChallenge();
    await fillNewChallenge();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Wireless headphones');
  });

  test('the hardware Back button returns one step', async () => {
    await openNewChallenge();
    await fillNewChallenge();

    await pressHardwareBack();

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('an empty draft closes without a question', async () => {
    await openNewChallenge();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('"Keep editing" keeps a started draft', async () => {
    await openNewChallenge();
    fillField('Item', 'Lamp');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Lamp');
  });

  test('"Discard" empties it', async () => {
    await openNewChallenge();
    fillField('Item', 'Lamp');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Start a challenge');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('');
  });
});

describe('the photo', () => {
  test('it is stored by file name', async () => {
    const { photoStorage, readDatabase } = await openNewChallenge();
    await addPhoto();
    await fillNewChallenge();

    await pressButton('Start my 30 days');

    const [{ photoFileName }] = (await readDatabase()).challenges;
    expect(await photoStorage.listPhotos()).toEqual([photoFileName]);
  });

  test('a discarded draft leaves no file', async () => {
    const { photoStorage } = await openNewChallenge();
    await addPhoto();
    expect(await photoStorage.listPhotos()).toHaveLength(1);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await photoStorage.listPhotos()).toEqual([]);
  });

  test('Continue is disabled while it is being added', async () => {
    const { photoPicker } = await openNewChallenge();
    photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));

    await addPhoto();

    expect(getControl('button', 'Continue')).toBeDisabled();
  });

  test('one that is ready after the form has closed leaves no file', async () => {
    const { photoPicker, photoStorage } = await openNewChallenge();
    let resolvePick;
    photoPicker.pickPhoto.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
    await addPhoto();
    await pressButton('Close');

    await dispatchEvent(() => resolvePick({ status: 'picked', temporaryUri: 'file:///late' }));

    expect(await photoStorage.listPhotos()).toEqual([]);
  });

  test('a refused camera permission links to the system settings', async () => {
    const { externalLinks, photoPicker } = await openNewChallenge();
    photoPicker.pickPhoto.mockResolvedValue({ status: 'permission_denied' });

    await addPhoto('Take a photo');
    await pressControl('link', 'Open system settings');

    expect(externalLinks.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('an undecodable photo shows a message', async () => {
    const { photoStorage } = await openNewChallenge();
    jest.spyOn(photoStorage, 'importPhoto').mockRejectedValue(new Error('injected failure'));

    await addPhoto();

    expect(screen.getByText("Couldn't use this photo. Try another one.")).toBeOnTheScreen();
  });
});
