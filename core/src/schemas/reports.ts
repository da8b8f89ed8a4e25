import { z } from 'zod';
import { DAY_MS } from '../time';
import { addProblem } from '../validation';
import { dateSchema } from './dates';
import { checkDayRange } from './records';

export const REPORT_FORMATS = ['pdf', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** A little over ten years. */
export const MAX_REPORT_DAYS = 4000;

export const reportQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .superRefine(checkDayRange)
  .superRefine(({ from, to }, context) => {
    if (Date.parse(to) - Date.parse(from) >= MAX_REPORT_DAYS * DAY_MS) {
      addProblem(context, { reason: 'rangeTooLong', values: { max: MAX_REPORT_DAYS } }, 'from');
    }
  });

export function getReportFileName(
  { from, to }: z.output<typeof reportQuerySchema>,
  format: ReportFormat
) {
  return `cleartide-${from}-to-${to}.${format}`;
}
