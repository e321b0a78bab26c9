import { act, render } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';

import { MAX_MESSAGE_LENGTH, PAGE_READ_TIMEOUT_MS } from '@/services/browserPageReader';
import { BrowserView, type BrowserViewHandle } from '@/services/browserView';

const PAGE = { url: 'https://shop.example/complete', html: '<html>"Lamp"</html>' };
const mockInjectJavaScript = jest.fn();

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-webview', () => ({
  WebView: jest.fn(({ ref }) => {
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return null;
  }),
}));

const viewRef = createRef<BrowserViewHandle>();
const onStateChange = jest.fn();
const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();
let unmountView: () => void;

function getWebViewProps() {
  return jest.mocked(WebView).mock.lastCall[0];
}

/** Runs the last injected script against `PAGE`, and returns the message that it posts. */
function runInjectedScript() {
  const postMessage = jest.fn();
  runInNewContext(mockInjectJavaScript.mock.lastCall[0], {
    window: { ReactNativeWebView: { postMessage } },
    location: { href: PAGE.url },
    document: { documentElement: { outerHTML: PAGE.html } },
  });
  return JSON.parse(postMessage.mock.lastCall[0]);
}

function emitMessage(data: string, senderUrl = 'https://shop.example') {
  getWebViewProps().onMessage({ nativeEvent: { data, url: senderUrl } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  unmountView = render(
    <BrowserView ref={viewRef} initialUrl={PAGE.url} onStateChange={onStateChange} />,
  ).unmount;
});

describe('privacy', () => {
  test('the view is incognito and refuses third-party cookies', () => {
    expect(getWebViewProps()).toMatchObject({ incognito: true, thirdPartyCookiesEnabled: false });
  });

  test('closing the view clears the cookies', () => {
    unmountView();

    expect(clearCookies).toHaveBeenCalledTimes(1);
  });
});

describe('navigation', () => {
  test('no address is handed to the operating system', () => {
    expect(getWebViewProps().originWhitelist).toEqual(['*']);
  });

  test.each([
    ['https://shop.example/partial', true],
    ['about:blank', true],
    ['intent://shop.example', false],
    ['file:///photo.jpg', false],
    ['unbought://premium', false],
  ])('loading %s is allowed: %s', (url, isAllowed) => {
    expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  test.each([
    [true, 'https://shop.example/partial'],
    [false, PAGE.url],
  ])('an http address with isTopFrame %s leaves the view on %s', (isTopFrame, expectedUrl) => {
    const request = { url: 'http://shop.example/partial', isTopFrame };

    act(() => void getWebViewProps().onShouldStartLoadWithRequest(request));

    expect(getWebViewProps().source).toEqual({ uri: expectedUrl });
  });

  test.each([
    ['https://shop.example/partial', 'https://shop.example/partial'],
    ['javascript:void(0)', PAGE.url],
  ])('a new window for %s leaves the view on %s', (targetUrl, expectedUrl) => {
    act(() => getWebViewProps().onOpenWindow({ nativeEvent: { targetUrl } }));

    expect(getWebViewProps().source).toEqual({ uri: expectedUrl });
  });

  test('the first address can be loaded again', () => {
    viewRef.current.loadUrl(PAGE.url);

    expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining(PAGE.url));
  });

  test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    '%s reports a failure',
    (eventName) => {
      getWebViewProps()[eventName]({ nativeEvent: {}, preventDefault() {} });

      expect(onStateChange).toHaveBeenCalledWith(expect.objectContaining({ hasFailed: true }));
    },
  );
});

describe('readPage', () => {
  test("it returns the displayed page's address and HTML", async () => {
    const result = viewRef.current.readPage();

    emitMessage(JSON.stringify(runInjectedScript()));

    expect(await result).toEqual(PAGE);
  });

  test('a malformed message does not end the request', async () => {
    const result = viewRef.current.readPage();

    emitMessage('not JSON');
    emitMessage(JSON.stringify(runInjectedScript()));

    expect(await result).toEqual(PAGE);
  });

  test.each([
    ['was not requested', { requestId: 'other' }],
    ['names another origin', { url: 'https://other.example/' }],
    ['has no https address', { url: 'about:blank' }],
    ['has no HTML', { html: null }],
    ['is too long', { html: 'x'.repeat(MAX_MESSAGE_LENGTH) }],
  ])('it times out if the only message %s', async (_, overrides) => {
    const result = viewRef.current.readPage();

    emitMessage(JSON.stringify({ ...runInjectedScript(), ...overrides }));
    jest.advanceTimersByTime(PAGE_READ_TIMEOUT_MS);

    expect(await result).toBeNull();
  });
});
