import { truncateText } from './textInput';

const SHARE_SHEET_URL = /^[\w+.-]+:\/\/expo-sharing/;
const NEW_CHALLENGE_URL = /\/challenge\/new\/?\?(text=.*)$/s;

/** Far more than a title and a link can hold together. */
const MAX_SHARED_TEXT_LENGTH = 10_000;

/** Encodes twice, because the router decodes a parameter on parsing and again on reading. */
export function encodeTextParameter(text: string): string {
  return encodeURIComponent(encodeURIComponent(truncateText(text, MAX_SHARED_TEXT_LENGTH)));
}

/**
 * Maps both kinds of incoming share to the `/share` route, and returns any other `url` unchanged.
 * The router's own handling of a scheme URL would cut the text at its first `&` or `#`.
 */
export function rewriteShareUrl(url: string): string {
  if (SHARE_SHEET_URL.test(url)) return '/share';

  const query = NEW_CHALLENGE_URL.exec(url)?.[1];
  if (query === undefined) return url;
  // `text` is the only parameter, so `&` is part of it. In an unencoded link, so is `+`.
  const literalCharacters = query.includes('://') ? /[&+]/g : /&/g;
  const escapedQuery = query.replace(literalCharacters, encodeURIComponent);
  const text = new URLSearchParams(escapedQuery).get('text') ?? '';
  return `/share?text=${encodeTextParameter(text)}`;
}
