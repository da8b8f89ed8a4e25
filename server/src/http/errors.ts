import {
  createErrorMap,
  type ErrorCode,
  type ErrorReply,
  type Formatter,
  type ValidationProblem,
} from '@cleartide/core';
import type { z } from 'zod';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  unauthorized: 401,
  forbidden: 403,
  access_removed: 403,
  role_fixed: 403,
  profile_required: 403,
  dry_weight_locked: 403,
  machine_session: 403,
  not_found: 404,
  label_unavailable: 404,
  machine_not_linked: 404,
  stale_write: 409,
  already_linked: 409,
  profile_exists: 409,
  limit_reached: 409,
  last_staff_member: 409,
  too_large: 413,
  image_too_large: 413,
  invalid_input: 422,
  malformed_request: 422,
  invalid_code: 422,
  invalid_invite: 422,
  unsupported_image: 422,
  too_many_requests: 429,
  internal: 500,
  delivery_failed: 503,
  unavailable: 503,
};

interface ApiErrorDetails {
  /** The request field at fault. Its message is `problem`, or else the message of the code. */
  field?: string;
  problem?: ValidationProblem;
  /** Messages by field, already in the caller's language. */
  fields?: Record<string, string>;
  current?: unknown;
  retryAfterSeconds?: number;
}

/** A refusal that is reported to the caller. Any other error is logged and answered with 500. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: ApiErrorDetails = {}
  ) {
    super(`Request refused: code=${code} field=${details.field} reason=${details.problem?.reason}`);
    this.status = STATUS_BY_CODE[code];
  }

  toReply({ translate }: Formatter): ErrorReply {
    const { field, problem, current } = this.details;
    const message = translate(`error.${this.code}`);
    const fieldMessage = problem
      ? translate(`validation.${problem.reason}`, problem.values)
      : message;
    const fields = field ? { [field]: fieldMessage } : this.details.fields;
    return { error: { code: this.code, message, fields, current } };
  }
}

export function createFieldError(field: string, problem: ValidationProblem): ApiError {
  return new ApiError('invalid_input', { field, problem });
}

/** Returns `value`, or throws 404 when there is none. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError('not_found');
  return value;
}

/** Parses `input`, or throws 422 with the first message for each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  formatter: Formatter
): Output {
  const result = schema.safeParse(input, { error: createErrorMap(formatter) });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) fields[path.join('.') || 'body'] ??= message;
  throw new ApiError('invalid_input', { fields });
}
