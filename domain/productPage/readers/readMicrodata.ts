import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../currency';
import type { ProductCandidates } from '../candidates';
import { getElementText } from '../pageQueries';
import { parsePagePrice } from '../parsePagePrice';
import { isItemScope, type Page, type PageElement } from '../scanPage';
import { readDisplayedPrices } from './readDisplayedPrices';
import { readSchemaProduct } from '../schema/readSchemaProduct';
import { appendValue, SCHEMA_PROPERTIES, type SchemaNode } from '../schema/schemaNode';

const OFFER_TYPE = /Offer$/i;
const PAGE_TYPE = /Page$/i;
const MAX_ELEMENT_COUNT = 1000;
const MAX_PRICE_TEXT_LENGTH = 100;

/** Reads the schema.org product in `itemscope` and `itemprop` attributes. */
export function readMicrodata(page: Page, pageTitles: string[]): ProductCandidates {
  const rootNodes: SchemaNode[] = [];
  const nodesByElement = new Map<PageElement | undefined, SchemaNode>();
  // Receives the properties that broken markup leaves outside any item, or on the page's item.
  const unscopedOffer: SchemaNode = new Map([['@type', ['Offer']]]);

  for (const element of page.microdataElements.slice(0, MAX_ELEMENT_COUNT)) {
    const itemType = element.attributes.itemtype?.trim() ?? '';
    const parentNode = nodesByElement.get(element.itemScope);
    const properties = listProperties(element);
    let node: SchemaNode | undefined;
    if (isItemScope(element) && !PAGE_TYPE.test(itemType)) {
      node = new Map([['@type', [itemType]]]);
      nodesByElement.set(element, node);
      if (!parentNode || properties.length === 0) rootNodes.push(node);
    }
    for (const property of properties.filter((name) => SCHEMA_PROPERTIES.has(name))) {
      const value = node ?? readValue(page, element, property);
      if (value) appendValue(parentNode ?? unscopedOffer, property, value);
    }
  }

  if (new Set(unscopedOffer.get('price')).size === 1) rootNodes.push(unscopedOffer);
  return readSchemaProduct(rootNodes, page.url, pageTitles);
}

/** An Offer without `itemprop` counts as the enclosing item's `offers`. */
function listProperties({ attributes }: PageElement): string[] {
  if (attributes.itemprop) return [...new Set(attributes.itemprop.toLowerCase().split(' '))];
  return OFFER_TYPE.test(attributes.itemtype ?? '') ? ['offers'] : [];
}

function readValue(page: Page, element: PageElement, property: string): string | undefined {
  const { content, href, src, value, 'data-src': lazySource } = element.attributes;
  if (content?.trim()) return content.trim();
  if (property === 'image') return lazySource ?? src ?? href;
  if (property === 'name') return getElementText(page, element);
  if (property === 'price') return value ?? readPriceText(page, element);
  return href ?? src ?? getElementText(page, element);
}

/** A price element's text can hold a former price too, or cents in an element of their own. */
function readPriceText(page: Page, element: PageElement): string | undefined {
  const textEnd = Math.min(element.textEnd, element.textStart + MAX_PRICE_TEXT_LENGTH);
  const price = readDisplayedPrices(page, element.textStart, textEnd).find(
    ({ role }) => role !== 'former',
  );
  const minorUnits = price?.minorUnits ?? parsePagePrice(getElementText(page, element));
  if (minorUnits === null) return undefined;
  return `${minorUnits / MINOR_UNITS_PER_MAJOR_UNIT} ${price?.currencySign ?? ''}`;
}
