// Hermes has no `Intl.PluralRules`. Without it, i18next treats French zero as a plural.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, fr },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // Output goes to native text views, not to HTML.
  interpolation: { escapeValue: false },
});
