import type { ProductCandidates } from '../candidates';
import type { Page } from '../scanPage';
import { readSchemaProduct } from '../schema/readSchemaProduct';
import { SCHEMA_PROPERTIES, type SchemaNode, type SchemaValue } from '../schema/schemaNode';

const MAX_JSON_DEPTH = 16;
const JSON_START = /\{|\[\s*\{/;
const CDATA_MARKER = /<!\[CDATA\[|\]\]>/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f]+/g;
const TRAILING_COMMA = /,(?= *[}\]])/g;

/** Reads the schema.org product in `<script type="application/ld+json">` elements. */
export function readJsonLd(page: Page, pageTitles: string[]): ProductCandidates {
  const rootNodes = page.jsonLdScripts
    .flatMap((script) => convertJson(parseJson(script) ?? parseJson(repairJson(script)), 0))
    .filter((value) => typeof value !== 'string');
  return readSchemaProduct(rootNodes, page.url, pageTitles);
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Removes what shop templates commonly add: wrappers, raw line breaks and trailing commas. */
function repairJson(script: string): string {
  const text = script.replace(CDATA_MARKER, '');
  const end = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  return text
    .substring(text.search(JSON_START), end)
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(TRAILING_COMMA, '');
}

function convertJson(json: unknown, depth: number): SchemaValue[] {
  if (typeof json === 'number') return [String(json)];
  if (typeof json === 'string') return json.trim() ? [json.trim()] : [];
  if (typeof json !== 'object' || json === null || depth > MAX_JSON_DEPTH) return [];
  if (Array.isArray(json)) return json.flatMap((item) => convertJson(item, depth + 1));

  const node: SchemaNode = new Map();
  for (const [key, value] of Object.entries(json)) {
    const property = key.toLowerCase();
    const values = SCHEMA_PROPERTIES.has(property) ? convertJson(value, depth + 1) : [];
    if (values.length > 0) node.set(property, values);
  }
  return [node];
}
