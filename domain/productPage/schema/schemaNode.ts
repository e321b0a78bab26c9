/**
 * A schema.org item from JSON-LD or microdata. Property names are lower-cased, because shops
 * misspell their case, and every property holds a list.
 */
export type SchemaNode = Map<string, SchemaValue[]>;
export type SchemaValue = string | SchemaNode;

/**
 * The properties that the readers keep. Omitting `isRelatedTo`, `itemListElement` and `review`
 * keeps recommended products out, and skips most of a large document.
 */
// prettier-ignore
export const SCHEMA_PROPERTIES = new Set([
  '@type', '@graph', 'mainentity', 'itemreviewed', 'object',
  'name', 'url', 'sku', 'image', 'contenturl', 'hasvariant',
  'offers', 'availability', 'price', 'lowprice', 'pricecurrency',
  'pricespecification', 'pricetype', 'validformembertier',
]);

export function appendValue(node: SchemaNode, property: string, value: SchemaValue) {
  const values = node.get(property);
  if (values) values.push(value);
  else node.set(property, [value]);
}

export function getString(node: SchemaNode, property: string): string | undefined {
  return node.get(property)?.find((value) => typeof value === 'string');
}

export function getStrings(node: SchemaNode, property: string): string[] {
  return node.get(property)?.filter((value) => typeof value === 'string') ?? [];
}

export function getChildren(node: SchemaNode, property: string): SchemaNode[] {
  return node.get(property)?.filter((value) => typeof value !== 'string') ?? [];
}

export function hasMatchingValue(node: SchemaNode, property: string, pattern: RegExp): boolean {
  return getStrings(node, property).some((value) => pattern.test(value));
}
