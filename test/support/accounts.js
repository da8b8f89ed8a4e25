import { createClinic } from '@cleartide/server';
import { ApiClient } from './apiClient';
import { buildProfile, createEmailAddress } from './inputs';

export const CLINIC_PHONE = '+1 202 555 0100';

/**
 * Creates accounts through the public API. Each is an `ApiClient` with `id`, `email`, `user` and
 * `refreshToken`. `mails` is the list of `{ to, text }` to which the server's e-mail is appended.
 */
export function createAccountFactory({ url, pool, mails }) {
  const readSignInCode = (address) =>
    mails
      .filter(({ to }) => to === address)
      .flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? [])
      .at(-1);

  async function signIn(email = createEmailAddress()) {
    const client = new ApiClient(url);
    await client.post('/auth/otp/request', { email });
    const { accessToken, refreshToken, user } = await client.post('/auth/otp/verify', {
      email,
      code: readSignInCode(email),
    });
    return Object.assign(client, { token: accessToken, refreshToken, user, id: user.id, email });
  }

  return {
    readSignInCode,
    signIn,

    /** Returns `{ clinicId, joinCode, ingestKey, staff, machine }`; `machine` calls with the ingest key. */
    async createClinic() {
      const email = createEmailAddress();
      const clinic = await createClinic(
        pool,
        { name: 'Test Renal Unit', phone: CLINIC_PHONE },
        { displayName: 'Nurse Okafor', email }
      );
      return {
        ...clinic,
        staff: await signIn(email),
        machine: new ApiClient(url, clinic.ingestKey),
      };
    },

    async createPatient(clinic, profileFields) {
      const patient = await signIn();
      await patient.post('/profile', buildProfile(clinic.joinCode, profileFields));
      return patient;
    },

    /** The relative also has `linkId`. */
    async createRelative(patient) {
      const relative = await signIn();
      await relative.patch('/me', { role: 'family', displayName: 'Ben Lee' });
      const { inviteCode } = await patient.post('/family/invite');
      const link = await relative.post('/family/link', { inviteCode, relationship: 'Son' });
      return Object.assign(relative, { linkId: link.id });
    },
  };
}
