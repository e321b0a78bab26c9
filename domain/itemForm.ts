import { type Item, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from './challenge';
import type { Currency } from './currency';
import type { Language } from './locale';
import { formatPriceInput, parsePriceInput, type PriceErrorCode } from './priceInput';
import { extractProductUrl } from './productUrl';
import { normalizeLine, type TextErrorCode, validateRequiredText } from './textInput';

/** An item's fields as typed, shared by New Challenge and Edit. */
export interface ItemForm {
  title: string;
  priceText: string;
  currency: Currency;
  linkText: string;
  photoFileName: string | null;
}

export type LinkErrorCode = 'invalid' | 'too_long';

export interface ItemFormErrors {
  title?: TextErrorCode;
  price?: PriceErrorCode | 'ambiguous_dollar';
  link?: LinkErrorCode;
}

const DOLLAR_CURRENCIES: readonly Currency[] = ['USD', 'CAD', 'AUD'];
const DOLLAR_MARKER = /\$|dollar/i;

export function createItemForm(item: Item, language: Language): ItemForm {
  return {
    title: item.title,
    priceText: formatPriceInput(item.priceMinorUnits, language),
    currency: item.currency,
    linkText: item.sourceUrl ?? '',
    photoFileName: item.photoFileName,
  };
}

/** A price that names a currency also selects it. */
export function createPriceChange(priceText: string, language: Language): Partial<ItemForm> {
  const price = parsePriceInput(priceText, language);
  return 'currency' in price ? { priceText, currency: price.currency } : { priceText };
}

/** Selecting a currency removes the symbol from `priceText`, so the two cannot disagree. */
export function createCurrencyChange(
  currency: Currency,
  priceText: string,
  language: Language,
): Partial<ItemForm> {
  const price = parsePriceInput(priceText, language);
  return 'minorUnits' in price
    ? { currency, priceText: formatPriceInput(price.minorUnits, language) }
    : { currency };
}

/** The link is optional: empty text gives a null `url` and no error. */
export function parseLinkInput(linkText: string): {
  url: string | null;
  errorCode?: LinkErrorCode;
} {
  if (linkText.trim() === '') return { url: null };
  const url = extractProductUrl(linkText);
  if (url === null) return { url, errorCode: 'invalid' };
  return url.length > MAX_URL_LENGTH ? { url: null, errorCode: 'too_long' } : { url };
}

function parseFormPrice(
  { priceText, currency }: ItemForm,
  language: Language,
): { minorUnits?: number; errorCode?: ItemFormErrors['price'] } {
  const price = parsePriceInput(priceText, language);
  const isAmbiguous = DOLLAR_MARKER.test(priceText) && !DOLLAR_CURRENCIES.includes(currency);
  return 'minorUnits' in price && isAmbiguous ? { errorCode: 'ambiguous_dollar' } : price;
}

/** `item` is null if any field has an error. */
export function parseItemForm(
  form: ItemForm,
  language: Language,
): { item: Item | null; errors: ItemFormErrors } {
  const title = normalizeLine(form.title);
  const price = parseFormPrice(form, language);
  const link = parseLinkInput(form.linkText);
  const errors = {
    title: validateRequiredText(title, MAX_TITLE_LENGTH),
    price: price.errorCode,
    link: link.errorCode,
  };
  if (errors.title || errors.link || price.minorUnits === undefined) return { item: null, errors };

  const item = {
    title,
    priceMinorUnits: price.minorUnits,
    currency: form.currency,
    photoFileName: form.photoFileName,
    sourceUrl: link.url,
  };
  return { item, errors };
}
