import type { WebPage } from '@/domain/webPage';

import { LISTED_PRODUCTS, PRODUCTS, REDIRECTS, SHOP_ORIGIN, type ShopProduct } from './shopCatalog';

const SHOP_NAME = 'Maple &amp; Finch';

const LABELS = {
  en: { banner: 'Free returns on every order', addToBasket: 'Add to basket' },
  fr: { banner: 'Retours gratuits', addToBasket: 'Ajouter au panier' },
};

const STYLES = `
  body { margin: 0; background: #fff; color: #29231d; font: 15px/1.45 system-ui, sans-serif }
  a { color: inherit; text-decoration: none }
  aside { padding: 6px; background: #29231d; color: #fff; font-size: 12px; text-align: center }
  header { padding: 12px 16px; border-bottom: 1px solid #ece6dd; font: 700 20px Georgia, serif }
  main { padding: 16px }
  img { display: block; width: 100%; aspect-ratio: 1; margin-bottom: 8px; border-radius: 4px }
  h1 { margin: 12px 0 8px; font: 24px Georgia, serif }
  b { display: block }
  nav { display: grid; grid-template-columns: 1fr 1fr; gap: 20px 12px; font-size: 14px }
  button { width: 100%; padding: 15px; border: 0; background: #a8481f; color: #fff; font: inherit }`;

function renderDocument(language: 'en' | 'fr', title: string, head: string, body: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta property="og:site_name" content="${SHOP_NAME}">
  <title>${title} | ${SHOP_NAME}</title>
  ${head}
  <style>${STYLES}</style>
</head>
<body>
  <aside>${LABELS[language].banner}</aside>
  <header><a href="./">${SHOP_NAME}</a></header>
  <main>${body}</main>
</body>
</html>`;
}

function renderMetaTags({ name, imageName, price }: ShopProduct): string {
  return Object.entries({
    'og:title': name,
    'og:image': `images/${imageName}.png`,
    ...(price && {
      'product:price:amount': price.amount,
      'product:price:currency': price.currency,
    }),
  })
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

function renderJsonLd({ name, imageName, price }: ShopProduct): string {
  const product = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name,
    image: `${SHOP_ORIGIN}/images/${imageName}.png`,
    offers: price && { '@type': 'Offer', price: price.amount, priceCurrency: price.currency },
  };
  return `<script type="application/ld+json">${JSON.stringify(product)}</script>`;
}

function renderPrice({ price }: ShopProduct): string {
  return `<b>${price?.label ?? 'Price on request'}</b>`;
}

function renderProductPage(product: ShopProduct): string {
  const { name, description, language, imageName, markup } = product;
  const head = markup === 'meta' ? renderMetaTags(product) : renderJsonLd(product);
  const body = `<img src="images/${imageName}.png" alt="${name}">
    <h1>${name}</h1>
    ${renderPrice(product)}
    <p>${description}</p>
    <button>${LABELS[language].addToBasket}</button>`;
  return renderDocument(language, name, head, body);
}

function renderHomePage(): string {
  const links = Object.entries(LISTED_PRODUCTS).map(
    ([path, product]) => `<a href=".${path}">
      <img src="images/${product.imageName}.png" alt="">${product.name}${renderPrice(product)}
    </a>`,
  );
  const body = `<h1>New this week</h1><nav>${links.join('')}</nav>`;
  return renderDocument('en', 'New this week', '', body);
}

/** Returns the page that a browser displays for `url`, or null if the shop has none. */
export function findShopPage(url: string): WebPage | null {
  const { origin, pathname } = new URL(url);
  if (origin !== SHOP_ORIGIN) return null;
  if (pathname === '/') return { url, html: renderHomePage() };
  const path = REDIRECTS[pathname] ?? pathname;
  const product = PRODUCTS[path];
  return product ? { url: `${SHOP_ORIGIN}${path}`, html: renderProductPage(product) } : null;
}
