import type { ErrorReply } from '@cleartide/core';

/** No reply came from our server: no network, a timeout, or something else answered. */
export class UnreachableError extends Error {
  constructor(reason: string) {
    super(`The server is unreachable: ${reason}`);
  }
}

/** An error reply from our server. `reply.message` and `reply.fields` are in the user's language. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply['error']
  ) {
    super(`The server replied with status=${status} code=${reply.code}`);
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ServerError {
  return (
    error instanceof ServerError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ServerError && error.status === status;
}
