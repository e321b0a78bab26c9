import type { Page, PageElement } from './scanPage';
import { calculateSimilarity, MAX_TEXT_LENGTH, normalizePageText } from './text';

const MAX_HEADING_COUNT = 10;

export function getElementText(page: Page, { textStart, textEnd }: PageElement): string {
  return normalizePageText(
    page.text.slice(textStart, Math.min(textEnd, textStart + MAX_TEXT_LENGTH)),
  );
}

/** Returns the innermost element that contains `offset` of `page.text`, by binary search. */
export function findElementAt({ textNodes }: Page, offset: number): PageElement | undefined {
  let lowIndex = 0;
  let highIndex = textNodes.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((textNodes[middleIndex]?.offset ?? 0) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return textNodes[lowIndex]?.element;
}

/** Returns `element` and its ancestors, innermost first, `maxCount` elements at most. */
export function listAncestors(element: PageElement | undefined, maxCount: number): PageElement[] {
  const ancestors: PageElement[] = [];
  for (let next = element; next && ancestors.length < maxCount; next = next.parent) {
    ancestors.push(next);
  }
  return ancestors;
}

/** Returns the `<h1>` most similar to the page's title, since logos and dialogs use `<h1>` too. */
export function findMainHeading(page: Page): PageElement | undefined {
  const titles = listHeadTitles(page);
  let mainHeading: PageElement | undefined;
  let highestSimilarity = -1;
  for (const heading of page.elementsByTagName.h1.slice(0, MAX_HEADING_COUNT)) {
    const text = getElementText(page, heading);
    const similarity = calculateSimilarity(text, titles);
    if (text && similarity > highestSimilarity) {
      mainHeading = heading;
      highestSimilarity = similarity;
    }
  }
  return mainHeading;
}

/** Returns the non-empty values of `og:title` and `<title>`. */
export function listHeadTitles(page: Page): string[] {
  return [page.metaTags.get('og:title'), page.documentTitle]
    .map((title) => normalizePageText(title ?? ''))
    .filter(Boolean);
}
