import * as fc from 'fast-check';

import { parsePagePrice } from '@/domain/productPage/parsePagePrice';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

describe('parsePagePrice', () => {
  test.each([
    ['$47.31', 4731],
    ['47,3 €', 4730],
    ['4,731', 473_100],
    ['4.731', 473_100],
    ['4.731,26 €', 473_126],
    ['4\u202f731,26\u00a0€', 473_126],
    ["CHF 4'731.25", 473_125],
    ['₹4,73,126', 47_312_600],
    ['473,- kr', 47_300],
    ['47€31', 4731],
    ['47 € 31 €', 4700],
    ['$47. 31', 4731],
    ['$.47', 47],
    ['Rs.47', 4700],
    ['0.470', 47],
    ['47.310000', 4731],
    ['-20% now £47.31', 4731],
    ['£47.31 - £52.00', 4731],
  ])('reads %j as %d minor units', (text, expectedMinorUnits) => {
    expect(parsePagePrice(text)).toBe(expectedMinorUnits);
  });

  test.each(['', 'Sold out', '25 % off', '9'.repeat(30)])('returns null for %j', (text) => {
    expect(parsePagePrice(text)).toBeNull();
  });

  test('reads any amount formatted for a locale', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'fr-FR', 'fr-CA', 'de-DE', 'de-CH');
    fc.assert(
      fc.property(locales, fc.nat(1_000_000_000), (locale, minorUnits) => {
        const format = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
        expect(parsePagePrice(format.format(minorUnits / 100))).toBe(minorUnits);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});
