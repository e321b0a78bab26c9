import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import { dispatchEvent, fillField, pressButton } from '../support/userActions';

const PRODUCT_URL = 'https://shop.example/p/a%20b?size=M&colour=red+blue#reviews';
const TITLE = 'Lamp & shade, 50% off';
const SHARED_TEXT = `${TITLE} ${PRODUCT_URL}`;
const DEEP_LINK_PATH = `challenge/new?text=${encodeURIComponent(SHARED_TEXT)}`;

// The router's testing library mocks expo-linking; this captures the router's URL listener.
const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

function openUrl(url) {
  const [, handleUrl] = addUrlListener.mock.lastCall;
  return dispatchEvent(() => handleUrl({ url }));
}

function expectSharedItemInForm() {
  expect(screen.getByLabelText('Item')).toHaveDisplayValue(TITLE);
  expect(screen.getByLabelText('Link')).toHaveDisplayValue(PRODUCT_URL);
}

describe('a deep link', () => {
  test('it fills the form of a closed app', async () => {
    await renderApp({ url: `/${DEEP_LINK_PATH}` });

    expectSharedItemInForm();
  });

  test('it fills the form of a running app', async () => {
    await renderApp();

    await openUrl(`unbought://${DEEP_LINK_PATH}`);

    expectSharedItemInForm();
  });

  test('an unencoded link keeps its query', async () => {
    await renderApp();

    await openUrl('unbought://challenge/new?text=https://Shop.Example/p?a=1&b=2+3');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://shop.example/p?a=1&b=2+3');
  });

  test('it saves nothing', async () => {
    const { readDatabase } = await renderApp({ url: `/${DEEP_LINK_PATH}` });

    expect((await readDatabase()).challenges).toEqual([]);
  });

  test('at the free limit it opens Premium, and the item waits for the purchase', async () => {
    await renderApp({ challenges: [{}, {}], url: `/${DEEP_LINK_PATH}` });

    await pressButton('Buy for €4.99');

    expectSharedItemInForm();
  });
});

describe('the share sheet', () => {
  test('it fills the form of a closed app', async () => {
    const services = await createTestServices();
    services.incomingShare.consumeSharedText.mockReturnValueOnce(SHARED_TEXT);

    await launchApp(services, '/share');

    expectSharedItemInForm();
  });

  test('it fills the form of a running app', async () => {
    const { incomingShare } = await renderApp();
    incomingShare.consumeSharedText.mockReturnValueOnce(SHARED_TEXT);

    await openUrl('unbought://expo-sharing');

    expectSharedItemInForm();
  });
});

test('a share replaces an open check-in', async () => {
  await renderApp({ challenges: [{}] });
  await pressButton('Check in');

  await openUrl(`unbought://${DEEP_LINK_PATH}`);
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen).toHavePathname('/');
});

test('sharing an imported link again clears the import result', async () => {
  const path = 'challenge/new?text=https://shop.example/complete';
  await renderApp({ isPremium: true, url: `/${path}` });
  await pressButton('Import');
  expect(screen.getByText(/^Imported/)).toBeOnTheScreen();

  await openUrl(`unbought://${path}`);
  await pressButton('Replace my draft');

  expect(screen.queryByText(/^Imported/)).toBeNull();
});

describe('with a started draft', () => {
  beforeEach(async () => {
    await renderApp({ url: '/challenge/new' });
    fillField('Item', 'My draft');
    await openUrl(`unbought://${DEEP_LINK_PATH}`);
  });

  test('the draft can be kept', async () => {
    await pressButton('Keep my draft');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('My draft');
  });

  test('the draft can be replaced', async () => {
    await pressButton('Replace my draft');

    expectSharedItemInForm();
  });

  test('no second New Challenge is stacked', async () => {
    await pressButton('Replace my draft');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });
});
