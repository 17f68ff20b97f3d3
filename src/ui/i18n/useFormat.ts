import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat, type LocalFormat } from './localFormat';

/** Numbers, dates and sizes as the chosen language writes them. */
export function useFormat(): LocalFormat {
  const { language } = useTranslation().i18n;
  return useMemo(
    () =>
      createFormat(
        language,
        getLocales().map((locale) => locale.languageTag),
      ),
    [language],
  );
}
