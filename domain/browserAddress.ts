import { extractProductUrl } from './productUrl';
import { upgradeToHttps } from './webPage';

export const SEARCH_URL = 'https://duckduckgo.com/';

// A search operator such as `site:shop.example` does not match.
const URL_SCHEME = /^([a-z][a-z\d+.-]*:\/|(javascript|data|about|blob|mailto):\S)/i;

/**
 * Returns the https address in `addressText`, or the address of a search for its words. Returns
 * null for empty text and for an address that the browser cannot open.
 */
export function resolveBrowserAddress(addressText: string): string | null {
  const text = addressText.trim();
  const url = extractProductUrl(text);
  if (url !== null) return upgradeToHttps(url);
  if (text === '' || URL_SCHEME.test(text)) return null;
  return `${SEARCH_URL}?${new URLSearchParams({ q: text })}`;
}
