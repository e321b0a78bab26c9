import { DomUtils, parseDocument } from 'htmlparser2';
import { readFileSync } from 'node:fs';

type XmlDocument = ReturnType<typeof parseDocument>;
export type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

export function readXml(filePath: string): XmlDocument {
  return parseDocument(readFileSync(filePath, 'utf8'), { xmlMode: true });
}

export function findElements(parent: XmlDocument | XmlElement, tagName: string): XmlElement[] {
  return DomUtils.getElementsByTagName(tagName, parent.children);
}

export function getElement(parent: XmlDocument | XmlElement, tagName: string): XmlElement {
  const [element] = findElements(parent, tagName);
  if (!element) throw new Error(`Expected a <${tagName}> element, found none`);
  return element;
}

/** Maps each top-level key of a property list to the `<string>` values under it. */
export function readPlistStrings(filePath: string): Record<string, string[]> {
  const dictionary = getElement(readXml(filePath), 'dict');
  const keys = findElements(dictionary, 'key').filter((key) => key.parent === dictionary);
  return Object.fromEntries(
    keys.map((key) => {
      const strings = DomUtils.getElementsByTagName(
        'string',
        DomUtils.nextElementSibling(key) ?? [],
      );
      return [DomUtils.textContent(key), strings.map(DomUtils.textContent)];
    }),
  );
}
