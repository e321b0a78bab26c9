import { Parser } from 'htmlparser2';

import { MAX_TITLE_LENGTH } from '../challenge';
import { truncateText } from '../textInput';
import type { Page } from './scanPage';
import { normalizePageText, splitWords } from './text';

// The capture group makes `split` keep the separators, at the odd indexes.
const TITLE_SEPARATOR = /( ?\| ?| [-–—·•»] | ?:+ )/;
const FORMATTING_TAG = /<\/?(?:b|br|em|i|p|span|strong|sub|sup) ?\/?>/gi;
// What can follow a shop's name: "Nike.com", "Lenovo US", "Best Buy Canada", "Acme Official Store".
const SHOP_NAME_QUALIFIER =
  /^(?:com|net|shop|store|online|official|site|officiel|boutique|usa|canada|france|australia|belgique|suisse|europe){0,3}(?:(?:co)?[a-z]{2})?$/;
const GENERIC_HOST_LABEL = /^(?:www\d?|m|com?|shop|store)$/;
const WWW_PREFIX = /^www\./;
const DIACRITICS = /[\u0300-\u036f]/g;

/** Returns the first of `candidates` that is more than the shop's name, ready for the form. */
export function selectTitle(page: Page, candidates: (string | undefined)[]): string | undefined {
  const shopNames = listShopNames(page);
  for (const candidate of candidates) {
    const title = candidate && removeShopName(decodeTitle(candidate), shopNames);
    if (title) return truncateText(title, MAX_TITLE_LENGTH);
  }
  return undefined;
}

/** JSON-LD strings often hold entities and formatting tags, and meta tags are often encoded twice. */
function decodeTitle(title: string): string {
  let decodedTitle = '';
  const parser = new Parser({ ontext: (text) => (decodedTitle += text) });
  parser.end(normalizePageText(title).replaceAll('<', '&lt;'));
  return normalizePageText(decodedTitle.replace(FORMATTING_TAG, ' '));
}

function listShopNames({ metaTags, url }: Page): string[] {
  const siteName = decodeTitle(metaTags.get('og:site_name') ?? '');
  const hostLabels = url?.hostname.split('.').slice(0, -1) ?? [];
  return [
    siteName,
    url?.hostname.replace(WWW_PREFIX, '') ?? '',
    ...siteName.split(TITLE_SEPARATOR, 1),
    ...hostLabels.filter((label) => !GENERIC_HOST_LABEL.test(label)),
  ]
    .map(createNameKey)
    .filter(Boolean);
}

/** Removes a leading shop name, and a later one with what follows it, usually a category. */
function removeShopName(title: string, shopNames: string[]): string {
  if (shopNames.includes(createNameKey(title))) return '';
  const allParts = title.split(TITLE_SEPARATOR);
  const parts = shopNames.includes(createNameKey(allParts[0] ?? '')) ? allParts.slice(2) : allParts;
  const shopNameIndex = parts.findIndex((part) => isShopName(part, shopNames));
  return (shopNameIndex > 0 ? parts.slice(0, shopNameIndex - 1) : parts).join('');
}

function isShopName(text: string, shopNames: string[]): boolean {
  const key = createNameKey(text);
  return shopNames.some(
    (name) => key.startsWith(name) && SHOP_NAME_QUALIFIER.test(key.slice(name.length)),
  );
}

/** Maps "Café Noir" and the host label "cafe-noir" to the same key. */
function createNameKey(name: string): string {
  return splitWords(name).join('').normalize('NFD').replace(DIACRITICS, '');
}
