export interface WebPage {
  /** The address after redirects. */
  url: string;
  html: string;
}

/** Release builds refuse cleartext traffic, so an http address is requested over https. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:/i, 'https:');
}

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url) && URL.canParse(url);
}
