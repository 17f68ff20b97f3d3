import 'i18next';

import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    // Listing every namespace lets a plain `useTranslation()` take any 'namespace:key'.
    defaultNS: ['common', ...Exclude<keyof typeof en, 'common'>[]];
    resources: typeof en;
  }
}
