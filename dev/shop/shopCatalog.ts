export const SHOP_ORIGIN = 'https://shop.example';
/** The path under which the dev server serves the shop. */
export const SHOP_MOUNT_PATH = '/_shop';

type ImageName = 'headphones' | 'lamp' | 'casserole' | 'camera';

export interface ShopProduct {
  name: string;
  description: string;
  language: 'en' | 'fr';
  imageName: ImageName;
  price?: { amount: string; currency: string; label: string };
  /** How the page declares the product. */
  markup: 'meta' | 'json-ld';
}

const HEADPHONES: ShopProduct = {
  name: 'Studio wireless headphones',
  description: 'Noise cancelling, 40 hours of battery and wool-lined cushions.',
  language: 'en',
  imageName: 'headphones',
  price: { amount: '129.00', currency: 'EUR', label: '€129.00' },
  markup: 'meta',
};

/** The products on the home page, by path. */
export const LISTED_PRODUCTS: Record<string, ShopProduct> = {
  '/complete': HEADPHONES,
  '/partial': {
    name: 'Brass desk lamp',
    description: 'Made to order, with a linen shade.',
    language: 'en',
    imageName: 'lamp',
    markup: 'meta',
  },
  '/french': {
    name: 'Cocotte en fonte émaillée',
    description: 'Pour six personnes, tous feux dont induction.',
    language: 'fr',
    imageName: 'casserole',
    price: { amount: '249.90', currency: 'EUR', label: '249,90 €' },
    markup: 'json-ld',
  },
  '/blocked': {
    name: 'Instant camera',
    description: 'Pocket-sized prints in ninety seconds.',
    language: 'en',
    imageName: 'camera',
    price: { amount: '79.99', currency: 'GBP', label: '£79.99' },
    markup: 'json-ld',
  },
};

export const PRODUCTS: Record<string, ShopProduct> = {
  ...LISTED_PRODUCTS,
  '/foreign-currency': {
    ...HEADPHONES,
    price: { amount: '19800', currency: 'JPY', label: '¥19,800' },
  },
  '/slow': HEADPHONES,
  '/oversized': HEADPHONES,
};

export const REDIRECTS: Record<string, string> = { '/redirecting': '/complete' };
