import { calculateSimilarity } from '../text';
import {
  getChildren,
  getString,
  getStrings,
  hasMatchingValue,
  type SchemaNode,
} from './schemaNode';

export const MIN_NAME_SIMILARITY = 0.5;

const PRODUCT_TYPE = /(?:^|[/:])(?:Product(?:Group|Model)?|IndividualProduct|Book|Vehicle|Car)$/i;
// Types that can have offers without being the item for sale.
const NON_PRODUCT_TYPE = /(?:Offer|Organization|Store|Business|WebSite|MobileApplication)$/i;
const CONTAINER_PROPERTIES = ['@graph', 'mainentity', 'itemreviewed', 'object'];
const MAX_CONTAINER_DEPTH = 4;
const MAX_PRODUCT_COUNT = 60;
const MAX_NAME_COUNT = 8;

/**
 * Returns the products that the page is about: one, or several that are named equally like
 * `pageTitles`, as variants are. Returns none for a listing of products unlike `pageTitles`.
 */
export function findMainProducts(rootNodes: SchemaNode[], pageTitles: string[]): SchemaNode[] {
  const products = findProducts(rootNodes, 0).slice(0, MAX_PRODUCT_COUNT);
  const names = new Set(products.map((product) => getString(product, 'name')));
  if (names.size <= 1) return products;

  const matches = products
    .map((product) => ({ product, similarity: calculateNameSimilarity(product, pageTitles) }))
    .filter(({ similarity }) => similarity >= MIN_NAME_SIMILARITY);
  // Review widgets add a copy of the product that has no offers.
  const offeredMatches = matches.filter(
    ({ product }) => product.has('offers') || product.has('hasvariant'),
  );
  const preferredMatches = offeredMatches.length > 0 ? offeredMatches : matches;
  const highestSimilarity = Math.max(...preferredMatches.map(({ similarity }) => similarity));
  return preferredMatches
    .filter(({ similarity }) => similarity === highestSimilarity)
    .map(({ product }) => product);
}

/** Loose microdata gives a product several names: its brand's and its breadcrumbs' too. */
function calculateNameSimilarity(product: SchemaNode, pageTitles: string[]): number {
  const names = getStrings(product, 'name').slice(0, MAX_NAME_COUNT);
  if (names.length === 0) return MIN_NAME_SIMILARITY;
  return Math.max(...names.map((name) => calculateSimilarity(name, pageTitles)));
}

function findProducts(nodes: SchemaNode[], depth: number): SchemaNode[] {
  if (depth > MAX_CONTAINER_DEPTH) return [];
  return nodes.flatMap((node) => {
    if (isProduct(node)) return [node];
    const children = CONTAINER_PROPERTIES.flatMap((property) => getChildren(node, property));
    return findProducts(children, depth + 1);
  });
}

function isProduct(node: SchemaNode): boolean {
  return (
    hasMatchingValue(node, '@type', PRODUCT_TYPE) ||
    (node.has('offers') && !hasMatchingValue(node, '@type', NON_PRODUCT_TYPE))
  );
}
