import type { PriceCandidate } from '../candidates';
import { classifyPrice, type PriceRole } from '../classifyPrice';
import { findAdjacentCurrencySign } from '../currencySigns';
import { findElementAt } from '../pageQueries';
import { findAmounts } from '../parsePagePrice';
import type { Page } from '../scanPage';

export interface DisplayedPrice extends PriceCandidate {
  currencySign: string;
  role: PriceRole;
  /** The amount's range in `Page.text`. */
  start: number;
  end: number;
}

const MAX_SEARCH_LENGTH = 4000;
const MAX_PRICE_COUNT = 12;
// Two digits in the next element: the "99" of $229<sup>99</sup> and of 229<sup>€99</sup>.
const DETACHED_CENTS = /^(?:\s?€)?\n€?(\d\d)(?![\d.,%])/;
const CENTS_CLASS = /cents|\bcent\b|centime|decimal|fraction|penny/i;

/** Reads the first amounts that have a currency sign, from `textStart` to `textEnd` of the page. */
export function readDisplayedPrices(
  page: Page,
  textStart: number,
  textEnd: number,
): DisplayedPrice[] {
  const text = page.text.slice(textStart, Math.min(textEnd, textStart + MAX_SEARCH_LENGTH));
  const prices: DisplayedPrice[] = [];
  let previousEnd = 0;
  for (const amount of findAmounts(text)) {
    if (amount.start < previousEnd) continue;
    const cents = amount.hasFraction ? undefined : findDetachedCents(page, textStart + amount.end);
    const end = amount.end + (cents?.textLength ?? 0);
    const currencySign =
      findAdjacentCurrencySign(text, amount.start, end) ??
      (text.slice(amount.start, end).includes('€') ? '€' : undefined);
    if (!currencySign) continue;

    prices.push({
      minorUnits: amount.minorUnits + (cents?.minorUnits ?? 0),
      currencySign,
      role: classifyPrice(page, textStart + amount.start, textStart + end),
      start: textStart + amount.start,
      end: textStart + end,
    });
    if (prices.length === MAX_PRICE_COUNT) break;
    previousEnd = end;
  }
  return prices;
}

function findDetachedCents(page: Page, offset: number) {
  const match = DETACHED_CENTS.exec(page.text.slice(offset, offset + '\n€\n99%'.length));
  if (!match) return undefined;
  const element = findElementAt(page, offset + match[0].length - 1);
  const isCents = element?.tagName === 'sup' || CENTS_CLASS.test(element?.attributes.class ?? '');
  return isCents ? { minorUnits: Number(match[1]), textLength: match[0].length } : undefined;
}
