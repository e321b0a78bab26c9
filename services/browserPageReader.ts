import * as v from 'valibot';

import { MAX_URL_LENGTH } from '@/domain/challenge';
import { MAX_PARSED_HTML_LENGTH } from '@/domain/productPage/parseProductPage';
import { isHttpsUrl, type WebPage } from '@/domain/webPage';

export const PAGE_READ_TIMEOUT_MS = 5000;
/** Leaves room for JSON escapes. */
export const MAX_MESSAGE_LENGTH = 2 * MAX_PARSED_HTML_LENGTH;

const messageSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.object({
    requestId: v.string(),
    url: v.pipe(v.string(), v.maxLength(MAX_URL_LENGTH), v.check(isHttpsUrl)),
    html: v.string(),
  }),
);

function createReadScript(requestId: string): string {
  return `window.ReactNativeWebView.postMessage(JSON.stringify({
    requestId: ${JSON.stringify(requestId)},
    url: location.href,
    html: document.documentElement.outerHTML.slice(0, ${MAX_PARSED_HTML_LENGTH}),
  })); true;`;
}

function hasSameOrigin(url: string, senderUrl: string): boolean {
  return isHttpsUrl(senderUrl) && new URL(url).origin === new URL(senderUrl).origin;
}

/**
 * Reads the displayed page through the web view's message channel. Any frame can post to that
 * channel, so a message counts only if it answers a pending request and names its sender's origin.
 */
export function createBrowserPageReader(createRequestId: () => string) {
  const pendingRequests = new Map<string, (page: WebPage) => void>();

  return {
    /** Resolves to null if no valid message arrives within `PAGE_READ_TIMEOUT_MS`. */
    readPage(injectScript: (script: string) => void): Promise<WebPage | null> {
      return new Promise((resolve) => {
        const requestId = createRequestId();
        const timer = setTimeout(() => settleRequest(null), PAGE_READ_TIMEOUT_MS);

        function settleRequest(page: WebPage | null): void {
          clearTimeout(timer);
          pendingRequests.delete(requestId);
          resolve(page);
        }

        pendingRequests.set(requestId, settleRequest);
        injectScript(createReadScript(requestId));
      });
    },

    receiveMessage(message: string, senderUrl: string): void {
      if (pendingRequests.size === 0) return;
      const result = v.safeParse(messageSchema, message, { abortEarly: true });
      if (!result.success) return;
      const { requestId, ...page } = result.output;
      if (hasSameOrigin(page.url, senderUrl)) pendingRequests.get(requestId)?.(page);
    },
  };
}
