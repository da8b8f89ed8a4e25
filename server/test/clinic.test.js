import { ApiClient } from '../../test/support/apiClient';
import { buildProfile, createEmailAddress } from '../../test/support/inputs';
import { uploadPhoto } from '../../test/support/photos';
import { startTestServer } from '../../test/support/testServer';

let server, clinic, staff, patient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic);
  staff = clinic.staff;
});
afterAll(() => server.close());

const addStaff = (email) =>
  staff.requestError('POST', '/clinic/staff', { displayName: 'Dr Rao', email });

async function createColleague() {
  const email = createEmailAddress();
  await addStaff(email);
  return server.signIn(email);
}

describe('clinic settings', () => {
  test("a new phone number reaches the patient's profile", async () => {
    await staff.put('/clinic', { name: 'Home Dialysis', phone: '020 7946 0000' });
    expect((await patient.get('/profile')).clinicPhone).toBe('020 7946 0000');
  });

  test('a new join code replaces the old one', async () => {
    const { joinCode } = await staff.post('/clinic/join-code');
    const user = await server.signIn();
    expect((await user.request('POST', '/profile', buildProfile(clinic.joinCode))).status).toBe(
      422
    );
    expect((await user.request('POST', '/profile', buildProfile(joinCode))).status).toBe(201);
  });

  test('a new ingest key replaces the old one', async () => {
    const machine = new ApiClient(server.url, (await staff.post('/clinic/ingest-key')).ingestKey);
    expect((await clinic.machine.request('POST', '/ingest/sessions', {})).status).toBe(401);
    expect((await machine.request('POST', '/ingest/sessions', {})).status).toBe(422);
  });

  test('the ingest key is stored hashed', async () => {
    const sql = 'SELECT ingest_key_hash FROM clinics WHERE id = $1';
    const { rows } = await server.pool.query(sql, [clinic.clinicId]);
    expect(rows[0].ingest_key_hash.includes(clinic.ingestKey)).toBe(false);
  });
});

describe('a staff member', () => {
  test("who is added signs in and sees the clinic's patients", async () => {
    const colleague = await createColleague();
    expect(await colleague.listItems('/patients')).toMatchObject([{ patientId: patient.id }]);
  });

  test("cannot have the address of a patient, a relative or another clinic's staff", async () => {
    const users = [
      patient,
      await server.createRelative(patient),
      (await server.createClinic()).staff,
    ];
    for (const { email } of users) {
      expect((await addStaff(email)).fields.email).toContain('already has an account');
    }
  });

  test('gets no rights on a session from before being added', async () => {
    const user = await server.signIn();
    await addStaff(user.email);
    expect((await user.request('GET', '/patients')).status).toBe(401);
  });

  test('cannot change their role', async () => {
    expect((await staff.requestError('PATCH', '/me', { role: 'patient' })).code).toBe('role_fixed');
  });

  test('who is removed loses access at once', async () => {
    const colleague = await createColleague();
    await staff.delete(`/clinic/staff/${colleague.id}`);
    expect((await colleague.request('GET', '/patients')).status).toBe(401);
  });

  test('who is removed has no role after signing in again', async () => {
    const { id, email } = await createColleague();
    await staff.delete(`/clinic/staff/${id}`);
    expect((await server.signIn(email)).user.role).toBeNull();
  });

  test('cannot be removed by another clinic', async () => {
    const { id } = await createColleague();
    const { staff: outsider } = await server.createClinic();
    expect((await outsider.request('DELETE', `/clinic/staff/${id}`)).status).toBe(404);
  });

  test('remains when the last two remove each other at once', async () => {
    const colleague = await createColleague();
    const replies = await Promise.all([
      staff.request('DELETE', `/clinic/staff/${colleague.id}`),
      colleague.request('DELETE', `/clinic/staff/${staff.id}`),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('the audit trail', () => {
  const listEntries = (reader = staff) => reader.listItems(`/audit?patientId=${patient.id}`);
  const setLimits = (limits) =>
    staff.request('PUT', `/patients/${patient.id}/thresholds/systolic`, limits);

  test('records which staff member viewed which patient, even after they are removed', async () => {
    const colleague = await createColleague();
    await colleague.get(`/vitals?patientId=${patient.id}`);
    await staff.delete(`/clinic/staff/${colleague.id}`);
    expect(await listEntries()).toMatchObject([
      { action: 'viewed', staffId: colleague.id, staffName: 'Dr Rao', patientName: 'Ann Lee' },
    ]);
  });

  test('records the view of a photo', async () => {
    await staff.get(`/files/${await uploadPhoto(patient)}`);
    expect(await listEntries()).toMatchObject([{ action: 'viewed', description: 'Photo' }]);
  });

  test('merges the repeated views of a live screen', async () => {
    for (let index = 0; index < 10; index++) await staff.get(`/labs?patientId=${patient.id}`);
    // The views can straddle two ten-minute periods.
    expect([1, 2]).toContain((await listEntries()).length);
  });

  test('records every change', async () => {
    await setLimits({ high: 150 });
    await setLimits({ high: 140 });
    const entry = { action: 'changed', description: 'Set alert limits: Systolic' };
    expect(await listEntries()).toMatchObject([entry, entry]);
  });

  test('does not record a change that was refused', async () => {
    await setLimits({ low: 150, high: 140 });
    expect(await listEntries()).toEqual([]);
  });

  test('is hidden from another clinic', async () => {
    await setLimits({ high: 150 });
    expect(await listEntries((await server.createClinic()).staff)).toEqual([]);
  });
});
