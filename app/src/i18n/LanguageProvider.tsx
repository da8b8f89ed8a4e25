import { findLanguage } from '@cleartide/core';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../hooks/contexts';
import { i18n } from './i18n';

/** Uses the language that the user chose, or else the first of the phone's that the app has. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const chosenLanguage = useStore(useServices().preferences, (state) => state.language);
  const [phoneLanguage] = useLocales().flatMap(
    ({ languageTag }) => findLanguage(languageTag) ?? []
  );
  const language = chosenLanguage ?? phoneLanguage ?? 'en';
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
