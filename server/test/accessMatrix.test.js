import { createDatabaseSnapshot } from '../../test/support/databaseSnapshot';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { buildValidRequest, ROUTES_BY_NAME, sendRequest } from '../../test/support/validRequests';
import { socketEvents } from '../src/routes';

// Every request names the scenario's patient. These outcomes restate docs/access-and-limits.md,
// and must not be derived from the server's policy table.
const OK = 'success';
const UNAUTHORIZED = '401 unauthorized';
const FORBIDDEN = '403 forbidden';
const REMOVED = '403 access_removed';
const NOT_FOUND = '404 not_found';

const FAMILY_CALLERS = ['family', 'otherFamily', 'revokedFamily'];
const APP_CALLERS = ['newUser', 'patient', 'otherPatient', ...FAMILY_CALLERS];
const SIGNED_IN_CALLERS = [...APP_CALLERS, 'staff', 'otherStaff'];
const CLINIC_CALLERS = ['patient', 'otherPatient', 'family', 'otherFamily', 'staff', 'otherStaff'];
const RELATED_CALLERS = ['patient', 'family', 'staff', 'ingestKey'];
const CALLERS = [...SIGNED_IN_CALLERS, 'nobody', 'removedStaff', 'ingestKey', 'otherIngestKey'];

const assignOutcome = (callers, outcome) =>
  Object.fromEntries(callers.map((name) => [name, outcome]));

const PUBLIC = assignOutcome(CALLERS, OK);
const REFUSED = {
  ...assignOutcome(CALLERS, UNAUTHORIZED),
  ...assignOutcome(SIGNED_IN_CALLERS, FORBIDDEN),
};
const OWN_ACCOUNT = { ...REFUSED, ...assignOutcome(SIGNED_IN_CALLERS, OK) };
const OWN_APP_ACCOUNT = { ...REFUSED, ...assignOutcome(APP_CALLERS, OK) };
const OWN_CLINIC = { ...REFUSED, staff: OK, otherStaff: OK };

const PATIENT_OUTCOMES = { patient: OK, otherPatient: NOT_FOUND };
const FAMILY_OUTCOMES = { family: OK, otherFamily: NOT_FOUND, revokedFamily: REMOVED };
const PATIENT_ONLY = { ...REFUSED, ...PATIENT_OUTCOMES };
const STAFF_ONLY = { ...REFUSED, staff: OK, otherStaff: NOT_FOUND };
const PATIENT_FAMILY_STAFF = { ...STAFF_ONLY, ...PATIENT_OUTCOMES, ...FAMILY_OUTCOMES };
const CLINIC_MEMBERS = { ...REFUSED, ...assignOutcome(CLINIC_CALLERS, OK), revokedFamily: REMOVED };

const ROUTE_OUTCOMES = {
  'GET /health': PUBLIC,
  'GET /auth/options': PUBLIC,
  'POST /auth/otp/request': PUBLIC,
  'POST /auth/otp/verify': PUBLIC,
  'POST /auth/refresh': PUBLIC,
  'POST /auth/sign-out': OWN_ACCOUNT,
  'POST /auth/sign-out-others': OWN_ACCOUNT,
  'GET /me': OWN_ACCOUNT,
  'PATCH /me': OWN_ACCOUNT,
  'DELETE /me': OWN_APP_ACCOUNT,
  'GET /me/export': OWN_APP_ACCOUNT,
  'POST /profile': {
    ...REFUSED,
    ...assignOutcome(['patient', 'otherPatient'], '409 profile_exists'),
    newUser: OK,
  },
  'GET /profile': PATIENT_FAMILY_STAFF,
  'PATCH /profile': PATIENT_ONLY,
  'GET /vitals': PATIENT_FAMILY_STAFF,
  'POST /vitals': PATIENT_ONLY,
  'GET /vitals/:id': PATIENT_FAMILY_STAFF,
  'PUT /vitals/:id': PATIENT_ONLY,
  'DELETE /vitals/:id': PATIENT_ONLY,
  'GET /exchanges': PATIENT_FAMILY_STAFF,
  'POST /exchanges': PATIENT_ONLY,
  'GET /exchanges/:id': PATIENT_FAMILY_STAFF,
  'PUT /exchanges/:id': PATIENT_ONLY,
  'DELETE /exchanges/:id': PATIENT_ONLY,
  'GET /labs': PATIENT_FAMILY_STAFF,
  'POST /labs': PATIENT_ONLY,
  'GET /labs/:id': PATIENT_FAMILY_STAFF,
  'PUT /labs/:id': PATIENT_ONLY,
  'DELETE /labs/:id': PATIENT_ONLY,
  'POST /lab-photos': PATIENT_ONLY,
  'GET /uf/daily': PATIENT_FAMILY_STAFF,
  'GET /reports/pdf': PATIENT_FAMILY_STAFF,
  'GET /reports/csv': PATIENT_FAMILY_STAFF,
  'GET /alerts': PATIENT_FAMILY_STAFF,
  'POST /alerts/:id/ack': PATIENT_ONLY,
  'POST /alerts/:id/review': STAFF_ONLY,
  'POST /files': PATIENT_FAMILY_STAFF,
  'GET /files/:id': PATIENT_FAMILY_STAFF,
  'POST /family/invite': PATIENT_ONLY,
  'POST /family/link': {
    ...REFUSED,
    ...assignOutcome(['family', 'otherFamily'], '409 already_linked'),
    ...assignOutcome(['newUser', 'revokedFamily'], OK),
  },
  'GET /family/links': { ...STAFF_ONLY, ...PATIENT_OUTCOMES },
  'DELETE /family/links/:id': { ...PATIENT_ONLY, ...FAMILY_OUTCOMES },
  'POST /messages': PATIENT_FAMILY_STAFF,
  'GET /messages': PATIENT_FAMILY_STAFF,
  'GET /messages/unread': PATIENT_FAMILY_STAFF,
  'POST /messages/read': PATIENT_FAMILY_STAFF,
  'POST /messages/dismiss': STAFF_ONLY,
  'GET /care-records': PATIENT_FAMILY_STAFF,
  'POST /care-records': STAFF_ONLY,
  'POST /care-records/:id/withdraw': STAFF_ONLY,
  'POST /care-records/:id/read': PATIENT_FAMILY_STAFF,
  'GET /labels': { ...REFUSED, ...assignOutcome(SIGNED_IN_CALLERS, '404 label_unavailable') },
  'GET /articles': CLINIC_MEMBERS,
  'POST /articles': OWN_CLINIC,
  'PUT /articles/:id': STAFF_ONLY,
  'PUT /articles/:id/published': STAFF_ONLY,
  'DELETE /articles/:id': STAFF_ONLY,
  'PUT /articles/:id/bookmark': { ...CLINIC_MEMBERS, otherStaff: NOT_FOUND },
  'GET /inbox': OWN_CLINIC,
  'GET /worklist': OWN_CLINIC,
  'GET /patients': OWN_CLINIC,
  'POST /patients/:id/sign-out': STAFF_ONLY,
  'PUT /patients/:id/dry-weight': STAFF_ONLY,
  'PUT /patients/:id/thresholds/:metric': STAFF_ONLY,
  'DELETE /patients/:id/thresholds/:metric': STAFF_ONLY,
  'PUT /patients/:id/machine': STAFF_ONLY,
  'DELETE /patients/:id/machine': STAFF_ONLY,
  'GET /clinic': OWN_CLINIC,
  'PUT /clinic': OWN_CLINIC,
  'POST /clinic/join-code': OWN_CLINIC,
  'POST /clinic/ingest-key': OWN_CLINIC,
  'GET /clinic/staff': OWN_CLINIC,
  'POST /clinic/staff': OWN_CLINIC,
  'DELETE /clinic/staff/:id': STAFF_ONLY,
  'GET /audit': OWN_CLINIC,
  'POST /ingest/sessions': {
    ...assignOutcome(CALLERS, UNAUTHORIZED),
    ingestKey: OK,
    otherIngestKey: '404 machine_not_linked',
  },
};

