import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { buildVitals } from '../../test/support/inputs';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { buildValidRequest, sendRequest } from '../../test/support/validRequests';
import { waitUntil } from '../../test/support/waitUntil';

const PATIENT_AUDIENCE = ['patient', 'family', 'staff'];
const CLINIC_AUDIENCE = ['patient', 'otherPatient', 'family', 'otherFamily', 'staff'];

let server, scenario;
const sockets = new Map();
const refusedCallers = [];

function callRoute(routeName) {
  const { caller, request } = buildValidRequest(scenario, routeName);
  return sendRequest(caller, request);
}

const SERVER_EVENTS = [
  [
    'alert:new',
    PATIENT_AUDIENCE,
    () => scenario.callers.patient.post('/vitals', buildVitals({ tempC: 39 })),
  ],
  ['record:changed', PATIENT_AUDIENCE, () => callRoute('POST /ingest/sessions')],
  ['message:new', PATIENT_AUDIENCE, () => callRoute('POST /messages')],
  [
    'message:state',
    PATIENT_AUDIENCE,
    () =>
      scenario.callers.staff.post('/messages/read', {
        patientId: scenario.ids.patient,
        messageId: scenario.ids.message,
      }),
  ],
  ['family:linked', PATIENT_AUDIENCE, () => server.createRelative(scenario.callers.patient)],
  ['resource:changed', PATIENT_AUDIENCE, () => callRoute('POST /care-records')],
  ['resource:changed', CLINIC_AUDIENCE, () => callRoute('PUT /articles/:id')],
];

// The sockets open while the revoked relative and the removed staff member still have access.
beforeAll(async () => {
  server = await startTestServer();
  scenario = await createRouteScenario(server);
  for (const [callerName, caller] of Object.entries(scenario.callers)) {
    await caller.connectSocket().then(
      (socket) => sockets.set(callerName, socket),
      () => refusedCallers.push(callerName)
    );
  }
  await scenario.removeAccess();
  await waitUntil(() => sockets.get('removedStaff').disconnected);
});
afterAll(() => server.close());

/** Returns the callers who received `eventName` since the last call. */
async function takeRecipients(eventName) {
  const recipients = [];
  for (const [callerName, socket] of sockets) {
    // A socket is ordered, so earlier events arrive before the refusal of this empty message.
    if (socket.connected) await socket.emitWithAck('message:send', { id: randomUUID() });
    if (socket.received.splice(0).some(({ name }) => name === eventName))
      recipients.push(callerName);
  }
  return recipients;
}

test('every server event has a row', () => {
  // Event names exist only as the keys of a TypeScript interface.
  const source = readFileSync(new URL('../../core/src/schemas/events.ts', import.meta.url), 'utf8');
  const [declaration] = /interface ServerEventPayloads \{.*?\n\}/s.exec(source);
  const declaredNames = [...declaration.matchAll(/^ {2}'?([\w:-]+?)'?: /gm)].map(
    ([, name]) => name
  );
  expect(new Set(SERVER_EVENTS.map(([name]) => name))).toEqual(new Set(declaredNames));
});

test('a socket needs a signed-in user', () => {
  expect(refusedCallers).toEqual(['nobody', 'ingestKey', 'otherIngestKey']);
});

test.each(SERVER_EVENTS)('%s reaches only %j', async (eventName, expected, causeEvent) => {
  await takeRecipients(eventName);
  await causeEvent();
  expect(await takeRecipients(eventName)).toEqual(expected);
});
