import { MAX_URL_LENGTH } from '../challenge';

/** Resolves `address` against `baseUrl`. Returns undefined unless the result is an http(s) URL. */
export function parseHttpUrl(address: string | undefined, baseUrl?: URL): URL | undefined {
  if (!address?.trim() || address.length > MAX_URL_LENGTH) return undefined;
  try {
    const url = new URL(address, baseUrl?.href);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : undefined;
  } catch {
    return undefined;
  }
}
