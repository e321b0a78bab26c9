import * as fc from 'fast-check';

import { MAX_PARSED_HTML_LENGTH, parseProductPage } from '@/domain/productPage/parseProductPage';

import { buildJsonLd, buildMetaTags, buildProduct, PAGE_URL, parsePage } from './pageBuilders';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

describe('parseProductPage', () => {
  test('reads all four fields from Open Graph tags', () => {
    const tags = buildMetaTags({
      'og:title': 'Desk lamp',
      'og:image': 'https://cdn.example/lamp.jpg',
      'product:price:amount': '49.90',
      'product:price:currency': 'EUR',
    });
    expect(parsePage(tags)).toStrictEqual({
      title: 'Desk lamp',
      priceMinorUnits: 4990,
      currency: 'EUR',
      imageUrl: 'https://cdn.example/lamp.jpg',
    });
  });

  test('omits the fields that the page lacks', () => {
    expect(parsePage('<title>Desk lamp</title>')).toStrictEqual({ title: 'Desk lamp' });
  });

  test('ignores HTML past MAX_PARSED_HTML_LENGTH', () => {
    expect(parsePage(' '.repeat(MAX_PARSED_HTML_LENGTH), '<h1>Desk lamp</h1>')).toStrictEqual({});
  });

  test.each([
    ['unclosed elements', '<div>'.repeat(100_000)],
    ['stray closing tags', '</div>'.repeat(100_000)],
    ['nested microdata items', '<b itemscope>'.repeat(100_000)],
    ['nested JSON-LD arrays', buildJsonLd('['.repeat(100_000) + ']'.repeat(100_000))],
  ])('reads a product after 100,000 %s', (_description, html) => {
    expect(parsePage(html, buildJsonLd(buildProduct())).priceMinorUnits).toBe(4990);
  });

  test('never throws', () => {
    const text = fc.string({ unit: 'binary' });
    const schemaProperty = fc.constantFrom(
      '@type',
      '@graph',
      'name',
      'image',
      'offers',
      'price',
      'url',
    );
    const metaKey = fc.constantFrom(
      'og:title',
      'og:image',
      'og:site_name',
      'og:price:amount',
      'og:price:currency',
    );
    const fragment = fc.oneof(
      text,
      fc.constantFrom('<h1>', '</h1>', '<title>', '<svg>', '<del>', '<sup>', '</p>', '<!--', '&#'),
      fc.constantFrom('<p class="price">', '<b itemscope>', '<i itemprop="price">', '$', '€', '12'),
      text.map((address) => `<base href="${address}"><img src="${address}.jpg">`),
      fc.dictionary(metaKey, text).map(buildMetaTags),
      fc.dictionary(schemaProperty, fc.jsonValue()).map((json) => buildJsonLd(buildProduct(json))),
    );
    const pageUrl = fc.oneof(fc.constantFrom(PAGE_URL, 'https://www.amazon.fr/dp/1'), text);
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), pageUrl, (fragments, url) => {
        expect(() => parseProductPage(fragments.join(''), url)).not.toThrow();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });
});
