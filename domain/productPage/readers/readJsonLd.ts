import type { ProductCandidates } from '../candidates';
import type { Page } from '../scanPage';
import { readSchemaProduct } from '../schema/readSchemaProduct';
import { SCHEMA_PROPERTIES, type SchemaNode, type SchemaValue } from '../schema/schemaNode';

const MAX_SCRIPT_COUNT = 100;
const MAX_ARRAY_LENGTH = 250;
const MAX_JSON_DEPTH = 16;

const JSON_START = /\{|\[ ?\{/;
const CDATA_MARKER = /<!\[CDATA\[|\]\]>/g;
const WHITESPACE_RUN = /\s+/g;
const TRAILING_COMMA = /,(?= ?[}\]])/g;
// A quotation mark that neither opens nor closes a string, as in "27" monitor".
const UNESCAPED_QUOTE = /(?<![{[,:] ?|\\)"(?! ?[,:}\]])/g;

/** Reads the schema.org product in `<script type="application/ld+json">` elements. */
export function readJsonLd(page: Page, pageTitles: string[]): ProductCandidates {
  const rootNodes = page.jsonLdScripts
    .slice(0, MAX_SCRIPT_COUNT)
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

/** Corrects the usual template errors: wrappers, raw line breaks, extra commas, bad escaping. */
function repairJson(script: string): string {
  const text = script.replace(CDATA_MARKER, '').replace(WHITESPACE_RUN, ' ');
  const end = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  return text
    .substring(text.search(JSON_START), end)
    .replaceAll("\\'", "'")
    .replace(UNESCAPED_QUOTE, '\\"')
    .replace(TRAILING_COMMA, '');
}

function convertJson(json: unknown, depth: number): SchemaValue[] {
  if (typeof json === 'number') return [String(json)];
  if (typeof json === 'string') return json.trim() ? [json.trim()] : [];
  if (typeof json !== 'object' || json === null || depth > MAX_JSON_DEPTH) return [];
  if (Array.isArray(json)) {
    return json.slice(0, MAX_ARRAY_LENGTH).flatMap((item) => convertJson(item, depth + 1));
  }

  const node: SchemaNode = new Map();
  for (const [key, value] of Object.entries(json)) {
    const property = key.toLowerCase();
    const values = SCHEMA_PROPERTIES.has(property) ? convertJson(value, depth + 1) : [];
    if (values.length > 0) node.set(property, values);
  }
  return [node];
}
