import { randomUUID } from 'node:crypto';
import { advanceJobs, runDueJobs } from '../../test/support/advanceJobs';
import { buildExchange, buildVitals, createTimestamp } from '../../test/support/inputs';
import { uploadPhoto } from '../../test/support/photos';
import { listEventPayloads } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { waitForEvent } from '../../test/support/waitUntil';

const CODE_NOT_VALID = { status: 422, fields: { inviteCode: 'Code not valid' } };
const ACCESS_REMOVED = { status: 403, code: 'access_removed' };

let server, clinic, patient, relative;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => {
  patient = await server.createPatient(clinic);
  relative = await server.signIn();
});
afterAll(() => server.close());

const createInvite = (inviter = patient) => inviter.post('/family/invite');
const redeemInvite = ({ inviteCode }, user = relative) =>
  user.requestError('POST', '/family/link', { inviteCode, relationship: 'Son' });
const listSubjects = ({ email }) =>
  server.mails.filter(({ to }) => to === email).map(({ subject }) => subject);

describe('an invite', () => {
  test('has six characters, none of them a look-alike', async () => {
    for (let index = 0; index < 20; index++) {
      expect((await createInvite()).inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    }
  });

  test('ignores case and spaces', async () => {
    const inviteCode = [...(await createInvite()).inviteCode.toLowerCase()].join(' ');
    await redeemInvite({ inviteCode });
    expect(await relative.get('/me')).toMatchObject({ role: 'family', patientId: patient.id });
  });

  test.each([
    [47, { status: 200 }],
    [49, CODE_NOT_VALID],
  ])('after %d hours answers %j', async (hours, expected) => {
    const invite = await createInvite();
    await server.pool.query(
      `UPDATE family_links SET code_expires_at = code_expires_at - $1 * interval '1 hour'`,
      [hours]
    );
    expect(await redeemInvite(invite)).toMatchObject(expected);
  });

  test('is cancelled by a new one', async () => {
    const [first, second] = [await createInvite(), await createInvite()];
    expect(await redeemInvite(first)).toMatchObject(CODE_NOT_VALID);
    expect(await patient.listItems('/family/links')).toEqual([second]);
  });

  test('can be revoked while it is pending', async () => {
    const invite = await createInvite();
    await patient.delete(`/family/links/${invite.id}`);
    expect(await redeemInvite(invite)).toMatchObject(CODE_NOT_VALID);
  });

  test('links one of two people who use it at the same moment', async () => {
    const invite = await createInvite();
    const users = [relative, await server.signIn()];
    const replies = await Promise.all(users.map((user) => redeemInvite(invite, user)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await patient.listItems('/family/links')).toMatchObject([{ state: 'active' }]);
  });

  test('allows a limited number of guesses', async () => {
    for (let index = 0; index < 10; index++) await redeemInvite({ inviteCode: '000000' });
    expect((await redeemInvite(await createInvite())).status).toBe(429);
  });

  test("is not used up by another patient's relative", async () => {
    const invite = await createInvite();
    const linkedRelative = await server.createRelative(await server.createPatient(clinic));
    expect((await redeemInvite(invite, linkedRelative)).code).toBe('already_linked');
    expect((await redeemInvite(invite)).status).toBe(200);
  });

  test('answers already_linked when the request that used it is repeated', async () => {
    const invite = await createInvite();
    await redeemInvite(invite);
    expect((await redeemInvite(invite)).code).toBe('already_linked');
  });

  test('is hidden from staff', async () => {
    await createInvite();
    expect(await clinic.staff.listItems(`/family/links?patientId=${patient.id}`)).toEqual([]);
  });

  test('tells the patient, in the app and by e-mail, when it is used', async () => {
    const socket = await patient.connectSocket();
    await server.createRelative(patient);
    await runDueJobs(server.pool);
    expect(await waitForEvent(socket, 'family:linked')).toEqual({ familyName: 'Ben Lee' });
    expect(listSubjects(patient)).toContain('A family member has linked to you in Cleartide');
  });
});

describe('a linked relative', () => {
  let invite, record;
  beforeEach(async () => {
    invite = await createInvite();
    await redeemInvite(invite);
    record = await patient.post('/vitals', buildVitals({ systolic: 180 }));
  });

  const revokeLink = () => patient.delete(`/family/links/${invite.id}`);

  test("reads the patient's records", async () => {
    expect(await relative.listItems(`/vitals?patientId=${patient.id}`)).toEqual([record]);
  });

  test('receives alerts live', async () => {
    const socket = await relative.connectSocket();
    await patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
    expect(await waitForEvent(socket, 'alert:new')).toMatchObject({ urgent: true });
  });

  test('cannot create, edit, delete, acknowledge or invite', async () => {
    const [alert] = await patient.listItems('/alerts');
    const updatedAt = createTimestamp();
    const replies = [
      await relative.request('POST', `/vitals?patientId=${patient.id}`, buildVitals()),
      await relative.request('PUT', `/vitals/${record.id}`, { ...record, updatedAt }),
      await relative.request('DELETE', `/vitals/${record.id}?updatedAt=${updatedAt}`),
      await relative.request('POST', `/alerts/${alert.id}/ack`),
      await relative.request('POST', '/family/invite'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  });

  test("cannot end another relative's link", async () => {
    const { linkId } = await server.createRelative(patient);
    expect((await relative.request('DELETE', `/family/links/${linkId}`)).status).toBe(404);
  });

  test('who ends their own link is not told that access was removed', async () => {
    await relative.delete(`/family/links/${invite.id}`);
    expect(await relative.get('/me')).toMatchObject({ patientId: null, accessRemoved: false });
  });

  describe('after a revoke', () => {
    test('stays signed in and is told', async () => {
      await revokeLink();
      expect(await relative.get('/me')).toMatchObject({ patientId: null, accessRemoved: true });
    });

    test.each(['/vitals', '/alerts', '/messages', '/care-records', '/profile', '/articles'])(
      'gets access_removed from %s',
      async (path) => {
        await revokeLink();
        const error = await relative.requestError('GET', `${path}?patientId=${patient.id}`);
        expect(error).toMatchObject(ACCESS_REMOVED);
      }
    );

    test('gets nothing from a known photo address', async () => {
      const path = `/files/${await uploadPhoto(patient)}`;
      await relative.get(path);
      await revokeLink();
      expect(await relative.requestError('GET', path)).toMatchObject(ACCESS_REMOVED);
    });

    test('gets nothing on a socket that was already open', async () => {
      const socket = await relative.connectSocket();
      await revokeLink();
      await waitForEvent(socket, 'resource:changed');
      socket.received.length = 0;
      await patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
      await patient.post('/messages', { id: randomUUID(), text: 'Private' });

      const otherPatient = await server.createPatient(clinic);
      await redeemInvite(await createInvite(otherPatient));
      await listEventPayloads(otherPatient, socket, 'record:changed');
      expect(JSON.stringify(socket.received)).not.toContain(patient.id);
    });

    test('cannot send on a socket that was already open', async () => {
      const socket = await relative.connectSocket();
      await revokeLink();
      const message = { id: randomUUID(), text: 'Hello', patientId: patient.id };
      expect((await socket.emitWithAck('message:send', message)).error.code).toBe('access_removed');
    });

    test('does not get a notice that was already queued', async () => {
      await revokeLink();
      await advanceJobs(server.pool, 3);
      expect(listSubjects(patient)).toContain('New alert in Cleartide');
      expect(listSubjects(relative)).toEqual(['Your Cleartide sign-in code']);
    });

    test('can be invited again', async () => {
      await revokeLink();
      await redeemInvite(await createInvite());
      expect(await relative.listItems(`/vitals?patientId=${patient.id}`)).toHaveLength(1);
    });
  });
});
