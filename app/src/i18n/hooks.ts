import { createFormatter, DEFAULT_UNITS, findLanguage } from '@cleartide/core';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppTranslate } from './i18n';

export const UnitsContext = createContext(DEFAULT_UNITS);

/** Returns i18next's `t`, typed so that an unknown key does not compile. */
export function useTranslate(): AppTranslate {
  return useTranslation().t as AppTranslate;
}

/** Returns the formatter for the current language and the signed-in user's units. */
export function useFormatter() {
  const { language } = useTranslation().i18n;
  const units = useContext(UnitsContext);
  return useMemo(() => createFormatter(findLanguage(language) ?? 'en', units), [language, units]);
}
