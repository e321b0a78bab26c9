import { listCurrencyCodes } from './currencySigns';
import type { Page } from './scanPage';

/** The regions whose currency has an ambiguous symbol. */
// prettier-ignore
const CURRENCY_BY_REGION: Record<string, string> = {
  ar: 'ARS', au: 'AUD', ca: 'CAD', cl: 'CLP', cn: 'CNY', co: 'COP', dk: 'DKK', hk: 'HKD',
  in: 'INR', is: 'ISK', jp: 'JPY', mx: 'MXN', no: 'NOK', nz: 'NZD', pk: 'PKR', se: 'SEK',
  sg: 'SGD', tw: 'TWD', us: 'USD',
};

// "currency":"CAD" · currencyCode: 'CAD' · data-currency="CAD" · Shopify.currency = {"active":"CAD"
const CURRENCY_SETTING =
  /[cC]urrency(?:_?[cC]ode)?\\?["']? ?[:=] ?(?:\{"active":)?\\?["']([A-Z]{3})\\?["']/g;
// The excluded country domains are sold worldwide. Colombian shops use .com.co.
const COUNTRY_DOMAIN = /(?:\.com\.|\.(?!ai|cc|co|io|me|tv))([a-z]{2})$/;
// /en-ca/ · /en_us/ · /au/, but not the language codes /en/, /es/, /fr/ and /ar/
const REGION_PATH_PREFIX = /^\/(?:[a-z]{2}[-_/]|(?!en|es|fr|ar))([a-z]{2})\//i;
const REGION_SUBDOMAIN = /^(?!en|es|fr|ar)([a-z]{2})\.[^.]+\./;
const LOCALE_REGION = /^[a-z]{2}[-_]([a-z]{2})$/i;

/**
 * Returns the ISO 4217 code for `signs`, the currency signs that the page attaches to one amount,
 * most reliable first. An ambiguous symbol such as "$" needs other evidence, and has no default.
 */
export function resolveCurrency(page: Page, signs: string[]): string | undefined {
  const possibleCodes = listCurrencyCodes(signs[0]);
  const isPossible = (code: string | undefined) =>
    code !== undefined && (possibleCodes.length === 0 || possibleCodes.includes(code));
  const statedCodes = signs.map(listCurrencyCodes).filter((codes) => codes.length === 1);
  const statedCode = statedCodes.flat().find(isPossible);
  if (statedCode) return statedCode;

  // The address outranks scripts and locale tags, which often keep a template's "USD" and "en-US".
  const addressRegion = findAddressRegion(page);
  return [
    CURRENCY_BY_REGION[addressRegion ?? ''],
    findConfiguredCurrency(page),
    CURRENCY_BY_REGION[addressRegion ?? findLocaleRegion(page) ?? ''],
  ].find(isPossible);
}

/** Returns the currency that the page's scripts and attributes set, if they all agree. */
function findConfiguredCurrency({ html }: Page): string | undefined {
  const codes = [...html.matchAll(CURRENCY_SETTING)].map((match) => match[1]);
  return new Set(codes).size === 1 ? listCurrencyCodes(codes[0])[0] : undefined;
}

function findAddressRegion({ url }: Page): string | undefined {
  if (!url) return undefined;
  const match =
    COUNTRY_DOMAIN.exec(url.hostname) ??
    REGION_PATH_PREFIX.exec(url.pathname) ??
    REGION_SUBDOMAIN.exec(url.hostname);
  return match?.[1]?.toLowerCase();
}

function findLocaleRegion({ elementsByTagName, metaTags }: Page): string | undefined {
  const regions = [elementsByTagName.html[0]?.attributes.lang, metaTags.get('og:locale')].flatMap(
    (locale) => LOCALE_REGION.exec(locale ?? '')?.[1]?.toLowerCase() ?? [],
  );
  return regions.find((region) => region !== 'us') ?? regions[0];
}
