import { Parser } from 'htmlparser2';

export interface PageElement {
  tagName: string;
  attributes: Record<string, string | undefined>;
  parent: PageElement | undefined;
  /** The nearest ancestor that starts a microdata item. */
  itemScope: PageElement | undefined;
  /** The element's range in `Page.text`. */
  textStart: number;
  textEnd: number;
}

/** What the readers need from an HTML document. Every list is in document order. */
export interface Page {
  html: string;
  url: URL | undefined;
  /** The rendered text, with a line feed at each element boundary. */
  text: string;
  /** The offset in `text` at which each text node starts, and the node's parent. */
  textNodes: { offset: number; element: PageElement | undefined }[];
  documentTitle: string | undefined;
  /** The first non-empty `content` for each lower-cased `property` or `name`. */
  metaTags: Map<string, string>;
  jsonLdScripts: string[];
  microdataElements: PageElement[];
  elementsWithId: PageElement[];
  elementsByTagName: Record<'html' | 'base' | 'link' | 'h1' | 'img', PageElement[]>;
}

const UNRENDERED_TAG_NAMES = new Set([
  'script',
  'style',
  'title',
  'template',
  'noscript',
  'iframe',
]);

/** Indexes `html` in one pass, with constant work per node and no recursion. */
export function scanPage(html: string, url: URL | undefined): Page {
  const page = createEmptyPage(html, url);
  const textParts: string[] = [];
  let textLength = 0;
  let separator = '';
  let currentElement: PageElement | undefined;
  let unrenderedElement: PageElement | undefined;
  let unrenderedText = '';

  function openElement(tagName: string, attributes: PageElement['attributes']) {
    const parent = currentElement;
    const itemScope = parent && isItemScope(parent) ? parent : parent?.itemScope;
    currentElement = { tagName, attributes, parent, itemScope, textStart: textLength, textEnd: 0 };
    separator = '\n';
    indexElement(page, currentElement);
    if (UNRENDERED_TAG_NAMES.has(tagName)) {
      unrenderedElement ??= currentElement;
      unrenderedText = '';
    }
  }

  function appendText(text: string) {
    if (unrenderedElement) {
      unrenderedText += text;
      return;
    }
    const trimmedText = text.trim();
    if (trimmedText[0] !== text[0]) separator ||= ' ';
    if (trimmedText === '') return;
    page.textNodes.push({ offset: textLength + separator.length, element: currentElement });
    textParts.push(separator, trimmedText);
    textLength += separator.length + trimmedText.length;
    separator = trimmedText.at(-1) === text.at(-1) ? '' : ' ';
  }

  function closeElement() {
    if (!currentElement) return;
    if (currentElement === unrenderedElement) {
      indexUnrenderedText(page, currentElement, unrenderedText);
      unrenderedElement = undefined;
    }
    currentElement.textEnd = textLength;
    currentElement = currentElement.parent;
    separator = '\n';
  }

  const handler = { onopentag: openElement, ontext: appendText, onclosetag: closeElement };
  new Parser(handler, { detachStrings: false }).end(html);
  page.text = textParts.join('');
  return page;
}

export function isItemScope({ attributes }: PageElement): boolean {
  return attributes.itemscope !== undefined || attributes.itemtype !== undefined;
}

function createEmptyPage(html: string, url: URL | undefined): Page {
  return {
    html,
    url,
    text: '',
    textNodes: [],
    documentTitle: undefined,
    metaTags: new Map(),
    jsonLdScripts: [],
    microdataElements: [],
    elementsWithId: [],
    elementsByTagName: { html: [], base: [], link: [], h1: [], img: [] },
  };
}

function indexElement(page: Page, element: PageElement) {
  const { tagName, attributes } = element;
  if (attributes.id) page.elementsWithId.push(element);
  if (attributes.itemprop || isItemScope(element)) page.microdataElements.push(element);
  switch (tagName) {
    case 'meta':
      indexMetaTag(page, element);
      break;
    case 'html':
    case 'base':
    case 'link':
    case 'h1':
    case 'img':
      page.elementsByTagName[tagName].push(element);
  }
}

function indexMetaTag(page: Page, { attributes }: PageElement) {
  const key = (attributes.property || attributes.name)?.trim().toLowerCase();
  const content = attributes.content?.trim();
  if (key && content && !page.metaTags.has(key)) page.metaTags.set(key, content);
}

function indexUnrenderedText(page: Page, element: PageElement, text: string) {
  const { tagName, attributes, parent } = element;
  if (tagName === 'title' && parent?.tagName !== 'svg') page.documentTitle ??= text;
  if (attributes.type?.toLowerCase().includes('ld+json')) page.jsonLdScripts.push(text);
}
