import { parseTaggedPrice, type ProductCandidates } from '../candidates';
import type { Page } from '../scanPage';

const PRICE_KEY_PREFIXES = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'];
const IMAGE_KEYS = ['og:image', 'og:image:secure_url', 'og:image:url'];

/** Reads Open Graph tags. */
export function readMetaTags({ metaTags }: Page): ProductCandidates {
  const currencies = PRICE_KEY_PREFIXES.map((prefix) => metaTags.get(`${prefix}:currency`));
  return {
    title: metaTags.get('og:title'),
    prices: PRICE_KEY_PREFIXES.flatMap((prefix, index) =>
      parseTaggedPrice(
        metaTags.get(`${prefix}:amount`),
        currencies[index] ?? currencies.find(Boolean),
      ),
    ),
    imageAddresses: IMAGE_KEYS.flatMap((key) => metaTags.get(key) ?? []),
  };
}
