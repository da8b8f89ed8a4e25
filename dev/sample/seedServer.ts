import type { SignInResult } from '@cleartide/core';
import { startServer } from '@cleartide/server';
import type { Dayjs } from 'dayjs';
import type { Pool } from 'pg';
import { createApiCaller, type ApiCaller } from '../backend/apiCaller';
import { findSignInCode } from '../backend/inbox';
import type { SamplePatient } from './types';

export type SeedDependencies = Omit<Parameters<typeof startServer>[0], 'mailer'>;

export interface Account {
  id: string;
  callApi: ApiCaller;
}

export interface ClinicContext {
  pool: Pool;
  /** The end of the history. */
  now: Dayjs;
  joinCode: string;
  nurse: Account;
  doctor: Account;
  callIngestApi: ApiCaller;
  signIn(email: string): Promise<Account>;
}

export interface PatientContext extends ClinicContext {
  sample: SamplePatient;
  patient: Account;
}

/** Starts the real server on a private port. Its e-mail is read for sign-in codes and not delivered. */
export async function startSeedServer(dependencies: SeedDependencies) {
  const signInCodes = new Map<string, string>();
  const server = await startServer({
    ...dependencies,
    settings: { ...dependencies.settings, port: 0 },
    mailer: {
      async sendMail({ to, text }) {
        const code = findSignInCode(text);
        if (code) signInCodes.set(to, code);
      },
    },
  });
  const callApi = createApiCaller(server.url);

  async function signIn(email: string): Promise<Account> {
    await callApi('POST', '/auth/otp/request', { email });
    const verification = { email, code: signInCodes.get(email) };
    const { user, accessToken } = await callApi<SignInResult>(
      'POST',
      '/auth/otp/verify',
      verification
    );
    return { id: user.id, callApi: createApiCaller(server.url, accessToken) };
  }

  return { ...server, signIn };
}
