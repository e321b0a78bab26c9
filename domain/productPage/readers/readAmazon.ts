import type { PriceCandidate, ProductCandidates } from '../candidates';
import { getElementText } from '../pageQueries';
import type { Page, PageElement } from '../scanPage';
import { readDisplayedPrices } from './readDisplayedPrices';

const AMAZON_HOST = /(?:^|\.)amazon\.(?:com|(?:com?\.)?[a-z]{2})$/;
// The first key of the JSON object in `data-a-dynamic-image`.
const QUOTED_ADDRESS = /"(https?:[^"]+)"/;

// Each list covers the desktop, mobile and book layouts, in order of preference.
const TITLE_IDS = ['productTitle', 'ebooksProductTitle', 'title'];
const IMAGE_IDS = ['landingImage', 'main-image', 'imgBlkFront', 'ebooksImgBlkFront'];
const PRICE_IDS = [
  'corePriceDisplay_desktop_feature_div',
  'corePriceDisplay_mobile_feature_div',
  'corePrice_feature_div',
  'corePrice_mobile_feature_div',
  'corePrice_desktop',
  'priceblock_dealprice',
  'priceblock_saleprice',
  'priceblock_ourprice',
  'price_inside_buybox',
  'newBuyBoxPrice',
  'tp_price_block_total_price_ww',
  'kindle-price',
  'buyNewSection',
  'price',
];

export function isAmazonPage({ url }: Page): boolean {
  return AMAZON_HOST.test(url?.hostname ?? '');
}

/** Reads Amazon's own markup, which has no standard product tags. */
export function readAmazon(page: Page): ProductCandidates {
  return {
    title: findElements(page, TITLE_IDS)
      .map((element) => getElementText(page, element))
      .find(Boolean),
    prices: findElements(page, PRICE_IDS)
      .flatMap((element) => readPrices(page, element))
      .slice(0, 1),
    imageAddresses: findElements(page, IMAGE_IDS).flatMap(readImageAddresses),
  };
}

function findElements(page: Page, ids: string[]): PageElement[] {
  const elements = page.elementsWithId.filter(({ attributes }) =>
    ids.includes(attributes.id ?? ''),
  );
  return ids.flatMap((id) => elements.find(({ attributes }) => attributes.id === id) ?? []);
}

function readPrices(page: Page, { textStart, textEnd }: PageElement): PriceCandidate[] {
  const isUnitedStatesShop = page.url?.hostname.endsWith('.com');
  return readDisplayedPrices(page, textStart, textEnd)
    .filter(({ role }) => role !== 'former')
    .map(({ minorUnits, currencySign }) => ({
      minorUnits,
      currencySign: isUnitedStatesShop && currencySign === '$' ? 'USD' : currencySign,
    }));
}

function readImageAddresses({ attributes }: PageElement): string[] {
  return [
    attributes['data-old-hires'],
    attributes['data-a-hires'],
    QUOTED_ADDRESS.exec(attributes['data-a-dynamic-image'] ?? '')?.[1],
    attributes.src,
  ].flatMap((address) => address || []);
}
