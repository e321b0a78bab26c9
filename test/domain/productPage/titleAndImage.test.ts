import { MAX_TITLE_LENGTH } from '@/domain/challenge';

import { buildJsonLd, buildMetaTags, buildProduct, parsePage } from './pageBuilders';

describe('title', () => {
  test.each([
    ['  Desk\n\t lamp&nbsp;', 'Desk lamp'],
    ['Lampe d&amp;#39;&eacute;tude', "Lampe d'étude"],
    ['Desk lamp &lt;5 W', 'Desk lamp <5 W'],
    ['Desk lamp | Lumina', 'Desk lamp'],
    ['Desk lamp – Lumina France', 'Desk lamp'],
    ['Lumina.example: Desk lamp', 'Desk lamp'],
    ['Desk lamp - Brass', 'Desk lamp - Brass'],
    ['Lumina XL - Brass', 'Lumina XL - Brass'],
  ])('turns og:title %j into %j', (title, expectedTitle) => {
    expect(parsePage(buildMetaTags({ 'og:title': title })).title).toBe(expectedTitle);
  });

  test('is cut to MAX_TITLE_LENGTH code points', () => {
    expect(parsePage(`<h1>${'💡'.repeat(200)}</h1>`).title).toBe('💡'.repeat(MAX_TITLE_LENGTH));
  });

  test.each([
    [
      'omits og:site_name',
      buildMetaTags({ 'og:title': 'Desk lamp — Bright Co', 'og:site_name': 'Bright Co' }),
    ],
    [
      'skips an og:title that is the shop name',
      `${buildMetaTags({ 'og:title': 'Lumina' })}<h1>Desk lamp</h1>`,
    ],
    [
      'skips a heading unlike the document title',
      '<title>Buy desk lamp</title><h1>Cart</h1><h1>Desk lamp</h1>',
    ],
    ['skips the title of an icon', '<svg><title>Search</title></svg><title>Desk lamp</title>'],
    [
      'prefers a product name that the heading repeats',
      `${buildMetaTags({ 'og:title': 'Best deals' })}${buildJsonLd(buildProduct())}<h1>Desk lamp</h1>`,
    ],
    [
      'prefers og:title to a microdata heading',
      `${buildMetaTags({ 'og:title': 'Desk lamp' })}<div itemtype="Product"><h1 itemprop="name">Details about Desk lamp</h1></div>`,
    ],
  ])('%s', (_description, html) => {
    expect(parsePage(html).title).toBe('Desk lamp');
  });
});

describe('image', () => {
  test.each([
    ['/lamp.jpg', 'https://www.lumina.example/lamp.jpg'],
    ['lamp.jpg', 'https://www.lumina.example/products/lamp.jpg'],
    ['//cdn.example/lamp.jpg?w=8&amp;h=6', 'https://cdn.example/lamp.jpg?w=8&h=6'],
  ])('resolves %j to %j', (address, expectedUrl) => {
    expect(parsePage(buildMetaTags({ 'og:image': address })).imageUrl).toBe(expectedUrl);
  });

  test('resolves against the base element', () => {
    const details = parsePage(
      '<base href="//cdn.example/">',
      buildMetaTags({ 'og:image': 'a.jpg' }),
    );
    expect(details.imageUrl).toBe('https://cdn.example/a.jpg');
  });

  test.each([
    'data:image/png;base64,AA',
    'file:///lamp.jpg',
    'https://',
    '/lamp.svg',
    '/shop-logo.png',
  ])('rejects %j', (address) => {
    expect(parsePage(buildMetaTags({ 'og:image': address })).imageUrl).toBeUndefined();
  });

  test('accepts "logo" in the file name of a product with that word in its title', () => {
    const tags = buildMetaTags({ 'og:title': 'Logo hoodie', 'og:image': '/logo-hoodie.jpg' });
    expect(parsePage(tags).imageUrl).toBe('https://www.lumina.example/logo-hoodie.jpg');
  });

  test.each([
    ['an ImageObject', buildJsonLd(buildProduct({ image: [{ url: '/a.jpg' }] }))],
    ['twitter:image', buildMetaTags({ 'twitter:image': '/a.jpg' })],
    ['an image_src link', '<link rel="image_src" href="/a.jpg">'],
    [
      'an image described like the title',
      '<img src="/b.jpg"><img alt="Desk lamp" data-src="/a.jpg"><h1>Desk lamp</h1>',
    ],
    [
      'the large photo after the heading',
      '<h1>Desk lamp</h1><img src="/b.jpg" width="16"><img src="/a.jpg">',
    ],
  ])('falls back to %s', (_description, html) => {
    expect(parsePage(html).imageUrl).toBe('https://www.lumina.example/a.jpg');
  });
});
