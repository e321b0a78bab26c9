export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

export function getDefaultLanguage(deviceLocale: DeviceLocale): Language {
  return deviceLocale.languageCode === 'fr' ? 'fr' : 'en';
}

/** Returns the BCP 47 tag for `language`, with the device's region if it uses that language. */
export function getFormattingLocale(language: Language, deviceLocale: DeviceLocale): string {
  const { languageCode, regionCode } = deviceLocale;
  return languageCode === language && regionCode ? `${language}-${regionCode}` : language;
}

/** Returns the Accept-Language header that asks for pages in the app's `language`. */
export function getAcceptLanguage(language: Language, deviceLocale: DeviceLocale): string {
  const locale = getFormattingLocale(language, deviceLocale);
  return locale === language ? language : `${locale},${language};q=0.9`;
}
