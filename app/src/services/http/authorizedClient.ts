import type { SignInResult } from '@cleartide/core';
import type { AxiosRequestConfig } from 'axios';
import type { SendRequest } from './httpClient';
import { hasStatus, ServerError, UnreachableError } from './requestError';

interface AuthorizedClientOptions {
  sendRequest: SendRequest;
  credentials: SignInResult;
  saveCredentials: (credentials: SignInResult) => Promise<void>;
  /** The server has refused the session. No other failure calls this. */
  onSessionEnded: () => void;
  onAccessRemoved: () => void;
}

export type AuthorizedClient = ReturnType<typeof createAuthorizedClient>;

/** Sends one account's requests with its bearer token. A 401 causes one refresh and one retry. */
export function createAuthorizedClient(options: AuthorizedClientOptions) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let { accessToken, refreshToken } = options.credentials;
  let pendingRefresh: Promise<void> | undefined;

  async function sendAbortableRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const reply = await options.sendRequest<Reply>({ ...config, signal });
    if (signal.aborted) throw new UnreachableError('the account was closed during the request');
    return reply;
  }

  async function requestNewTokens(): Promise<void> {
    const credentials = await sendAbortableRequest<SignInResult>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    accessToken = credentials.accessToken;
    try {
      await options.saveCredentials(credentials);
      refreshToken = credentials.refreshToken;
    } catch {
      // The keychain is locked. The stored refresh token stays valid until its successor is used,
      // so keep using the stored one.
    }
  }

  function reportFailure(error: unknown): never {
    if (error instanceof ServerError && !signal.aborted) {
      if (error.status === 401) options.onSessionEnded();
      if (error.reply.code === 'access_removed') options.onAccessRemoved();
    }
    throw error;
  }

  /** Simultaneous callers share one request. */
  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestNewTokens()
      .catch(reportFailure)
      .finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  function sendWithToken<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    return sendAbortableRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const usedToken = accessToken;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (!hasStatus(error, 401)) reportFailure(error);
    }
    if (accessToken === usedToken) await refreshTokens();
    return sendWithToken<Reply>(config).catch(reportFailure);
  }

  return {
    sendRequest,
    refreshTokens,
    getAccessToken: () => accessToken,
    /** Drops every reply still in flight. */
    close: () => abortController.abort(),
  };
}
