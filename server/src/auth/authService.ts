import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Contact, type SignInResult } from '@cleartide/core';
import { findOrInsertUser, selectUser } from '../account/accountQueries';
import type { ServerContext } from '../context';
import { deliverText } from '../delivery/deliverText';
import { getDeliveryTranslator } from '../delivery/messages';
import { ApiError, createFieldError } from '../http/errors';
import type { RequestInfo } from '../http/route';
import {
  attemptSignInCode,
  deleteUserSessions,
  insertSession,
  rotateSession,
  upsertSignInCode,
  type Session,
} from './authQueries';

function getAddress({ email, phone }: Contact): string {
  return email ?? phone ?? '';
}

async function createSignInResult(
  { pool, tokens }: ServerContext,
  session: Session
): Promise<SignInResult> {
  const tokenPair = await tokens.signTokenPair(session.id, session.generation);
  return { ...tokenPair, user: await selectUser(pool, session.userId) };
}

/** Sends a new code. It never reads the users table, so known and unknown addresses look the same. */
export async function sendSignInCode(
  { context, formatter, clientAddress }: RequestInfo,
  contact: Contact
) {
  const { pool, tokens, rateLimits, smsSender, logger } = context;
  if (contact.phone && !smsSender) throw createFieldError('phone', { reason: 'smsUnavailable' });
  const address = getAddress(contact);
  await rateLimits.countAttempt('codeRequestsByCaller', clientAddress);
  await rateLimits.countAttempt('codeRequestsByAddress', address);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(pool, address, tokens.hashSignInCode(address, code));

  const translate = getDeliveryTranslator(formatter.language);
  const subject = translate('signInCode.subject');
  try {
    await deliverText(context, contact, { subject, text: translate('signInCode.text', { code }) });
  } catch (error) {
    logger.error({ error }, 'sign-in code delivery failed');
    throw new ApiError('delivery_failed');
  }
}

/** Checks a code and starts a session. An unknown address gets a new account without a role. */
export async function signInWithCode(
  { context, formatter, clientAddress }: RequestInfo,
  { code, ...contact }: Contact & { code: string }
): Promise<SignInResult> {
  const { pool, tokens, rateLimits } = context;
  const address = getAddress(contact);
  const userId = await rateLimits.limitGuess({ subject: address, clientAddress }, async () => {
    const isMatch = await attemptSignInCode(pool, address, tokens.hashSignInCode(address, code));
    return isMatch ? findOrInsertUser(pool, contact, formatter.language) : undefined;
  });
  if (!userId) throw new ApiError('invalid_code', { field: 'code' });
  return createSignInResult(context, await insertSession(pool, userId));
}

export async function refreshSession(context: ServerContext, refreshToken: string) {
  const { sessionId, generation } = await context.tokens.verifyRefreshToken(refreshToken);
  const session = await rotateSession(context.pool, sessionId, generation);
  if (!session) throw new ApiError('unauthorized');
  return createSignInResult(context, session);
}

/** Signs a user out on every device, except the one with `keptSessionId`. */
export async function endUserSessions(
  context: ServerContext,
  userId: string,
  keptSessionId?: string
) {
  context.publisher.disconnect(await deleteUserSessions(context.pool, userId, keptSessionId));
}
