import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { dispatchEvent, fillField, fillNewChallenge, pressButton } from '../support/userActions';

const PRODUCT_URL = 'https://shop.example/complete';

async function renderForm(link: string, { isPremium = true } = {}) {
  const services = await renderApp({ isPremium, url: '/challenge/new' });
  fillField('Link', link);
  return services;
}

test('Import opens Premium for a free user, without a request', async () => {
  const services = await renderForm(PRODUCT_URL, { isPremium: false });

  await pressButton('Import');

  expect(screen).toHavePathnameWithParams('/premium?reason=import');
  expect(services.pageFetcher.requests).toEqual([]);
});

test('a free user keeps a link but fetches nothing', async () => {
  const services = await renderForm(PRODUCT_URL, { isPremium: false });

  await fillNewChallenge();
  await pressButton('Start my 30 days');

  expect((await services.readDatabase()).challenges).toMatchObject([{ sourceUrl: PRODUCT_URL }]);
  expect(services.pageFetcher.requests).toEqual([]);
});

test('Import fills the title, price and photo', async () => {
  await renderForm(PRODUCT_URL);

  await pressButton('Import');

  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Studio wireless headphones');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('129.00');
  expect(screen.getByRole('button', { name: 'Change the photo' })).toBeOnTheScreen();
});

test('a blocked import shows the failure and suggests Browse', async () => {
  const services = await renderForm(PRODUCT_URL);
  services.pageFetcher.errorCode = 'blocked';

  await pressButton('Import');

  expect(screen.getByText("Couldn't read everything — fill in the rest")).toBeOnTheScreen();
  expect(screen.getByText(/This shop blocks imports. Tap Browse/)).toBeOnTheScreen();
});

test('a link that is not a web address shows an error beside the field', async () => {
  await renderForm('ftp://shop.example/complete');

  await pressButton('Import');

  expect(screen.getByText(/Use a web address/)).toBeOnTheScreen();
});

test('Cancel stops the import', async () => {
  const services = await renderForm(PRODUCT_URL);
  const completeTransfer = services.pageFetcher.deferNextTransfer();
  await pressButton('Import');

  await pressButton('Cancel');
  await dispatchEvent(completeTransfer);

  expect(screen.getByLabelText('Item')).toHaveDisplayValue('');
});

test("a second import deletes the first one's photo", async () => {
  const services = await renderForm(PRODUCT_URL);
  await pressButton('Import');
  const [firstFileName] = await services.photoStorage.listPhotos();

  fillField('Link', 'https://shop.example/partial');
  await pressButton('Import');

  expect(await services.photoStorage.listPhotos()).toEqual([
    expect.not.stringContaining(firstFileName),
  ]);
});

test('an abandoned draft leaves no imported photo', async () => {
  const services = await renderForm(PRODUCT_URL);
  await pressButton('Import');
  expect(services.photoStorage.files.size).toBe(1);

  await pressButton('Close');
  await pressButton('Discard');

  expect(services.photoStorage.files.size).toBe(0);
});