const CLIENT_EVENT_OUTCOMES = { 'message:send': PATIENT_FAMILY_STAFF };

let server, scenario, snapshot;

beforeAll(async () => {
  server = await startTestServer();
  scenario = await createRouteScenario(server);
  await scenario.removeAccess();
  snapshot = await createDatabaseSnapshot(server.pool);
});
afterAll(() => server.close());

/** A leak, or a change made by a refused request, is reported as an outcome that no row has. */
async function describeOutcome(callerName, { status, body }) {
  const { id, email } = scenario.callers.patient;
  const replyText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const namesPatient = replyText.includes(id) || replyText.includes(email);
  if (namesPatient && !RELATED_CALLERS.includes(callerName)) return `leak: ${replyText}`;
  if (status < 300) return OK;

  const changedTables = (await snapshot.listChangedTables()).filter(
    (name) => name !== 'rate_limits'
  );
  return [status, body.error.code, ...changedTables.map((name) => `changed=${name}`)].join(' ');
}

async function collectOutcomes(sendAs) {
  const outcomes = {};
  for (const [callerName, caller] of Object.entries(scenario.callers)) {
    const reply = await sendAs(caller);
    outcomes[callerName] = await describeOutcome(callerName, reply);
    if (reply.status < 300) await snapshot.restore();
  }
  return outcomes;
}

async function emitEvent(caller, eventName, payload) {
  const socket = await caller.connectSocket().catch((error) => ({ refusalCode: error.message }));
  if (socket.refusalCode) return { status: 401, body: { error: { code: socket.refusalCode } } };
  const body = await socket.emitWithAck(eventName, payload);
  socket.close();
  return { status: body.status ?? 200, body };
}

test('every route has a row', () => {
  expect(Object.keys(ROUTE_OUTCOMES).sort()).toEqual([...ROUTES_BY_NAME.keys()].sort());
});

test('every client event has a row', () => {
  expect(Object.keys(CLIENT_EVENT_OUTCOMES).sort()).toEqual(Object.keys(socketEvents).sort());
});

test.each(Object.entries(ROUTE_OUTCOMES))('%s', async (routeName, expected) => {
  const { request } = buildValidRequest(scenario, routeName);
  expect(await collectOutcomes((caller) => sendRequest(caller, request))).toEqual(expected);
});

test.each(Object.entries(CLIENT_EVENT_OUTCOMES))('socket event %s', async (eventName, expected) => {
  const { method, path } = socketEvents[eventName];
  const { body } = buildValidRequest(scenario, `${method} ${path}`).request;
  expect(await collectOutcomes((caller) => emitEvent(caller, eventName, body))).toEqual(expected);
});

const PATIENT_RESOURCE_ROUTES = Object.keys(ROUTE_OUTCOMES).filter(
  (routeName) => routeName.includes(':id') && ROUTE_OUTCOMES[routeName].otherPatient === NOT_FOUND
);

test.each(PATIENT_RESOURCE_ROUTES)(
  "%s hides the patient's resource from another patient who names themselves",
  async (routeName) => {
    const { otherPatient } = scenario.callers;
    const { request } = buildValidRequest(scenario, routeName);
    request.query.patientId = otherPatient.id;
    const reply = await sendRequest(otherPatient, request);
    expect(await describeOutcome('otherPatient', reply)).toBe(NOT_FOUND);
  }
);
