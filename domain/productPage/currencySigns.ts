import { normalizePageText } from './text';

const ISO_CODES = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
  BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
  GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW
  KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN
  NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK
  SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS
  VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

/** A symbol listed under several codes is ambiguous, and `resolveCurrency` chooses among them. */
// prettier-ignore
const SYMBOLS_BY_CODE: Record<string, string[]> = {
  USD: ['$', 'US$', 'US $', '$US', '$ US'],
  CAD: ['$', 'CA$', 'CA $', 'C$', 'C $', 'CDN$', 'CAN$', '$CA', '$ CA'],
  AUD: ['$', 'AU$', 'AU $', 'A$'],
  EUR: ['€', 'EURO', 'Euro', 'euro', 'euros'],
  GBP: ['£'],
  CHF: ['Fr.', 'SFr.'],
  ARS: ['$'], BGN: ['лв'], BRL: ['R$'], CLP: ['$'], CNY: ['¥', '￥', '元', 'RMB'], COP: ['$'],
  CZK: ['Kč'], DKK: ['kr'], HKD: ['$', 'HK$'], HUF: ['Ft'], IDR: ['Rp'], ILS: ['₪', 'NIS'],
  INR: ['₹', 'Rs', 'Rs.'], ISK: ['kr'], JPY: ['¥', '￥', '円'], KRW: ['₩', '원'],
  MXN: ['$', 'MX$'], MYR: ['RM'], NOK: ['kr'], NZD: ['$', 'NZ$'], PHP: ['₱'], PKR: ['Rs', 'Rs.'],
  PLN: ['zł'], RON: ['lei', 'Lei'], RUB: ['₽', 'руб', 'RUR'], SEK: ['kr'], SGD: ['$', 'S$'],
  THB: ['฿'], TRY: ['₺', 'TL'], TWD: ['$', 'NT$', '元'], UAH: ['₴', 'грн'], VND: ['₫'],
};

const CODES_BY_SIGN = new Map(ISO_CODES.map((code) => [code, [code]]));
for (const [code, symbols] of Object.entries(SYMBOLS_BY_CODE)) {
  for (const symbol of symbols) CODES_BY_SIGN.set(symbol, [...listCurrencyCodes(symbol), code]);
}

const REGEXP_SYNTAX = /[$.]/g;
const SYMBOL_ALTERNATIVES = [...new Set(Object.values(SYMBOLS_BY_CODE).flat())]
  .sort((left, right) => right.length - left.length)
  .map((symbol) => symbol.replace(REGEXP_SYNTAX, '\\$&'))
  .join('|');
const SIGN = `([A-Z]{3}|${SYMBOL_ALTERNATIVES})`;
const ANY_SIGN = new RegExp(`(?:^|[^A-Za-z])${SIGN}(?![A-Za-z])`, 'g');
const SIGN_AT_END = new RegExp(`(?:^|[^A-Za-z])${SIGN}(?: ?\\$)?\\s?$`);
const SIGN_AT_START = new RegExp(`^(?:[.,][-–])?\\s?${SIGN}(?![A-Za-z])`);
const MAX_SIGN_CONTEXT_LENGTH = 9;

/** Returns the ISO 4217 codes that `sign` can stand for. */
export function listCurrencyCodes(sign: string | undefined): string[] {
  return CODES_BY_SIGN.get(sign ?? '') ?? [];
}

/** Returns the most specific currency sign in a price's text: "CAD" for "$25 CAD". */
export function findCurrencySign(text: string): string | undefined {
  return selectSpecificSign(
    [...normalizePageText(text).matchAll(ANY_SIGN)].map((match) => match[1]),
  );
}

/** Returns the currency sign that touches the amount at `start` to `end` of `text`. */
export function findAdjacentCurrencySign(
  text: string,
  start: number,
  end: number,
): string | undefined {
  return selectSpecificSign([
    SIGN_AT_END.exec(text.substring(start - MAX_SIGN_CONTEXT_LENGTH, start))?.[1],
    SIGN_AT_START.exec(text.substring(end, end + MAX_SIGN_CONTEXT_LENGTH))?.[1],
  ]);
}

function selectSpecificSign(signs: (string | undefined)[]): string | undefined {
  const firstSign = signs.find((sign) => listCurrencyCodes(sign).length > 0);
  return listCurrencyCodes(firstSign).find((code) => signs.includes(code)) ?? firstSign;
}
