import { buildJsonLd, buildMetaTags, buildProduct, parsePage } from './pageBuilders';

const IMAGE_TAG = buildMetaTags({ 'og:image': '/storefront.jpg' });

describe('bot detection and error pages', () => {
  test.each([
    'Just a moment...',
    'Un instant…',
    'Attention Required! | Cloudflare',
    'Access Denied',
    'Access to this page has been denied.',
    'Robot Check',
    'Sorry! Something went wrong!',
    'Accès refusé',
    'Êtes-vous un robot ?',
    '403 Forbidden',
    '503 Service Unavailable',
    '404 | Lumina',
    '404 Not Found – Lumina',
    'Oops! That page can’t be found.',
    'Erreur 404 : page introuvable',
    "La page que vous cherchez n'existe plus",
  ])('gives nothing for the title %j', (title) => {
    expect(parsePage(`<title>${title}</title>`, IMAGE_TAG)).toStrictEqual({});
  });

  test('gives nothing for an error heading under a generic title', () => {
    expect(parsePage('<title>Lamps</title><h1>Page not found</h1>', IMAGE_TAG)).toStrictEqual({});
  });

  test('gives nothing for an error page that recommends a product', () => {
    expect(parsePage('<h1>Page not found</h1>', buildJsonLd(buildProduct()))).toStrictEqual({});
  });

  test.each([
    ['Cloudflare', '<script>window._cf_chl_opt = {};</script>'],
    ['Akamai', '<div id="sec-if-cpt-container"></div>'],
    ['DataDome', '<script src="https://ct.captcha-delivery.com/c.js"></script>'],
    ['PerimeterX', '<div id="px-captcha"></div>'],
    ['Amazon', '<form action="/errors/validateCaptcha"></form>'],
  ])('gives nothing for a challenge by %s', (_vendor, html) => {
    expect(parsePage('<title>Lamps</title>', IMAGE_TAG, html)).toStrictEqual({});
  });

  test('reads a full page that mentions a challenge in its styles', () => {
    const html = `<style>#px-captcha {}</style><h1>Desk lamp</h1>${'Solid brass. '.repeat(200)}`;
    expect(parsePage(html).title).toBe('Desk lamp');
  });

  test.each(['Error 404 T-shirt', 'Robot vacuum', 'Forbidden Island', 'Jeans - 501'])(
    'reads an unpriced product named %j',
    (title) => {
      expect(parsePage(`<title>${title}</title>`).title).toBe(title);
    },
  );

  test('reads a priced product named exactly like an error', () => {
    const product = buildJsonLd(buildProduct({ name: 'Access Denied' }));
    expect(parsePage('<h1>Access Denied</h1>', product).title).toBe('Access Denied');
  });
});
