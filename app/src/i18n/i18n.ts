import {
  createI18n,
  findLanguage,
  sharedCatalogs,
  type Language,
  type SharedMessages,
  type Translate,
} from '@cleartide/core';
import { en, type AppMessages } from './locales/en';
import { es } from './locales/es';
import { zh } from './locales/zh';

export type AppTranslate = Translate<SharedMessages & AppMessages>;

export const i18n = createI18n({
  en: { ...sharedCatalogs.en, ...en },
  es: { ...sharedCatalogs.es, ...es },
  zh: { ...sharedCatalogs.zh, ...zh },
});

export function getCurrentLanguage(): Language {
  return findLanguage(i18n.language) ?? 'en';
}
