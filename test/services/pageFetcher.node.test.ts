import { once } from 'node:events';

import { TRANSFER_TIMEOUT_MS } from '@/services/httpTransfer';
import { createPageFetcher } from '@/services/pageFetcher';

import { type ShopServer, startShopServer } from '../support/shopServer';

let shop: ShopServer;

function fetchPage(url: string, signal = new AbortController().signal) {
  return createPageFetcher(shop.httpClient).fetchPage(url, { acceptLanguage: 'fr-CA', signal });
}

beforeAll(async () => {
  shop = await startShopServer();
});
afterEach(() => jest.useRealTimers());
afterAll(() => shop.stopServer());

test('it returns the decoded HTML', async () => {
  expect(await fetchPage('https://shop.example/french')).toMatchObject({
    page: { html: expect.stringContaining('Cocotte en fonte émaillée') },
  });
});

test('it reports the address after a redirect', async () => {
  expect(await fetchPage('https://shop.example/redirecting')).toMatchObject({
    page: { url: 'https://shop.example/complete' },
  });
});

test('it sends a mobile User-Agent and the given Accept-Language', async () => {
  const [[request]] = await Promise.all([
    once(shop.server, 'request'),
    fetchPage('https://shop.example/complete'),
  ]);

  expect(request.headers).toMatchObject({
    'user-agent': expect.stringContaining('Mobile'),
    'accept-language': 'fr-CA',
  });
});

test('it requests an http address over https', async () => {
  const sendRequest = jest.spyOn(shop.httpClient, 'get').mockResolvedValueOnce({ data: '' });

  await fetchPage('http://shop.example/complete');

  expect(sendRequest.mock.lastCall[0]).toBe('https://shop.example/complete');
});

test('it turns cookies off', async () => {
  const sendRequest = jest.spyOn(shop.httpClient, 'get');

  await fetchPage('https://shop.example/complete');

  expect(sendRequest.mock.lastCall[1]).toMatchObject({ withCredentials: false });
});

test.each([
  ['/blocked', 'blocked'],
  ['/missing', 'not_found'],
  ['/oversized', 'too_large'],
])('%s fails with %s', async (path, errorCode) => {
  expect(await fetchPage(`https://shop.example${path}`)).toEqual({ status: 'failed', errorCode });
});

test('a dropped connection is unreachable', async () => {
  const result = fetchPage('https://shop.example/slow');
  const [request] = await once(shop.server, 'request');

  request.socket.destroy();

  expect(await result).toEqual({ status: 'failed', errorCode: 'unreachable' });
});

test('a response that keeps streaming times out', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const result = fetchPage('https://shop.example/slow');
  await once(shop.server, 'request');

  await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'failed', errorCode: 'timeout' });
});

test('aborting the signal cancels the transfer', async () => {
  const controller = new AbortController();
  const result = fetchPage('https://shop.example/slow', controller.signal);
  await once(shop.server, 'request');

  controller.abort();

  expect(await result).toEqual({ status: 'failed', errorCode: 'cancelled' });
});
