export const LANGUAGES = ['en', 'es', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that a reader can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};

/** Returns the supported language of a BCP 47 tag such as `zh-Hans-CN`. */
export function findLanguage(languageTag: string): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split(/[^a-z]/, 1);
  return LANGUAGES.find((language) => language === primarySubtag);
}
