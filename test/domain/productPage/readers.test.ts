import { parseProductPage } from '@/domain/productPage/parseProductPage';

import {
  buildJsonLd,
  buildMetaTags,
  buildMicrodataItem,
  buildOffer,
  buildProduct,
  PAGE_URL,
  parsePage,
} from './pageBuilders';

describe('meta tags', () => {
  test.each([
    ['og:price:amount', buildMetaTags({ 'og:price:amount': '49,90' })],
    ['a name attribute', '<META CONTENT=49.90 NAME="Product:Price:Amount">'],
    [
      'a sale price',
      buildMetaTags({ 'product:price:amount': '60', 'product:sale_price:amount': '49.90' }),
    ],
  ])('reads %s', (_description, html) => {
    expect(parsePage(html).priceMinorUnits).toBe(4990);
  });
});

describe('JSON-LD', () => {
  const floorLamp = buildProduct({ name: 'Floor lamp', offers: buildOffer(89) });

  test.each([
    ['an array', [{ '@type': 'WebSite' }, buildProduct()]],
    ['@graph', { '@graph': [buildProduct()] }],
    ['mainEntity', { '@type': 'ItemPage', mainEntity: buildProduct() }],
    ['a ProductGroup', { '@type': 'ProductGroup', hasVariant: [buildProduct()] }],
  ])('finds a product in %s', (_description, json) => {
    expect(parsePage(buildJsonLd(json)).priceMinorUnits).toBe(4990);
  });

  test.each([
    ['the low price of an AggregateOffer', { lowPrice: 49.9, highPrice: 60 }],
    ['an offer inside an AggregateOffer', { offers: [buildOffer(49.9)] }],
    [
      'the first offer in stock',
      [buildOffer(39, { availability: 'OutOfStock' }), buildOffer(49.9)],
    ],
    [
      'the selling price of a priceSpecification',
      { priceSpecification: [{ price: 60, priceType: 'ListPrice' }, { price: 49.9 }] },
    ],
    ['three decimals as a fraction', buildOffer('49.900')],
  ])('reads %s', (_description, offers) => {
    expect(parsePage(buildJsonLd(buildProduct({ offers }))).priceMinorUnits).toBe(4990);
  });

  test.each([
    ['a CDATA wrapper', '/*<![CDATA[*/{"@type":"Product","price":49.9}/*]]>*/'],
    ['a raw line break', '{"@type":"Product","name":"Desk\nlamp","price":49.9}'],
    ['a trailing comma', '{"@type":"Product","price":49.9,\n};'],
    ['an unescaped quotation mark', '{"@type":"Product","name":"12" lamp","price":49.9}'],
    ['an escaped apostrophe', '{"@type":"Product","name":"Kid\\\'s lamp","price":49.9}'],
  ])('tolerates %s', (_description, json) => {
    expect(parsePage(buildJsonLd(json)).priceMinorUnits).toBe(4990);
  });

  test('skips a script that cannot be parsed', () => {
    expect(parsePage(buildJsonLd('{"a'), buildJsonLd(buildProduct())).priceMinorUnits).toBe(4990);
  });

  test.each([
    ['url', { url: '/products/desk-lamp?variant=42' }],
    ['sku', { sku: '42' }],
  ])('prefers the offer whose %s the page address selects', (_property, identifier) => {
    const html = buildJsonLd(
      buildProduct({ offers: [buildOffer(39), buildOffer(59, identifier)] }),
    );
    expect(parseProductPage(html, `${PAGE_URL}?ref=mail&variant=42`).priceMinorUnits).toBe(5900);
  });

  test('prefers the product named like the heading', () => {
    const details = parsePage(buildJsonLd([floorLamp, buildProduct()]), '<h1>Desk lamp</h1>');
    expect(details.priceMinorUnits).toBe(4990);
  });

  test('gives no price for a listing', () => {
    const details = parsePage(buildJsonLd([floorLamp, buildProduct()]), '<h1>New arrivals</h1>');
    expect(details.priceMinorUnits).toBeUndefined();
  });
});

describe('microdata', () => {
  const priceTag = '<meta itemprop="price" content="49.90">';

  test.each([
    ['a content attribute', priceTag],
    ['text', '<span itemprop="price">49,90</span>'],
    ['superscript cents', '<span itemprop="price">$49<sup>90</sup></span>'],
    ['text after a former price', '<p itemprop="price"><del>60 €</del> 49,90 €</p>'],
  ])('reads a price from %s', (_description, html) => {
    const product = buildMicrodataItem('Product', buildMicrodataItem('Offer', html, 'offers'));
    expect(parsePage(product).priceMinorUnits).toBe(4990);
  });

  test.each([
    ['an Offer outside any product', buildMicrodataItem('Offer', priceTag)],
    ['a price outside any item', priceTag],
  ])('reads %s', (_description, html) => {
    expect(parsePage(html).priceMinorUnits).toBe(4990);
  });

  test('reads three decimals in text as thousands', () => {
    expect(parsePage('<b itemprop="price">1.299</b>').priceMinorUnits).toBe(129_900);
  });

  test('rejects differing prices outside any item', () => {
    expect(parsePage(priceTag, '<b itemprop="price">12</b>').priceMinorUnits).toBeUndefined();
  });

  test('ignores the price of a related product', () => {
    const relatedProduct = buildMicrodataItem('Product', priceTag, 'isRelatedTo');
    expect(
      parsePage(buildMicrodataItem('Product', relatedProduct)).priceMinorUnits,
    ).toBeUndefined();
  });

  test('ignores the name of a nested brand', () => {
    const brand = buildMicrodataItem('Brand', '<b itemprop="name">Arco</b>', 'brand');
    const product = buildMicrodataItem('Product', `${brand}<b itemprop="name">Desk lamp</b>`);
    expect(parsePage(product).title).toBe('Desk lamp');
  });
});

describe('Amazon', () => {
  const heading = '<h1><span id="productTitle"> Desk lamp </span></h1>';
  const priceBlock = `<div id="corePrice_feature_div">
    <span class="a-text-strike">$60.00</span><span class="a-price">$49.90</span></div>`;

  test('reads all four fields', () => {
    const image = '<img id="landingImage" src="/small.jpg" data-old-hires="/large.jpg">';
    expect(parseProductPage(heading + priceBlock + image, 'https://www.amazon.com/dp/1')).toEqual({
      title: 'Desk lamp',
      priceMinorUnits: 4990,
      currency: 'USD',
      imageUrl: 'https://www.amazon.com/large.jpg',
    });
  });

  test.each([
    ['ca', 'CAD'],
    ['com.au', 'AUD'],
    ['com.mx', 'MXN'],
  ])('reads "$" on amazon.%s as %s', (domain, expectedCurrency) => {
    const details = parseProductPage(priceBlock, `https://www.amazon.${domain}/dp/1`);
    expect(details.currency).toBe(expectedCurrency);
  });

  test('ignores prices outside the price block', () => {
    const html = `${heading}<span class="a-price">$12.00</span>`;
    expect(parseProductPage(html, 'https://www.amazon.com/dp/1').priceMinorUnits).toBeUndefined();
  });
});
