import { advanceJobs } from '../../test/support/advanceJobs';
import { buildProfile, buildVitals } from '../../test/support/inputs';
import { startTestServer } from '../../test/support/testServer';

let server, clinic;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
afterAll(() => server.close());

describe('a new user', () => {
  let user;
  beforeEach(async () => {
    user = await server.signIn();
  });

  const submitProfile = (fields) =>
    user.requestError('POST', '/profile', buildProfile(clinic.joinCode, fields));

  test('has every notice turned on', () => {
    expect(user.user.notices).toEqual({ urgentAlerts: true, otherAlerts: true, messages: true });
  });

  test('can change the role until a profile or link exists', async () => {
    await user.patch('/me', { role: 'family' });
    expect((await user.patch('/me', { role: 'patient' })).role).toBe('patient');
  });

  test('cannot register as a clinician', async () => {
    expect((await user.request('PATCH', '/me', { role: 'clinician' })).status).toBe(422);
  });

  test('keeps the settings that a change omits', async () => {
    await user.patch('/me', { displayName: 'Ann', language: 'zh-Hans', units: { weight: 'lb' } });
    expect(await user.patch('/me', { units: { temperature: '°F' } })).toMatchObject({
      displayName: 'Ann',
      language: 'zh',
      units: { weight: 'lb', temperature: '°F', glucose: 'mmol/L' },
    });
  });

  test('cannot save a record before Profile Setup', async () => {
    await user.patch('/me', { role: 'patient' });
    expect((await user.requestError('POST', '/vitals', buildVitals())).code).toBe(
      'profile_required'
    );
  });

  test("becomes the clinic's patient through Profile Setup", async () => {
    const { clinicCode, ...fields } = buildProfile(clinic.joinCode, { timeZone: 'Asia/Shanghai' });
    const profile = await user.post('/profile', { clinicCode, ...fields });
    expect(profile).toMatchObject({ ...fields, clinicId: clinic.clinicId, utcOffsetMinutes: 480 });
    expect(await user.get('/me')).toMatchObject({ role: 'patient', patientId: user.id });
  });

  test('can type the clinic code in lower case and with spaces', async () => {
    const clinicCode = [...clinic.joinCode.toLowerCase()].join(' ');
    expect((await submitProfile({ clinicCode })).status).toBe(201);
  });

  test('has a limited number of guesses at the clinic code', async () => {
    for (let index = 0; index < 10; index++) await submitProfile({ clinicCode: 'WRONG' });
    expect((await submitProfile()).status).toBe(429);
  });

  test.each([
    ['clinicCode', 'WRONG'],
    ['displayName', ' '],
    ['birthDate', '2999-01-01'],
    ['dialysisStart', '1950-01-01'],
    ['sex', 'unknown'],
    ['modality', 'HD'],
    ['dryWeightKg', 19.9],
    ['timeZone', 'Mars/Olympus'],
  ])('cannot have the %s %j', async (field, value) => {
    const { status, fields } = await submitProfile({ [field]: value });
    expect([status, Object.keys(fields)]).toEqual([422, [field]]);
  });

  test('gets one role when a profile and a link are requested at once', async () => {
    const { inviteCode } = await (await server.createPatient(clinic)).post('/family/invite');
    const replies = await Promise.all([
      submitProfile(),
      user.request('POST', '/family/link', { inviteCode, relationship: 'Son' }),
    ]);
    expect(replies.filter(({ status }) => status === 403)).toHaveLength(1);
  });
});

describe('a patient', () => {
  let patient;
  beforeEach(async () => {
    patient = await server.createPatient(clinic);
  });

  test('has a fixed role', async () => {
    expect((await patient.requestError('PATCH', '/me', { role: 'family' })).code).toBe(
      'role_fixed'
    );
  });

  test('cannot move to another clinic by repeating Profile Setup', async () => {
    const { joinCode } = await server.createClinic();
    expect((await patient.request('POST', '/profile', buildProfile(joinCode))).status).toBe(409);
  });

  test("has a time zone that follows the phone's", async () => {
    expect(await patient.patch('/profile', { timeZone: 'Asia/Kathmandu' })).toMatchObject({
      utcOffsetMinutes: 345,
      displayName: 'Ann Lee',
    });
  });

  test('cannot edit the birth date to after the stored dialysis start', async () => {
    const reply = await patient.request('PATCH', '/profile', { birthDate: '2025-01-01' });
    expect(reply.status).toBe(422);
  });

  test('has the latest weight judged again after editing the dry weight', async () => {
    await patient.post('/vitals', buildVitals({ weightKg: 61 }));
    await patient.patch('/profile', { dryWeightKg: 58 });
    expect(await patient.listItems('/alerts')).toMatchObject([{ metric: 'weight', state: 'open' }]);
  });

  test("can save the profile with the clinic's dry weight unchanged", async () => {
    await clinic.staff.put(`/patients/${patient.id}/dry-weight`, { dryWeightKg: 59 });
    const profile = await patient.patch('/profile', { displayName: 'Ann Wu', dryWeightKg: 59 });
    expect(profile).toMatchObject({ displayName: 'Ann Wu', dryWeightSetBy: 'clinic' });
  });
});

describe('closing an account', () => {
  let patient, relative;
  beforeEach(async () => {
    patient = await server.createPatient(clinic);
    relative = await server.createRelative(patient);
    await patient.post('/vitals', buildVitals({ systolic: 180 }));
  });

  test('ends its sign-in', async () => {
    await patient.delete('/me');
    expect((await patient.request('GET', '/me')).status).toBe(401);
  });

  test('leaves its address free for a new, empty account', async () => {
    await patient.delete('/me');
    const { user } = await server.signIn(patient.email);
    expect(user).toMatchObject({ role: null, patientId: null });
  });

  test('ends family access', async () => {
    await patient.delete('/me');
    expect((await relative.requestError('GET', '/vitals')).code).toBe('access_removed');
  });

  test('cancels the pending invite', async () => {
    const { inviteCode } = await patient.post('/family/invite');
    await patient.delete('/me');
    const input = { inviteCode, relationship: 'Son' };
    const error = await (await server.signIn()).requestError('POST', '/family/link', input);
    expect(error.code).toBe('invalid_invite');
  });

  test('ends queued notices', async () => {
    await patient.delete('/me');
    await advanceJobs(server.pool, 3);
    const mails = server.mails.filter(({ to }) => [patient.email, relative.email].includes(to));
    expect(mails.filter(({ subject }) => subject.includes('alert'))).toEqual([]);
  });

  test('leaves the clinic its clinical record', async () => {
    await patient.delete('/me');
    expect(await clinic.staff.listItems(`/vitals?patientId=${patient.id}`)).toHaveLength(1);
  });

  test("of a relative ends that relative's link only", async () => {
    const otherRelative = await server.createRelative(patient);
    await relative.delete('/me');
    expect(await patient.listItems('/family/links')).toMatchObject([{ id: otherRelative.linkId }]);
  });
});
