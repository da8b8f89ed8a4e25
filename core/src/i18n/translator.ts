import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from './languages';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** The dotted path of every message in a catalog. */
export type MessageKey<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${MessageKey<Messages[Key]>}`;
}[keyof Messages & string];

export type Translate<Messages> = (
  key: MessageKey<Messages>,
  values?: Record<string, string | number | null>
) => string;

/** Creates an initialized i18next instance over one catalog per language. */
export function createI18n<Messages extends object>(catalogs: Record<Language, Messages>) {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: catalogs[language] }])
    ),
    // Messages are only ever rendered as plain text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns a function that gives the typed translate function of a language. */
export function createTranslatorFactory<Messages extends object>(
  catalogs: Record<Language, Messages>
): (language: Language) => Translate<Messages> {
  const instance = createI18n(catalogs);
  return (language) => (key, values) => instance.t(key as string, { ...values, lng: language });
}
