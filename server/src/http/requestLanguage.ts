import { createFormatter, findLanguage, type Formatter } from '@cleartide/core';

const FORMATTERS = {
  en: createFormatter('en'),
  es: createFormatter('es'),
  zh: createFormatter('zh'),
};

export const englishFormatter = FORMATTERS.en;

/** Returns the formatter for the first language of an Accept-Language value, or else English. */
export function getRequestFormatter(acceptLanguage: unknown): Formatter {
  const language = typeof acceptLanguage === 'string' ? findLanguage(acceptLanguage) : undefined;
  return FORMATTERS[language ?? 'en'];
}
