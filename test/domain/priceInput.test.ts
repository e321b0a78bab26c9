import * as fc from 'fast-check';

import { MAX_PRICE_MINOR_UNITS } from '@/domain/challenge';
import { CURRENCIES } from '@/domain/currency';
import { LANGUAGES } from '@/domain/locale';
import { formatPriceInput, parsePriceInput } from '@/domain/priceInput';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const prices = fc.nat(MAX_PRICE_MINOR_UNITS);

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    ['129', 12900],
    ['129.00', 12900],
    ['129,00', 12900],
    ['129.', 12900],
    ['$129', 12900],
    ['１２９', 12900],
    ['\u200e129\n', 12900],
    ['12,34', 1234],
    ['12.34', 1234],
    ['19.99', 1999],
    [',5', 50],
    ['0.5', 50],
    ['0', 0],
    ['1,299.00', 129900],
    ['1.299,00', 129900],
    ['1 299,00', 129900],
    ['1\u00a0299,00', 129900],
    ['1\u202f299,00', 129900],
    ['1\u2009299', 129900],
    ["1'299.00", 129900],
    ['1’299.00', 129900],
    ['1,299,000', 129900000],
    ['10000000.00', 1000000000],
  ])('%j is %i minor units', (text, minorUnits) => {
    expect(parsePriceInput(text, language)).toEqual({ minorUnits });
  });

  test.each([
    [' €129 ', 12900, 'EUR'],
    ['129 €', 12900, 'EUR'],
    ['129 eur', 12900, 'EUR'],
    ['129 euros', 12900, 'EUR'],
    ['129,00 € TTC', 12900, 'EUR'],
    ['129,00 €*', 12900, 'EUR'],
    ['19€99', 1999, 'EUR'],
    ['1 299€99', 129999, 'EUR'],
    ['CHF 129.-', 12900, 'CHF'],
    ['Fr. 129.–', 12900, 'CHF'],
    ['Fr.12', 1200, 'CHF'],
    ['£129', 12900, 'GBP'],
    ['US$129', 12900, 'USD'],
    ['$129 CAD', 12900, 'CAD'],
    ['129,00 $ CA', 12900, 'CAD'],
    ['A$129', 12900, 'AUD'],
  ])('%j is %i minor units of %s', (text, minorUnits, currency) => {
    expect(parsePriceInput(text, language)).toEqual({ minorUnits, currency });
  });

  test.each([
    ['', 'empty'],
    [' \t', 'empty'],
    ['1.299', 'too_many_decimals'],
    ['0,299', 'too_many_decimals'],
    ['-5', 'negative'],
    ['−5 €', 'negative'],
    ['abc', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['5k', 'not_a_number'],
    ['10 - 20', 'not_a_number'],
    ['€10 £', 'not_a_number'],
    ['1,2,3', 'invalid_grouping'],
    ['129 99', 'invalid_grouping'],
    ['10000000.01', 'too_large'],
    ['¥1299', 'unsupported_currency'],
    ['129 SEK', 'unsupported_currency'],
    ['R$ 129', 'unsupported_currency'],
  ])('%j is the error %s', (text, errorCode) => {
    expect(parsePriceInput(text, language)).toEqual({ errorCode });
  });

  test('a pasted megabyte of digits is an error', () => {
    expect(parsePriceInput('9'.repeat(1_000_000), language)).toEqual({ errorCode: 'not_a_number' });
  });

  test('a price opened for editing reads back unchanged', () => {
    fc.assert(
      fc.property(prices, (minorUnits) => {
        const text = formatPriceInput(minorUnits, language);

        expect(parsePriceInput(text, language)).toEqual({ minorUnits });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a price copied from any supported locale reads back unchanged', () => {
    const locales = fc.constantFrom('en-US', 'en-GB', 'en-CA', 'en-AU', 'fr-FR', 'fr-CA', 'de-CH');
    fc.assert(
      fc.property(
        prices,
        locales,
        fc.constantFrom(...CURRENCIES),
        (minorUnits, locale, currency) => {
          const text = (minorUnits / 100).toLocaleString(locale, { style: 'currency', currency });

          expect({ currency, ...parsePriceInput(text, language) }).toEqual({
            minorUnits,
            currency,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('"1,299" has a thousands comma in English', () => {
  expect(parsePriceInput('1,299', 'en')).toEqual({ minorUnits: 129900 });
});

test('"1,299" has too many decimals in French', () => {
  expect(parsePriceInput('1,299', 'fr')).toEqual({ errorCode: 'too_many_decimals' });
});
