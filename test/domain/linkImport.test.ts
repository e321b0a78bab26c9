import { MAX_PRICE_MINOR_UNITS } from '@/domain/challenge';
import { mapProductToFields } from '@/domain/linkImport';

test.each([
  ['en', '129.90'],
  ['fr', '129,90'],
] as const)('a price is written for the language %s as %s', (language, expectedText) => {
  const { fields } = mapProductToFields({ priceMinorUnits: 12990, currency: 'CHF' }, language);

  expect(fields).toEqual({ priceText: expectedText, currency: 'CHF' });
});

test.each([
  ['unsupported_currency', { priceMinorUnits: 1980000, currency: 'JPY' }],
  ['unknown_currency', { priceMinorUnits: 12900 }],
  ['price_too_large', { priceMinorUnits: MAX_PRICE_MINOR_UNITS + 1, currency: 'EUR' }],
])('the price is left out with %s, and the title stays', (errorCode, price) => {
  expect(mapProductToFields({ title: 'Lamp', ...price }, 'en')).toEqual({
    fields: { title: 'Lamp' },
    errorCode,
  });
});

test('the maximum price is accepted', () => {
  const product = { priceMinorUnits: MAX_PRICE_MINOR_UNITS, currency: 'EUR' };

  expect(mapProductToFields(product, 'en').errorCode).toBeUndefined();
});

test('a page that gives nothing has no product', () => {
  expect(mapProductToFields({}, 'en')).toEqual({ fields: {}, errorCode: 'no_product' });
});
