import { errorReplySchema, SERVER_TIME_HEADER } from '@cleartide/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { synchronizeClock } from '../lib/clock';

const REQUEST_TIMEOUT_MS = 20_000;
const UNREACHABLE_MESSAGE = 'The server cannot be reached. Check the connection and try again.';

/** A failed request. `message` is worded for the user; `status` is absent without a reply. */
export class RequestError extends Error {
  constructor(
    message: string,
    readonly status?: number,
    readonly fields: Record<string, string> = {}
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'Accept-Language': 'en' },
});

async function throwRequestError(error: unknown): Promise<never> {
  if (!isAxiosError<unknown>(error)) throw error;
  const { data, status } = error.response ?? {};
  // The error reply to a file request arrives as a Blob.
  const body: unknown =
    data instanceof Blob ? await new Response(data).json().catch(() => null) : data;
  const reply = errorReplySchema.safeParse(body).data;
  if (!reply) throw new RequestError(UNREACHABLE_MESSAGE);
  throw new RequestError(reply.error.message, status, reply.error.fields);
}

/** Sends one request and returns its body, or throws a `RequestError`. */
export async function sendRequest<Reply>(config: AxiosRequestConfig, accessToken?: string) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const response = await httpClient.request<Reply>({ ...config, headers }).catch(throwRequestError);
  const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
  // A reply without the header came from a proxy or captive portal, so nothing was stored.
  if (!serverTimeMs) throw new RequestError(UNREACHABLE_MESSAGE);
  synchronizeClock(serverTimeMs);
  return response.data;
}
