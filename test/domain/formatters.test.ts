import { createFormatters } from '@/domain/formatters';
import { getFormattingLocale } from '@/domain/locale';

test.each([
  ['fr', 'fr', 'CA', 'fr-CA'],
  ['en', 'en', 'GB', 'en-GB'],
  ['en', 'fr', 'CA', 'en'],
  ['fr', 'fr', null, 'fr'],
])(
  'language %s on a %s device in %s formats as %s',
  (language, languageCode, regionCode, expectedLocale) => {
    expect(getFormattingLocale(language, { languageCode, regionCode })).toBe(expectedLocale);
  },
);

test.each([
  ['en', '€1,299.00'],
  ['fr', '1\u00a0299,00\u00a0€'],
])('a price in %s is %s', (locale, expectedText) => {
  expect(createFormatters(locale).formatPrice(129900, 'EUR')).toBe(expectedText);
});

test.each([
  ['en-US', 'February 6'],
  ['en-GB', '6 February'],
  ['fr', '6 février'],
])('a date in %s is %s', (locale, expectedText) => {
  expect(createFormatters(locale).formatDate('2027-02-06', 'monthDay')).toBe(expectedText);
});

test.each(['en', 'en-US', 'en-GB', 'en-CA', 'en-AU', 'fr', 'fr-CA', 'fr-CH'])(
  'the three dollars differ in %s',
  (locale) => {
    const { formatPrice } = createFormatters(locale);
    const texts = ['USD', 'CAD', 'AUD'].map((currency) => formatPrice(100, currency));

    expect(new Set(texts).size).toBe(3);
  },
);
