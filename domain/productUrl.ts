const UNSUPPORTED_SCHEME = /^\s*(javascript|data|file|s?ftps?|mailto|intent|blob):(?!\s)/i;

const URL_PATTERNS = [
  // An explicit http(s) address anywhere in the text.
  /(https?:\/\/[^\s<>"“”«»\u200b]+)/i,
  // A host name, with or without a path, as the whole text.
  /^\s*((?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?)\s*$/i,
  // Inside a sentence, only `www.` or a path distinguishes a host name from a missing space.
  /(?:^|[\s("“«<])(www\.[^\s<>"”»]+|(?:[a-z\d-]+\.)+[a-z]{2,}\/[^\s<>"”»]*)/i,
];

const SENTENCE_PUNCTUATION = ".,;:!?…'’";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/** Removes the punctuation and unopened brackets that belong to the surrounding sentence. */
function trimTrailingPunctuation(address: string): string {
  let endIndex = address.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = address.charAt(endIndex - 1);
    const openingBracket = OPENING_BRACKETS[character];
    const isUnopenedBracket = openingBracket !== undefined && !address.includes(openingBracket);
    if (!isUnopenedBracket && !SENTENCE_PUNCTUATION.includes(character)) break;
  }
  return address.slice(0, endIndex);
}

/** Splits `text` into its first http(s) link, normalised, and the text around that link. */
export function splitProductUrl(text: string): { url: string | null; remainingText: string } {
  const matchedText = URL_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  if (!matchedText || UNSUPPORTED_SCHEME.test(text)) return { url: null, remainingText: text };

  const address = trimTrailingPunctuation(matchedText);
  const absoluteAddress = /^https?:/i.test(address) ? address : `https://${address}`;
  return URL.canParse(absoluteAddress)
    ? { url: new URL(absoluteAddress).href, remainingText: text.replace(matchedText, '') }
    : { url: null, remainingText: text };
}

export function extractProductUrl(text: string): string | null {
  return splitProductUrl(text).url;
}

export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
