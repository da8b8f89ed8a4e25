import {
  createFormatter,
  createTranslatorFactory,
  type DayRange,
  type Language,
  type Translate,
  type UnitPreferences,
} from '@cleartide/core';
import { en } from './locales/en';
import { es } from './locales/es';
import { zh } from './locales/zh';

export const reportCatalogs = { en, es, zh };

const getReportTranslator = createTranslatorFactory(reportCatalogs);

/** Caches the messages that take no values, since a long report repeats them on every row. */
function cacheLabels<Messages>(translate: Translate<Messages>): Translate<Messages> {
  const labels = new Map<string, string>();
  return (key, values) => {
    if (values) return translate(key, values);
    const label = labels.get(key) ?? translate(key);
    labels.set(key, label);
    return label;
  };
}

/** Extends core's formatter with the messages that only reports use. */
export function createReportFormatter(language: Language, units: UnitPreferences) {
  const formatter = createFormatter(language, units);
  const translateReport = cacheLabels(getReportTranslator(language));
  const formatPeriod = ({ from, to }: DayRange) =>
    from === to
      ? formatter.formatDate(from)
      : translateReport('range', {
          from: formatter.formatDate(from),
          to: formatter.formatDate(to),
        });
  return {
    ...formatter,
    translate: cacheLabels(formatter.translate),
    translateReport,
    formatPeriod,
  };
}

export type ReportFormatter = ReturnType<typeof createReportFormatter>;
