import { type DeviceLocale, getFormattingLocale, type Language } from './locale';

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

/** Returns the Accept-Language header that asks for pages in the app's `language`. */
export function getAcceptLanguage(language: Language, deviceLocale: DeviceLocale): string {
  const locale = getFormattingLocale(language, deviceLocale);
  return locale === language ? language : `${locale},${language};q=0.9`;
}
