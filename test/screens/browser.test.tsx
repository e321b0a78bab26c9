import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import type { TestServices } from '../support/testServices';
import {
  dispatchEvent,
  fillField,
  getControl,
  pressButton,
  pressHardwareBack,
  waitUntilIdle,
} from '../support/userActions';

const ADDRESS_LABEL = 'Address or search';

async function openAddress(address: string) {
  fillField(ADDRESS_LABEL, address);
  fireEvent(screen.getByLabelText(ADDRESS_LABEL), 'submitEditing');
  await waitUntilIdle();
}

describe('deep link', () => {
  test('a deep link to /browser is gated', async () => {
    await renderApp({ url: '/browser' });

    expect(screen.getByText('The built-in browser is part of Premium.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(ADDRESS_LABEL)).toBeNull();
  });

  test('"Use this page" opens New Challenge', async () => {
    await renderApp({ isPremium: true, url: '/browser' });
    await openAddress('shop.example/complete');

    await pressButton('Use this page');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('129.00');
  });
});

describe('opened from New Challenge', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderApp({ isPremium: true, url: '/challenge/new' });
    services.clipboard.text = 'Look: https://shop.example/french';
    fillField('Link', 'https://shop.example/blocked');
    await pressButton('Browse');
  });

  test("the draft's link imports from the displayed page, without a fetch", async () => {
    await pressButton('Open shop.example');
    await pressButton('Use this page');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Instant camera');
    expect(services.pageFetcher.requests).toEqual([]);
  });

  test('back returns to the previous page', async () => {
    await openAddress('shop.example/complete');
    await openAddress('shop.example/partial');

    await pressButton('Previous page');
    await pressButton('Use this page');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://shop.example/complete');
  });

  test('forward undoes back', async () => {
    await openAddress('shop.example/complete');
    await openAddress('shop.example/partial');

    await pressButton('Previous page');
    await pressButton('Next page');
    await pressButton('Use this page');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://shop.example/partial');
  });

  test("Android's Back returns from the first page to the start page", async () => {
    await openAddress('shop.example/complete');

    await pressHardwareBack();

    expect(screen.getByText('Find the item')).toBeOnTheScreen();
  });

  test('an address that is not a web address shows an error', async () => {
    await openAddress('ftp://shop.example');

    expect(screen.getByText('Only web addresses can be opened.')).toBeOnTheScreen();
  });

  test('a loading page shows its progress', async () => {
    await openAddress('shop.example/slow');

    expect(getControl('progressbar', 'Loading')).toHaveAccessibilityValue({ now: 60 });
  });

  test('a page that does not answer keeps the browser open with a message', async () => {
    await openAddress('shop.example/slow');

    await pressButton('Use this page');

    expect(screen.getByText(/Couldn't read this page/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/browser');
  });

  test('a page that fails to load cannot be used', async () => {
    await openAddress('shop.example/missing');

    expect(screen.getByText("Couldn't open this page")).toBeOnTheScreen();
    expect(getControl('button', 'Use this page')).toBeDisabled();
  });

  test('Retry loads a page that failed while offline', async () => {
    await dispatchEvent(() => services.networkStatus.emitStatus(false));
    await openAddress('shop.example/complete');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await dispatchEvent(() => services.networkStatus.emitStatus(true));
    await pressButton('Retry');

    expect(getControl('button', 'Use this page')).toBeEnabled();
  });

  test('Paste fills the link from the clipboard on return', async () => {
    await pressButton('Close');
    await pressButton('Paste');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://shop.example/french');
  });

  test('the clipboard is not read without consent', async () => {
    await pressButton('Close');
    await pressButton('No thanks');

    expect(services.clipboard.readCount).toBe(0);
  });

  test('Paste reports a clipboard without a link', async () => {
    services.clipboard.text = 'Milk, eggs';

    await pressButton('Close');
    await pressButton('Paste');

    expect(screen.getByText(/No link could be read/)).toBeOnTheScreen();
  });

  test('Paste is not offered for an empty clipboard', async () => {
    services.clipboard.text = '';

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Paste' })).toBeNull();
  });

  test('Paste is not offered after "Use this page"', async () => {
    await openAddress('shop.example/complete');

    await pressButton('Use this page');

    expect(screen.queryByRole('button', { name: 'Paste' })).toBeNull();
  });
});
