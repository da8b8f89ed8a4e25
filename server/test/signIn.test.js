import { ApiClient } from '../../test/support/apiClient';
import { createEmailAddress } from '../../test/support/inputs';
import { startTestServer } from '../../test/support/testServer';

let server, caller, email;
let callerCount = 0;

beforeAll(async () => {
  server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
});
beforeEach(() => {
  caller = createCaller();
  email = createEmailAddress();
});
afterAll(() => server.close());

/** Returns a client that the server counts as a new caller. */
function createCaller() {
  return new ApiClient(server.url, undefined, { 'X-Forwarded-For': `192.0.2.${++callerCount}` });
}

async function requestCode() {
  await caller.post('/auth/otp/request', { email });
  return server.readSignInCode(email);
}

const verifyCode = (code) => caller.requestError('POST', '/auth/otp/verify', { email, code });

async function guessWrongly(correctCode, guessCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (let index = 0; index < guessCount; index++) await verifyCode(wrongCode);
}

async function signInByPhone(phone) {
  await caller.post('/auth/otp/request', { phone });
  const [code] = /\d{6}/.exec(server.smsMessages.at(-1).text);
  return (await caller.post('/auth/otp/verify', { phone, code })).user;
}

describe('a sign-in code', () => {
  test('registers a new user without a role', async () => {
    const client = await server.signIn(email);
    expect(await client.get('/me')).toMatchObject({ email, role: null });
  });

  test('is random', async () => {
    const codes = [await requestCode(), await requestCode(), await requestCode()];
    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  test('is stored hashed', async () => {
    const code = await requestCode();
    const sql = 'SELECT code_hash FROM sign_in_codes WHERE address = $1';
    const { rows } = await server.pool.query(sql, [email]);
    expect(rows[0].code_hash.includes(code)).toBe(false);
  });

  test('is read with spaces and full-width digits', async () => {
    const typedCode = [...(await requestCode())].map((digit) => '０１２３４５６７８９'[digit]);
    expect((await verifyCode(typedCode.join(' '))).status).toBe(200);
  });

  test('works once, even in simultaneous requests', async () => {
    const code = await requestCode();
    const replies = await Promise.all([code, code, code].map(verifyCode));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('does not work for another address', async () => {
    const code = await requestCode();
    email = createEmailAddress();
    expect(await verifyCode(code)).toMatchObject({
      status: 422,
      fields: { code: 'That code is wrong or has expired.' },
    });
  });

  test.each([
    [9, 200],
    [11, 422],
  ])('after %d minutes answers %d', async (minutes, status) => {
    const code = await requestCode();
    const sql = `UPDATE sign_in_codes SET expires_at = expires_at - $1 * interval '1 minute'`;
    await server.pool.query(sql, [minutes]);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %d wrong tries answers %d', async (guessCount, status) => {
    const code = await requestCode();
    await guessWrongly(code, guessCount);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test('is sent in the language of the request', async () => {
    caller.headers['Accept-Language'] = 'es-MX';
    await requestCode();
    expect(server.mails.at(-1).text).toContain('Su código');
  });
});

describe('limits', () => {
  test('on wrong tries for an address survive a resend and a new caller', async () => {
    await guessWrongly(await requestCode(), 5);
    await guessWrongly(await requestCode(), 5);
    caller = createCaller();
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });

  test('on wrong tries by a caller hold across addresses', async () => {
    for (let index = 0; index < 100; index++) {
      await verifyCode('123456');
      email = createEmailAddress();
    }
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });

  test('on codes sent to an address say when to retry', async () => {
    for (let index = 0; index < 10; index++) await requestCode();
    const reply = await createCaller().request('POST', '/auth/otp/request', { email });
    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  });
});

describe('an address', () => {
  test('gets the same reply whether it is known or not', async () => {
    await server.signIn(email);
    const known = await caller.request('POST', '/auth/otp/request', { email });
    const unknown = await caller.request('POST', '/auth/otp/request', { email: `new-${email}` });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test('is one account in any case and with spaces around it', async () => {
    const { id } = await server.signIn('ann@example.org');
    await caller.post('/auth/otp/request', { email: 'Ann@Example.org ' });
    const code = server.readSignInCode('ann@example.org');
    const { user } = await caller.post('/auth/otp/verify', { email: ' ANN@example.org', code });
    expect(user.id).toBe(id);
  });

  test.each([
    ['+12025550142', '+1 (202) 555-0142'],
    ['+12025550143', '＋１２０２５５５０１４３'],
    ['+447700900123', '0044 7700 900123'],
    ['+447700900124', '+44 (0)7700 900124'],
    ['+447700900125', '(+44) 7700.900.125'],
  ])('%s is the same account as %s', async (phone, otherSpelling) => {
    const { id } = await signInByPhone(phone);
    expect(await signInByPhone(otherSpelling)).toMatchObject({ id, phone });
  });

  test.each([
    [{}, 'email'],
    [{ email: 'ann' }, 'email'],
    [{ email: 'ann@example.org, ben@example.org' }, 'email'],
    [{ email: 'ann@example.org', phone: '+12025550142' }, 'email'],
    [{ phone: '202 555 0142' }, 'phone'],
  ])('%j is refused on the %s field', async (contact, field) => {
    const { status, fields } = await caller.requestError('POST', '/auth/otp/request', contact);
    expect([status, Object.keys(fields)]).toEqual([422, [field]]);
  });
});
