import type { SignInResult } from '@cleartide/core';
import { hasStatus, RequestError, sendRequest } from '../api/httpClient';
import { formatter } from '../lib/format';
import { getRemainingIdleMs, recordActivity } from './activity';
import { getSession, useSessionStore, type SignOutReason } from './sessionStore';

const NOT_STAFF_MESSAGE =
  'This address is not a staff account. Patients and family use the Cleartide phone app. If you work at the clinic, ask a colleague to add you in Settings.';

let pendingRefresh: Promise<void> | undefined;

function postAuthRequest<Reply>(path: string, data?: object, accessToken?: string) {
  return sendRequest<Reply>({ method: 'POST', url: `/auth/${path}`, data }, accessToken);
}

function requestTokens({ refreshToken }: SignInResult) {
  return postAuthRequest<SignInResult>('refresh', { refreshToken });
}

async function revokeSession(session: SignInResult): Promise<void> {
  const postSignOut = ({ accessToken }: SignInResult) =>
    postAuthRequest('sign-out', undefined, accessToken);
  try {
    await postSignOut(session).catch(async (error: unknown) => {
      if (hasStatus(error, 401)) await postSignOut(await requestTokens(session));
    });
  } catch {
    // The tokens are already discarded, and the server expires an unrefreshed session by itself.
  }
}

export function requestSignInCode(email: string) {
  return postAuthRequest('otp/request', { email });
}

export async function signIn(email: string, code: string): Promise<void> {
  const session = await postAuthRequest<SignInResult>('otp/verify', { email, code });
  if (session.user.role !== 'clinician') {
    await revokeSession(session);
    throw new RequestError(NOT_STAFF_MESSAGE, 403);
  }
  recordActivity();
  useSessionStore.setState({ session, signOutReason: null });
}

export function signOut(signOutReason: SignOutReason): void {
  const session = getSession();
  if (!session) return;
  useSessionStore.setState({ session: null, signOutReason });
  if (signOutReason !== 'expired') void revokeSession(session);
}

export function signOutIfIdle(): void {
  if (getRemainingIdleMs() <= 0) signOut('idle');
}

/**
 * Returns the current session, which must be that of `userId` when given, or throws 401. The idle
 * timeout is applied first, so that no background request can extend an idle session.
 */
export function requireSession(userId?: string): SignInResult {
  signOutIfIdle();
  const session = getSession();
  if (!session || (userId && session.user.id !== userId)) {
    throw new RequestError(formatter.translate('error.unauthorized'), 401);
  }
  return session;
}

async function rotateTokens(session: SignInResult): Promise<void> {
  const isCurrent = () => getSession()?.refreshToken === session.refreshToken;
  try {
    const refreshedSession = await requestTokens(session);
    if (isCurrent()) useSessionStore.setState({ session: refreshedSession });
  } catch (error) {
    // Only a refusal ends the session. A timeout or a 5xx does not.
    if (hasStatus(error, 401) && isCurrent()) signOut('expired');
    throw error;
  }
}

/** Replaces the tokens of `rejectedSession`. Concurrent callers share one refresh request. */
export async function refreshSession(rejectedSession: SignInResult): Promise<SignInResult> {
  const session = requireSession(rejectedSession.user.id);
  if (session.accessToken !== rejectedSession.accessToken) return session;
  pendingRefresh ??= rotateTokens(session).finally(() => (pendingRefresh = undefined));
  await pendingRefresh;
  return requireSession(session.user.id);
}
