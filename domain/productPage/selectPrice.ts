import type { PriceCandidate } from './candidates';
import { listCurrencyCodes } from './currencySigns';
import { type DisplayedPrice, readDisplayedPrices } from './readers/readDisplayedPrices';
import { resolveCurrency } from './resolveCurrency';
import type { Page, PageElement } from './scanPage';

// Distances are in characters of rendered text.
const MAX_DISTANCE_BEFORE_HEADING = 200;
const MAX_SELLING_PRICE_DISTANCE = 400;
const MAX_UNMARKED_PRICE_DISTANCE = 10;
const MAX_ADJACENT_PRICE_DISTANCE = 40;
const MAX_COMPETING_PRICE_DISTANCE = 150;

const RANGE_SEPARATOR = /^[^a-z\d]{0,4}(?:[-–]|to|à)[^a-z\d]{0,4}$/i;
const VAT_PERCENTAGES = [5, 5.5, 7, 7.7, 8.1, 10, 15, 19, 20, 21, 22, 23, 24, 25];

export interface SelectedPrice {
  priceMinorUnits: number;
  currency: string | undefined;
}

/**
 * Chooses among `taggedPrices` by what the page displays around `heading`. A page with no tagged
 * price yields its displayed price only if that is unambiguous. A tagged price of zero means
 * that the product is not for sale.
 */
export function selectPrice(
  page: Page,
  heading: PageElement | undefined,
  taggedPrices: PriceCandidate[],
): SelectedPrice | undefined {
  const { textStart = 0, textEnd = 0 } = heading ?? {};
  const followingPrices = readDisplayedPrices(page, textEnd, page.text.length);
  const displayedPrices = [
    ...followingPrices,
    ...readDisplayedPrices(page, Math.max(0, textStart - MAX_DISTANCE_BEFORE_HEADING), textStart),
  ];
  const price =
    taggedPrices.length > 0
      ? selectTaggedPrice(taggedPrices.filter(isPositive), displayedPrices.filter(isPositive))
      : heading && selectUntaggedPrice(page, heading, followingPrices);
  if (!price || !isPositive(price)) return undefined;

  const signs = [price, ...taggedPrices, ...displayedPrices]
    .filter((candidate) => hasSameAmount(candidate, price))
    .flatMap(({ currencySign }) => currencySign ?? []);
  return { priceMinorUnits: price.minorUnits, currency: resolveCurrency(page, signs) };
}

function selectTaggedPrice(
  taggedPrices: PriceCandidate[],
  displayedPrices: DisplayedPrice[],
): PriceCandidate | undefined {
  const confirmedPrice = displayedPrices
    .filter(canBeProductPrice)
    .map((displayed) => taggedPrices.find((tagged) => hasSameAmount(tagged, displayed)))
    .find(Boolean);
  return (
    confirmedPrice ?? (taggedPrices[0] && correctTaggedPrice(taggedPrices[0], displayedPrices))
  );
}

/** Takes the displayed amount instead of a tagged one that precedes a discount or omits VAT. */
function correctTaggedPrice(
  taggedPrice: PriceCandidate,
  displayedPrices: DisplayedPrice[],
): PriceCandidate {
  const sellingPrice = displayedPrices.find(({ role }) => role === 'selling');
  if (!sellingPrice || !canShareCurrency(taggedPrice, sellingPrice)) return taggedPrice;

  const isDiscounted =
    sellingPrice.minorUnits < taggedPrice.minorUnits &&
    displayedPrices
      .filter(({ role }) => role === 'former')
      .some((price) => hasSameAmount(price, taggedPrice) && isAdjacent(price, sellingPrice));
  const isNetOfVat = VAT_PERCENTAGES.some(
    (percentage) =>
      Math.round(sellingPrice.minorUnits / (1 + percentage / 100)) === taggedPrice.minorUnits,
  );
  return isDiscounted || isNetOfVat
    ? { ...taggedPrice, minorUnits: sellingPrice.minorUnits }
    : taggedPrice;
}

/** Accepts the first price, or the low end of a range, if it is the only one near `heading`. */
function selectUntaggedPrice(
  page: Page,
  heading: PageElement,
  followingPrices: DisplayedPrice[],
): PriceCandidate | undefined {
  const [price, ...laterPrices] = followingPrices.filter(canBeProductPrice);
  if (!price) return undefined;
  const maxDistance =
    price.role === 'selling' ? MAX_SELLING_PRICE_DISTANCE : MAX_UNMARKED_PRICE_DISTANCE;
  const hasCompetingPrice = laterPrices.some(
    (other) =>
      (other.role === 'selling' || price.role === 'unmarked') &&
      other.start - price.end <= MAX_COMPETING_PRICE_DISTANCE &&
      !hasSameAmount(other, price) &&
      !RANGE_SEPARATOR.test(page.text.slice(price.end, other.start)),
  );
  return price.start - heading.textEnd <= maxDistance && !hasCompetingPrice ? price : undefined;
}

function isPositive({ minorUnits }: PriceCandidate): boolean {
  return minorUnits > 0;
}

function canBeProductPrice({ role }: DisplayedPrice): boolean {
  return role === 'selling' || role === 'unmarked';
}

function canShareCurrency(taggedPrice: PriceCandidate, displayedPrice: DisplayedPrice): boolean {
  const taggedCodes = listCurrencyCodes(taggedPrice.currencySign);
  return (
    taggedCodes.length === 0 ||
    listCurrencyCodes(displayedPrice.currencySign).some((code) => taggedCodes.includes(code))
  );
}

function hasSameAmount(left: PriceCandidate, right: PriceCandidate): boolean {
  return left.minorUnits === right.minorUnits;
}

function isAdjacent(left: DisplayedPrice, right: DisplayedPrice): boolean {
  return Math.abs(left.start - right.start) <= MAX_ADJACENT_PRICE_DISTANCE;
}
