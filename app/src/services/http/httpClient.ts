import {
  errorReplySchema,
  getSharedTranslator,
  SERVER_TIME_HEADER,
  type ErrorCode,
  type Language,
} from '@cleartide/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ConnectivityStore } from '../../store/connectivityStore';
import type { CorrectedClock } from '../clock';
import { ServerError, UnreachableError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For photos and reports on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 180_000;

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'too_many_requests',
};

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
  // A proxy's size limit is as final as the server's own.
  if (!(SERVER_TIME_HEADER in headers) && status !== 413) {
    return new UnreachableError(
      `a reply with status=${status} lacks the ${SERVER_TIME_HEADER} header`
    );
  }
  const errorReply = errorReplySchema.safeParse(data);
  if (errorReply.success) return new ServerError(status, errorReply.data.error);

  // A download gets its error reply as bytes, so only the status is known.
  const code = ERROR_CODE_BY_STATUS[status] ?? 'internal';
  return new ServerError(status, { code, message: getSharedTranslator(language)(`error.${code}`) });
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
