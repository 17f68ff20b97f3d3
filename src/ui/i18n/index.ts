// Hermes has no Intl.PluralRules, and without it Lithuanian and Polish get English plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { es } from './locales/es';
import { lt } from './locales/lt';
import { pl } from './locales/pl';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es, lt, pl },
  lng: 'en',
  fallbackLng: 'en',
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // Texts are never HTML, and a user's own words are shown exactly as typed.
  interpolation: { escapeValue: false },
});
