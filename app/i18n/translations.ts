import { createInstance, type i18n } from 'i18next';
import type { InterfaceLanguage } from '../../contract/primitives';
import en from './locales/en.json';
import ko from './locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Hermes has no `Intl.PluralRules`, so no string has plural forms. */
export const TRANSLATIONS: Record<InterfaceLanguage, typeof en> = { en, ko };

export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
