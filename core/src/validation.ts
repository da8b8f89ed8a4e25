import { z } from 'zod';
import { convertRangeToDisplayUnit, type Quantity } from './clinical/units';
import type { Formatter } from './formatter';
import type { SharedMessages } from './i18n/locales/en';

/** A validation failure without a language. `createErrorMap` turns it into a sentence. */
export interface ValidationProblem {
  reason: keyof SharedMessages['validation'];
  values?: Record<string, string | number>;
  /** The accepted range in storage units, for the `outOfRange` reason. */
  range?: { min: number; max: number; quantity?: Quantity };
}

/** Returns the options that make a zod `refine` report `problem`. */
export function reportProblem(problem: ValidationProblem) {
  return { params: { problem }, abort: true };
}

/** Reports `problem` from a zod `transform` or `superRefine`. */
export function addProblem(
  context: z.RefinementCtx,
  problem: ValidationProblem,
  field?: string
): never {
  context.addIssue({ code: 'custom', params: { problem }, path: field ? [field] : [] });
  return z.NEVER;
}

function describeProblem({ reason, values, range }: ValidationProblem, formatter: Formatter) {
  const { translate, formatNumber, units } = formatter;
  if (!range) return translate(`validation.${reason}`, values);

  const unit = range.quantity && units[range.quantity];
  const { min, max } = unit ? convertRangeToDisplayUnit(range.min, range.max, unit) : range;
  const maxText = unit ? `${formatNumber(max)} ${unit}` : formatNumber(max);
  return translate(`validation.${reason}`, { min: formatNumber(min), max: maxText });
}

function classifyIssue(issue: z.core.$ZodRawIssue): ValidationProblem {
  if (issue.code === 'custom' && issue.params) return issue.params.problem as ValidationProblem;
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { reason: issue.code === 'invalid_value' ? 'choiceRequired' : 'required' };
  }
  switch (issue.code) {
    case 'too_big': {
      const reasons: Record<string, ValidationProblem['reason']> = {
        string: 'tooLong',
        array: 'tooMany',
      };
      return {
        reason: reasons[issue.origin] ?? 'tooLarge',
        values: { max: Number(issue.maximum) },
      };
    }
    case 'too_small':
      return { reason: 'required' };
    case 'invalid_value':
      return { reason: 'notAnOption', values: { options: issue.values.join(', ') } };
    case 'invalid_type':
      return { reason: issue.expected === 'number' ? 'notANumber' : 'invalid' };
    case 'invalid_format':
      return { reason: issue.format === 'guid' ? 'invalidId' : 'invalid' };
    default:
      return { reason: 'invalid' };
  }
}

/** Creates the zod error map that words every issue in the reader's language and units. */
export function createErrorMap(formatter: Formatter): z.core.$ZodErrorMap {
  return (issue) => describeProblem(classifyIssue(issue), formatter);
}
