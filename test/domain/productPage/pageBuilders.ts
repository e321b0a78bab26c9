import { parseProductPage, type ProductDetails } from '@/domain/productPage/parseProductPage';

export const PAGE_URL = 'https://www.lumina.example/products/desk-lamp';

export function parsePage(...fragments: string[]): ProductDetails {
  return parseProductPage(fragments.join('\n'), PAGE_URL);
}

export function buildMetaTags(tags: Record<string, string>): string {
  return Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

export function buildJsonLd(json: object | string): string {
  const text = typeof json === 'string' ? json : JSON.stringify(json);
  return `<script type="application/ld+json">${text}</script>`;
}

export function buildOffer(price: number | string, overrides: object = {}): object {
  return { '@type': 'Offer', price, priceCurrency: 'EUR', ...overrides };
}

export function buildProduct(overrides: object = {}): object {
  return { '@type': 'Product', name: 'Desk lamp', offers: buildOffer(49.9), ...overrides };
}

export function buildMicrodataItem(type: string, content: string, property?: string): string {
  const itemProperty = property ? `itemprop="${property}"` : '';
  return `<div ${itemProperty} itemscope itemtype="https://schema.org/${type}">${content}</div>`;
}
