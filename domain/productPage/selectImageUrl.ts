import { parseHttpUrl } from './parseHttpUrl';
import type { Page, PageElement } from './scanPage';
import { calculateSimilarity } from './text';

const MAX_ADDRESS_COUNT = 20;
const MAX_IMAGE_ELEMENT_COUNT = 300;
const MIN_ALT_SIMILARITY = 0.6;
const MIN_IMAGE_WIDTH = 150;
// In characters of rendered text.
const MAX_HEADING_DISTANCE = 300;

const PHOTO_FILE = /\.(?:jpe?g|webp)\b/i;
// The app cannot resize these formats.
const VECTOR_OR_ICON_FILE = /\.(?:svg|ico)$/i;
const GENERIC_IMAGE_NAME =
  /(?:^|[^a-z])(logo|favicon|placeholder|no[-_]?image|spinner|loader|loading|spacer|blank)(?![a-z])/i;
// The main photo's class or id in WooCommerce, Magento, PrestaShop, Salesforce and common themes.
const MAIN_IMAGE_NAME =
  /wp-post-image|gallery-placeholder__image|product-cover|bigpic|(?:main|primary)[-_]?(?:product[-_]?)?(?:image|img|photo)/i;

/** Returns the first usable photo in `addresses`, else in the page's other tags and images. */
export function selectImageUrl(
  page: Page,
  heading: PageElement | undefined,
  addresses: string[],
  title = '',
): string | undefined {
  const baseUrl =
    parseHttpUrl(page.elementsByTagName.base[0]?.attributes.href, page.url) ?? page.url;

  function findPhotoUrl(candidates: (string | undefined)[]): string | undefined {
    for (const address of candidates.filter(Boolean).slice(0, MAX_ADDRESS_COUNT)) {
      const url = parseHttpUrl(address, baseUrl);
      if (url && isPhoto(url, title)) return url.href;
    }
    return undefined;
  }

  return (
    findPhotoUrl(addresses) ??
    findPhotoUrl(listSharingImageAddresses(page)) ??
    findPhotoUrl(findProductImages(page, heading, title).flatMap(listImageAddresses))
  );
}

/** A generic word in the file name is acceptable if `title` has it too, as "Logo Hoodie" does. */
function isPhoto({ pathname, search }: URL, title: string): boolean {
  if (VECTOR_OR_ICON_FILE.test(pathname) || (pathname === '/' && !search)) return false;
  const fileName = pathname.slice(pathname.lastIndexOf('/') + 1);
  const genericWord = GENERIC_IMAGE_NAME.exec(fileName)?.[1];
  return !genericWord || title.toLowerCase().includes(genericWord.toLowerCase());
}

function listSharingImageAddresses({ metaTags, elementsByTagName }: Page) {
  const link = elementsByTagName.link.find(({ attributes }) => attributes.rel === 'image_src');
  return [metaTags.get('twitter:image'), metaTags.get('twitter:image:src'), link?.attributes.href];
}

/** Returns the images that are named as the main one or like `title`, then those after `heading`. */
function findProductImages(
  page: Page,
  heading: PageElement | undefined,
  title: string,
): PageElement[] {
  const images = page.elementsByTagName.img
    .slice(0, MAX_IMAGE_ELEMENT_COUNT)
    .filter(({ attributes }) => (Number(attributes.width) || Infinity) >= MIN_IMAGE_WIDTH);
  const namedImages = images.filter(
    ({ attributes: { alt = '', class: className = '', id = '' } }) =>
      MAIN_IMAGE_NAME.test(`${className} ${id}`) ||
      calculateSimilarity(alt, [title]) >= MIN_ALT_SIMILARITY,
  );
  return [...namedImages, ...images.filter((image) => heading && isPhotoAfter(heading, image))];
}

function isPhotoAfter(heading: PageElement, image: PageElement): boolean {
  const distance = image.textStart - heading.textEnd;
  return (
    distance >= 0 && distance <= MAX_HEADING_DISTANCE && PHOTO_FILE.test(image.attributes.src ?? '')
  );
}

/** Lazy loaders keep the real address in a data attribute and a placeholder in `src`. */
function listImageAddresses({ attributes }: PageElement) {
  return [attributes['data-src'], attributes['data-original'], attributes.src];
}
