import { createCurrencyChange, createPriceChange, parseItemForm } from '@/domain/itemForm';

function parseForm(fields) {
  const form = {
    title: 'Lamp',
    priceText: '84',
    currency: 'EUR',
    linkText: '',
    photoFileName: null,
  };
  return parseItemForm({ ...form, ...fields }, 'en');
}

test.each([
  ['  Brass lamp ', 'Brass lamp'],
  ['Brass\r\n  lamp', 'Brass lamp'],
  ['\ufeffBrass\u0000 lamp', 'Brass lamp'],
  ['Cafe\u0301', 'Café'],
])('the title %j is stored as %j', (title, expectedTitle) => {
  expect(parseForm({ title }).item.title).toBe(expectedTitle);
});

test.each([
  ['a whitespace title', { title: ' \u00a0\u200b' }, { title: 'empty' }],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, { title: 'too_long' }],
  ['an empty price', { priceText: '' }, { price: 'empty' }],
  ['a dollar price with euros selected', { priceText: '$84' }, { price: 'ambiguous_dollar' }],
  ['an ftp link', { linkText: 'ftp://shop.example' }, { link: 'invalid' }],
  ['an oversized link', { linkText: `shop.example/${'a'.repeat(5000)}` }, { link: 'too_long' }],
])('%s is rejected', (_, fields, errors) => {
  expect(parseForm(fields)).toEqual({ item: null, errors });
});

test('a price of 0 is valid', () => {
  expect(parseForm({ priceText: '0' }).item.priceMinorUnits).toBe(0);
});

test('a dollar price takes the selected dollar currency', () => {
  expect(parseForm({ priceText: '$84', currency: 'CAD' }).item.currency).toBe('CAD');
});

test('a price that names a currency selects it', () => {
  expect(createPriceChange('£84', 'en')).toEqual({ priceText: '£84', currency: 'GBP' });
});

test('selecting a currency removes the previous symbol from the price', () => {
  expect(createCurrencyChange('CHF', '£84', 'fr')).toEqual({ priceText: '84,00', currency: 'CHF' });
});
