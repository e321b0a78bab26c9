import { SEARCH_URL } from '@/domain/browserAddress';
import type { WebPage } from '@/domain/webPage';
import type { BrowserViewProps } from '@/services/browserView';
import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import type { FakeNetworkStatus } from './fakeNetworkStatus';
import { SHOP_ORIGIN } from '../shop/shopCatalog';
import { findShopPage } from '../shop/shopPages';

export interface PageViewProps {
  page: WebPage;
  onLinkPress(url: string): void;
}

const SLOW_PAGE_URL = `${SHOP_ORIGIN}/slow`;

/**
 * Returns a view that browses the stand-in shop and draws each page with `PageView`. A search shows
 * the shop's home page, the slow page never finishes or answers, and other addresses fail.
 */
export function createFakeBrowserView(
  networkStatus: FakeNetworkStatus,
  PageView: ComponentType<PageViewProps> = () => null,
) {
  function loadHistoryEntry(urls: string[], index: number) {
    const url = urls[index] ?? SHOP_ORIGIN;
    const shopUrl = url.startsWith(SEARCH_URL) ? `${SHOP_ORIGIN}/` : url;
    return { urls, index, url, page: networkStatus.isOnline() ? findShopPage(shopUrl) : null };
  }

  return function FakeBrowserView({ ref, initialUrl, onStateChange }: BrowserViewProps) {
    const [{ urls, index, url, page }, setEntry] = useState(() =>
      loadHistoryEntry([initialUrl], 0),
    );
    const reportState = useEffectEvent(onStateChange);

    useEffect(() => {
      reportState({
        url,
        canGoBack: index > 0,
        canGoForward: index < urls.length - 1,
        progress: url === SLOW_PAGE_URL ? 0.6 : 1,
        ...(page === null && { hasFailed: true }),
      });
    }, [index, page, url, urls]);

    function loadUrl(nextUrl: string): void {
      setEntry(loadHistoryEntry([...urls.slice(0, index + 1), nextUrl], index + 1));
    }

    useImperativeHandle(ref, () => ({
      loadUrl,
      goBack: () => setEntry(loadHistoryEntry(urls, index - 1)),
      goForward: () => setEntry(loadHistoryEntry(urls, index + 1)),
      reloadPage: () => setEntry(loadHistoryEntry(urls, index)),
      readPage: async () => (url === SLOW_PAGE_URL ? null : page),
    }));

    return page && <PageView page={page} onLinkPress={loadUrl} />;
  };
}
