import { usePreferences, type Preferences } from '@state/preferencesStore';
import { i18n } from '@ui/i18n';

function applyLanguage({ language }: Preferences): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
}

export function followLanguage(): void {
  applyLanguage(usePreferences.getState());
  usePreferences.subscribe(applyLanguage);
}
