import type { Contact, SignInOptions, SignInResult } from '@cleartide/core';
import type { SendRequest } from './http/httpClient';

/** The routes that need no signed-in account. */
export function createAuthApi(sendRequest: SendRequest) {
  return {
    getSignInOptions: () => sendRequest<SignInOptions>({ url: '/auth/options' }),
    requestCode: (data: Contact) => sendRequest({ method: 'POST', url: '/auth/otp/request', data }),
    verifyCode: (data: Contact & { code: string }) =>
      sendRequest<SignInResult>({ method: 'POST', url: '/auth/otp/verify', data }),
  };
}
