import {
  errorReplySchema,
  getSharedTranslator,
  SERVER_TIME_HEADER,
  type Language,
} from '@cleartide/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ConnectivityStore } from '../../store/connectivityStore';
import type { CorrectedClock } from '../clock';
import { ServerError, UnreachableError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For photos and reports on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 180_000;

/** Returns the reply's body, or throws `ServerError` or `UnreachableError`. */
export type SendRequest = <Reply>(config: AxiosRequestConfig) => Promise<Reply>;

interface HttpClientOptions {
  serverUrl: string;
  clock: CorrectedClock;
  connectivity: ConnectivityStore;
  getLanguage: () => Language;
}

function createReplyError(
  { status, data, headers }: AxiosResponse<unknown>,
  language: Language
): Error {
  // A request for a file gets its error reply as bytes too.
  const isEncoded = data instanceof ArrayBuffer && SERVER_TIME_HEADER in headers;
  const errorReply = errorReplySchema.safeParse(
    isEncoded ? JSON.parse(new TextDecoder().decode(data)) : data
  );
  if (status >= 400 && errorReply.success) return new ServerError(status, errorReply.data.error);

  // A proxy's size limit is as final as the server's own.
  if (status === 413) {
    return new ServerError(status, {
      code: 'too_large',
      message: getSharedTranslator(language)('error.too_large'),
    });
  }
  return new UnreachableError(`something else answered with status=${status}`);
}

/** Creates the app's one HTTP client. Every reply also corrects the clock and the connectivity state. */
export function createHttpClient({
  serverUrl,
  clock,
  connectivity,
  getLanguage,
}: HttpClientOptions): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  return async <Reply>(config: AxiosRequestConfig) => {
    const finishClockSample = clock.startSample();
    let response: AxiosResponse<Reply>;
    try {
      response = await client.request<Reply>({
        ...config,
        headers: { 'Accept-Language': getLanguage(), ...config.headers },
      });
    } catch (error) {
      if (!axios.isCancel(error)) connectivity.setState({ isServerReachable: false });
      throw new UnreachableError(String(error));
    }

    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTimeMs) finishClockSample(serverTimeMs);
    connectivity.setState({ isServerReachable: Boolean(serverTimeMs) && response.status < 500 });
    if (serverTimeMs && response.status < 300) return response.data;
    throw createReplyError(response, getLanguage());
  };
}
