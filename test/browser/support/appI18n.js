import { createRequire } from 'node:module';
import { createI18n, LANGUAGES, sharedCatalogs } from '@cleartide/core';

// Playwright loads the app workspace as CommonJS.
const requireModule = createRequire(import.meta.url);

function loadCatalog(language) {
  return {
    ...sharedCatalogs[language],
    ...requireModule(`../../../app/src/i18n/locales/${language}.ts`)[language],
  };
}

/** Translates as the app does, so that a test can find a control in any language. */
export const i18n = createI18n(
  Object.fromEntries(LANGUAGES.map((language) => [language, loadCatalog(language)]))
);
