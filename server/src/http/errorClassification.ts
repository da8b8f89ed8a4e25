import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/connectionErrors';
import { ApiError } from './errors';

/** Converts anything thrown while handling a request, and logs it unless the caller is at fault. */
export function classifyError(error: unknown, logger: Logger, requestId: string): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark the caller's mistakes with an HTTP status.
  const { status } = Object(error) as { status?: number };
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  if (status !== undefined && status < 500) return new ApiError('malformed_request');

  logger.error({ requestId, error }, 'request failed');
  return new ApiError(isDatabaseUnavailable(error) ? 'unavailable' : 'internal');
}
