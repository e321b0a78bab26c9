import { parseTaggedPrice, type PriceCandidate, type ProductCandidates } from '../candidates';
import { findMainProducts } from './findMainProducts';
import { getChildren, getString, hasMatchingValue, type SchemaNode } from './schemaNode';

const OFFER_TYPE = /Offer$/i;
const UNAVAILABLE = /OutOfStock|SoldOut|Discontinued/i;
const REFERENCE_PRICE_TYPE = /ListPrice|StrikethroughPrice|MSRP|SRP/i;
const QUERY_SEPARATOR = /[?&#]/;
const MAX_OFFER_COUNT = 50;

/** Reads the page's main product from schema.org items, whichever syntax they came from. */
export function readSchemaProduct(
  rootNodes: SchemaNode[],
  pageUrl: URL | undefined,
  pageTitles: string[],
): ProductCandidates {
  const products = findMainProducts(rootNodes, pageTitles);
  const isLinked = createVariantMatcher(pageUrl);
  const variants = preferMatching(
    products.flatMap((product) => [product, ...getChildren(product, 'hasvariant')]),
    (variant) => {
      const variantOffers = listOffers(variant);
      return variantOffers.length > 0 && [variant, ...variantOffers].some(isLinked);
    },
  );
  const productOffers = variants.flatMap(listOffers);
  const offers = productOffers.length > 0 ? productOffers : findDetachedOffers(rootNodes);
  return {
    title: products.map((product) => getString(product, 'name')).find(Boolean),
    prices: sortAvailableFirst(preferMatching(offers, isLinked))
      .slice(0, MAX_OFFER_COUNT)
      .flatMap(readOfferPrices),
    imageAddresses: readImageAddresses(
      [...variants, ...products].find((node) => node.has('image')),
    ),
  };
}

/** Returns a predicate for the variant or offer that `pageUrl` selects, as `?variant=42` does. */
function createVariantMatcher(pageUrl: URL | undefined): (node: SchemaNode) => boolean {
  const pageParameters = new Set(pageUrl?.search.split(QUERY_SEPARATOR).filter(Boolean));
  const pageValues = new Set(
    [...pageParameters].flatMap((parameter) => parameter.split('=')[1] ?? []),
  );
  return (node) => {
    const parameters = getString(node, 'url')?.split(QUERY_SEPARATOR).slice(1) ?? [];
    const hasSameQuery =
      parameters.length > 0 && parameters.every((parameter) => pageParameters.has(parameter));
    const sku = getString(node, 'sku');
    return hasSameQuery || (sku !== undefined && pageValues.has(sku));
  };
}

function preferMatching(nodes: SchemaNode[], predicate: (node: SchemaNode) => boolean) {
  const matchingNodes = nodes.filter(predicate);
  return matchingNodes.length > 0 ? matchingNodes : nodes;
}

/** Includes the offers inside an AggregateOffer, and `product`, which some shops price directly. */
function listOffers(product: SchemaNode): SchemaNode[] {
  const offers = getChildren(product, 'offers');
  return [...offers, ...offers.flatMap((offer) => getChildren(offer, 'offers')), product].filter(
    hasPrice,
  );
}

/** Offers outside any product are trusted only if they agree on the price. */
function findDetachedOffers(rootNodes: SchemaNode[]): SchemaNode[] {
  const offers = rootNodes
    .flatMap((node) => [node, ...getChildren(node, '@graph')])
    .filter((node) => hasPrice(node) && hasMatchingValue(node, '@type', OFFER_TYPE));
  return new Set(offers.map((offer) => getString(offer, 'price'))).size === 1 ? offers : [];
}

function hasPrice(offer: SchemaNode): boolean {
  return offer.has('price') || offer.has('lowprice') || offer.has('pricespecification');
}

function sortAvailableFirst(offers: SchemaNode[]): SchemaNode[] {
  const isUnavailable = (offer: SchemaNode) => hasMatchingValue(offer, 'availability', UNAVAILABLE);
  return [...offers.filter((offer) => !isUnavailable(offer)), ...offers.filter(isUnavailable)];
}

function readOfferPrices(offer: SchemaNode): PriceCandidate[] {
  const nodes = [offer, ...getChildren(offer, 'pricespecification').filter(isSellingPrice)];
  const currencies = nodes.map((node) => getString(node, 'pricecurrency'));
  const defaultCurrency = currencies.find(Boolean);
  return nodes.flatMap((node, index) =>
    parseTaggedPrice(
      getString(node, 'price') ?? getString(node, 'lowprice'),
      currencies[index] ?? defaultCurrency,
    ),
  );
}

function isSellingPrice(specification: SchemaNode): boolean {
  return (
    !hasMatchingValue(specification, 'pricetype', REFERENCE_PRICE_TYPE) &&
    !specification.has('validformembertier')
  );
}

function readImageAddresses(product: SchemaNode | undefined): string[] {
  return (product?.get('image') ?? []).flatMap((image) =>
    typeof image === 'string'
      ? image
      : (getString(image, 'contenturl') ?? getString(image, 'url') ?? []),
  );
}
