import type { Contact, SignInOptions, SignInResult } from '@cleartide/core';
import type { SendRequest } from './http/httpClient';

/** The routes that need no signed-in account. */
export function createAuthApi(send: SendRequest) {
  return {
    getSignInOptions: () => send<SignInOptions>({ url: '/auth/options' }),
    requestCode: (data: Contact) => send({ method: 'POST', url: '/auth/otp/request', data }),
    verifyCode: (data: Contact & { code: string }) =>
      send<SignInResult>({ method: 'POST', url: '/auth/otp/verify', data }),
  };
}
