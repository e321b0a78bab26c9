import type { ProductCandidates } from './candidates';
import { isErrorPage } from './isErrorPage';
import { findMainHeading, getElementText, listHeadTitles } from './pageQueries';
import { parseHttpUrl } from './parseHttpUrl';
import { isAmazonPage, readAmazon } from './readers/readAmazon';
import { readJsonLd } from './readers/readJsonLd';
import { readMetaTags } from './readers/readMetaTags';
import { readMicrodata } from './readers/readMicrodata';
import { scanPage } from './scanPage';
import { MIN_NAME_SIMILARITY } from './schema/findMainProducts';
import { selectImageUrl } from './selectImageUrl';
import { selectPrice } from './selectPrice';
import { selectTitle } from './selectTitle';
import { calculateSimilarity } from './text';

/** Parsing blocks the JavaScript thread, so characters past this length are ignored. */
export const MAX_PARSED_HTML_LENGTH = 2 * 1024 * 1024;

/** A field that the page does not give is absent. */
export interface ProductDetails {
  /** At most `MAX_TITLE_LENGTH` code points. */
  title?: string;
  /** The amount multiplied by 100, whatever the currency. A positive integer with no upper limit. */
  priceMinorUnits?: number;
  /** Any ISO 4217 code. Present only with a price, and absent if the page leaves it ambiguous. */
  currency?: string;
  /** An absolute http(s) URL. */
  imageUrl?: string;
}

/**
 * Extracts the product from `html`. `pageUrl` is the page's address after redirects. Returns an
 * empty object for a bot detection or error page, and never throws.
 */
export function parseProductPage(html: string, pageUrl: string): ProductDetails {
  const page = scanPage(html.slice(0, MAX_PARSED_HTML_LENGTH), parseHttpUrl(pageUrl));
  const heading = findMainHeading(page);
  const headingText = heading ? getElementText(page, heading) : '';
  const pageTitles = [...listHeadTitles(page), headingText];
  const isAmazon = isAmazonPage(page);
  const jsonLd = readJsonLd(page, pageTitles);
  const sources = [
    ...(isAmazon ? [readAmazon(page)] : []),
    readMetaTags(page),
    jsonLd,
    readMicrodata(page, pageTitles),
  ];

  // og:title is often written for search engines, so a name that the heading repeats outranks it.
  const isNameRepeated = calculateSimilarity(jsonLd.title ?? '', [headingText]) === 1;
  const title = selectTitle(page, [
    isNameRepeated ? jsonLd.title : undefined,
    ...sources.map((source) => source.title),
    headingText,
    page.documentTitle,
  ]);
  const isProductPage = sources.some((source) => isPricedProduct(source, pageTitles));
  if (!isProductPage && isErrorPage(page, [...pageTitles, title ?? ''])) return {};

  const taggedPrices = sources.flatMap((source) => source.prices);
  const imageAddresses = sources.flatMap((source) => source.imageAddresses);
  // On Amazon, the prices that follow the heading of an unavailable product are other products'.
  const price = selectPrice(page, isAmazon ? undefined : heading, taggedPrices);
  const imageUrl = selectImageUrl(page, heading, imageAddresses, title);
  return {
    ...(title && { title }),
    ...(price && { priceMinorUnits: price.priceMinorUnits }),
    ...(price?.currency && { currency: price.currency }),
    ...(imageUrl && { imageUrl }),
  };
}

/** A priced product named like the page is real, even if its name is "Access Denied". */
function isPricedProduct({ title = '', prices }: ProductCandidates, pageTitles: string[]): boolean {
  return prices.length > 0 && calculateSimilarity(title, pageTitles) >= MIN_NAME_SIMILARITY;
}
