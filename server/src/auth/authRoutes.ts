import {
  codeRequestSchema,
  codeVerificationSchema,
  okSchema,
  refreshInputSchema,
  signInOptionsSchema,
  signInResultSchema,
} from '@cleartide/core';
import { defineRoute } from '../http/route';
import { findPatientIdInPath, idParamsSchema, OK } from '../http/routeParts';
import { deleteSession } from './authQueries';
import { endUserSessions, refreshSession, sendSignInCode, signInWithCode } from './authService';

export const authRoutes = [
  defineRoute({
    method: 'GET',
    path: '/auth/options',
    summary: 'Find out whether codes can be sent by SMS',
    action: 'public',
    reply: signInOptionsSchema,
    handle: ({ context }) => Promise.resolve({ sms: context.smsSender !== undefined }),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code',
    action: 'public',
    body: codeRequestSchema,
    reply: okSchema,
    async handle(request) {
      await sendSignInCode(request, request.body);
      return OK;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in or register with a code',
    action: 'public',
    body: codeVerificationSchema,
    reply: signInResultSchema,
    handle: (request) => signInWithCode(request, request.body),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    action: 'public',
    body: refreshInputSchema,
    reply: signInResultSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Sign out this device',
    action: 'manageAccount',
    reply: okSchema,
    async handle({ context, actor }) {
      await deleteSession(context.pool, actor.sessionId);
      context.publisher.disconnect([actor.sessionId]);
      return OK;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'Sign out every other device',
    action: 'manageAccount',
    reply: okSchema,
    async handle({ context, actor }) {
      await endUserSessions(context, actor.userId, actor.sessionId);
      return OK;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/patients/:id/sign-out',
    summary: "Sign out all of a patient's devices",
    action: 'managePatient',
    findPatientId: findPatientIdInPath,
    params: idParamsSchema,
    reply: okSchema,
    async handle({ context, patientId }) {
      await endUserSessions(context, patientId);
      return OK;
    },
  }),
];
