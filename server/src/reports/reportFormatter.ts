import {
  createFormatter,
  createTranslatorFactory,
  type DayRange,
  type Language,
  type UnitPreferences,
} from '@cleartide/core';
import { en } from './locales/en';
import { es } from './locales/es';
import { zh } from './locales/zh';

export const reportCatalogs = { en, es, zh };

const getReportTranslator = createTranslatorFactory(reportCatalogs);

/** Extends core's formatter with the messages that only reports use. */
export function createReportFormatter(language: Language, units: UnitPreferences) {
  const formatter = createFormatter(language, units);
  const translateReport = getReportTranslator(language);
  const formatPeriod = ({ from, to }: DayRange) =>
    from === to
      ? formatter.formatDate(from)
      : translateReport('range', {
          from: formatter.formatDate(from),
          to: formatter.formatDate(to),
        });
  return { ...formatter, translateReport, formatPeriod };
}

export type ReportFormatter = ReturnType<typeof createReportFormatter>;
