import { findElementAt, listAncestors } from './pageQueries';
import type { Page, PageElement } from './scanPage';
import { MAX_TEXT_LENGTH } from './text';

/**
 * - `selling`: marked up as a price, with no sign of another role.
 * - `former`: struck through, or labelled as a list price.
 * - `unrelated`: hidden, or a fee, a saving, an instalment or another product's price.
 * - `unmarked`: an amount in ordinary text.
 */
export type PriceRole = 'selling' | 'former' | 'unrelated' | 'unmarked';

const PRICE_ANCESTOR_COUNT = 5;
const SECTION_ANCESTOR_COUNT = 8;
const LABEL_LENGTH = 30;

const STRIKETHROUGH_TAG_NAMES = new Set(['del', 's', 'strike']);
const MONETARY_AMOUNT = /\d[.,]\d\d|[$£€]\d|\d ?€/;
const HIDDEN_STYLE = /display: ?none/;
const HIDDEN_CLASS = /(?:^| )(?:hide|hidden|d-none)(?: |$)/;

// These match class names, ids and test ids.
const PRICE_NAME = /price|prix|preis|prezzo|precio|preco|prijs/i;
const FORMER_PRICE_NAME =
  /strike|line-through|crossed|barre|compare|msrp|rrp|(?:\b|_)(?:old|was|list|original|previous|before)[-_]?price|price[-_]{0,2}(?:old|was|original|previous|before|standard)/i;
const UNRELATED_PRICE_NAME =
  /shipping|delivery|saving|(?:\b|_)save|instal+ment|monthly|unit[-_]?price|price[-_]?per/i;
const UNRELATED_SECTION_NAME =
  /related|recommend|similar|up-?sell|cross-?sell|carousel|swiper|slick|mini-?cart|product-?(?:card|tile)/i;

// These match the text next to the amount. \D spans the currency sign.
const FORMER_PRICE_LABEL =
  /\b(?:was|rrp|msrp|uvp|list price|au lieu de|prix conseillé|ancien prix)\D{0,6}$/i;
const UNRELATED_LABEL_BEFORE =
  /(?:\b(?:save|over|payments of|shipping:|delivery:|dès|livraison :)|[ée]conomi[a-z]+|\+)[^a-z\d]{0,6}$/i;
const UNRELATED_LABEL_AFTER =
  /^[^a-z\d]{0,3}(?:off\b|de (?:réduction|remise)|(?:\/|per |par )\s?(?:mo|month|mois|kg|l|oz)\b)/i;

/** Infers the role of the amount at `start` to `end` of `page.text` from its markup and label. */
export function classifyPrice(page: Page, start: number, end: number): PriceRole {
  const ancestors = listAncestors(findElementAt(page, start), SECTION_ANCESTOR_COUNT);
  const priceElements = ancestors.slice(0, PRICE_ANCESTOR_COUNT);
  // A wrapper named "has-compare-price" or "with-savings" holds the selling price too.
  const exclusiveNames = priceElements
    .filter((element) => !hasOtherAmount(page, element, start, end))
    .map(joinNames)
    .join(' ');
  const textBefore = page.text.substring(start - LABEL_LENGTH, start);
  const textAfter = page.text.substring(end, end + LABEL_LENGTH);

  const isFormer =
    priceElements.some(isStruckThrough) ||
    FORMER_PRICE_NAME.test(exclusiveNames) ||
    FORMER_PRICE_LABEL.test(textBefore);
  if (isFormer) return 'former';

  const isUnrelated =
    ancestors.some(isHidden) ||
    UNRELATED_PRICE_NAME.test(exclusiveNames) ||
    UNRELATED_SECTION_NAME.test(ancestors.map(joinNames).join(' ')) ||
    UNRELATED_LABEL_BEFORE.test(textBefore) ||
    UNRELATED_LABEL_AFTER.test(textAfter);
  if (isUnrelated) return 'unrelated';

  return PRICE_NAME.test(priceElements.map(joinNames).join(' ')) ? 'selling' : 'unmarked';
}

function hasOtherAmount(page: Page, element: PageElement, start: number, end: number): boolean {
  const textBefore = page.text.slice(Math.max(element.textStart, start - LABEL_LENGTH), start);
  const textAfter = page.text.slice(end, Math.min(element.textEnd, end + LABEL_LENGTH));
  return MONETARY_AMOUNT.test(textBefore) || MONETARY_AMOUNT.test(textAfter);
}

function joinNames({ attributes }: PageElement): string {
  return [attributes.class, attributes.id, attributes['data-testid'], attributes['data-test']]
    .map((name) => name?.slice(0, MAX_TEXT_LENGTH))
    .join(' ');
}

function getStyle({ attributes }: PageElement): string {
  return attributes.style?.slice(0, MAX_TEXT_LENGTH) ?? '';
}

function isStruckThrough(element: PageElement): boolean {
  return STRIKETHROUGH_TAG_NAMES.has(element.tagName) || getStyle(element).includes('line-through');
}

function isHidden(element: PageElement): boolean {
  return (
    element.attributes.hidden !== undefined ||
    HIDDEN_STYLE.test(getStyle(element)) ||
    HIDDEN_CLASS.test(joinNames(element))
  );
}
