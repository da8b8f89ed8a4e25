import { randomUUID } from 'node:crypto';
import { routes } from '../../server/src/routes';
import {
  buildExchange,
  buildLab,
  buildProfile,
  buildVitals,
  createEmailAddress,
  createTimestamp,
  getTimeHoursAgo,
} from './inputs';
import { ARTICLE, MACHINE_SERIAL } from './routeScenario';

export const ROUTES_BY_NAME = new Map(
  routes.map((route) => [`${route.method} ${route.path}`, route])
);

const PAGE = { limit: 10, cursor: '' };
const DAY_RANGE = { from: '2026-03-09', to: '2026-03-11' };
const EVERY_VITAL = {
  systolic: 170,
  diastolic: 80,
  pulse: 70,
  weightKg: 63,
  tempC: 37,
  urineMl: 400,
  glucoseMmol: 5,
};
const PRESCRIPTION = {
  type: 'prescription',
  body: 'From Monday.',
  regimen: 'Four exchanges',
  medications: [
    { name: 'Norvasc', genericName: 'amlodipine', dose: '5 mg', frequency: 'daily', route: 'oral' },
  ],
  exchanges: [{ time: '07:00', strengthPct: 1.5, fillMl: 2000 }],
};

function buildRecordRequests(kind, id, body) {
  return {
    [`GET /${kind}`]: { query: { ...PAGE, ...DAY_RANGE } },
    [`POST /${kind}`]: { body },
    [`GET /${kind}/:id`]: { params: { id } },
    [`PUT /${kind}/:id`]: { params: { id }, body: { ...body, id } },
    [`DELETE /${kind}/:id`]: { params: { id }, query: { updatedAt: createTimestamp() } },
  };
}

function buildPatientRequests({ ids, photoForm }) {
  return {
    ...buildRecordRequests('vitals', ids.vitals, buildVitals(EVERY_VITAL)),
    ...buildRecordRequests('exchanges', ids.exchanges, buildExchange({ notes: 'Slow drain' })),
    ...buildRecordRequests('labs', ids.labs, buildLab({ photoFileId: ids.file })),
    'POST /lab-photos': { body: { labIds: [ids.labs], photoFileId: ids.file } },
    'GET /uf/daily': { query: { ...PAGE, ...DAY_RANGE, cursor: DAY_RANGE.to } },
    'GET /alerts': { query: { ...PAGE, active: true } },
    'POST /alerts/:id/ack': { params: { id: ids.alert }, query: { createdAt: createTimestamp() } },
    'DELETE /me': {},
    'GET /me/export': {},
    'GET /profile': {},
    'PATCH /profile': { body: buildProfile() },
    'POST /files': { rawBody: photoForm },
    'GET /files/:id': { params: { id: ids.file } },
    'POST /family/invite': {},
    'GET /family/links': { query: PAGE },
    'DELETE /family/links/:id': { params: { id: ids.familyLink } },
    'POST /messages': {
      body: { id: randomUUID(), patientId: ids.patient, text: 'Hi', imageFileId: ids.file },
    },
    'GET /messages': { query: PAGE },
    'GET /messages/unread': {},
    'POST /messages/read': { body: { messageId: ids.message } },
    'GET /care-records': { query: PAGE },
    'POST /care-records/:id/read': { params: { id: ids.careRecord } },
    'GET /articles': { query: PAGE },
    'PUT /articles/:id/bookmark': { params: { id: ids.article }, body: { bookmarked: true } },
    'GET /labels': { query: { name: 'amlodipine', route: 'oral' } },
    'GET /reports/pdf': { query: DAY_RANGE },
    'GET /reports/csv': { query: DAY_RANGE },
  };
}

function buildStaffRequests({ ids }) {
  const patientParams = { id: ids.patient };
  const thresholdParams = { ...patientParams, metric: 'systolic' };
  return {
    'POST /patients/:id/sign-out': { params: patientParams },
    'PUT /patients/:id/dry-weight': { params: patientParams, body: { dryWeightKg: 59 } },
    'PUT /patients/:id/thresholds/:metric': {
      params: thresholdParams,
      body: { low: 95, high: 150 },
    },
    'DELETE /patients/:id/thresholds/:metric': { params: thresholdParams },
    'PUT /patients/:id/machine': {
      params: patientParams,
      body: { machineSerial: 'APD-2002', since: getTimeHoursAgo(2) },
    },
    'DELETE /patients/:id/machine': { params: patientParams },
    'POST /alerts/:id/review': { params: { id: ids.alert } },
    'POST /messages/dismiss': { body: { messageId: ids.message } },
    'POST /care-records': { body: { id: randomUUID(), ...PRESCRIPTION } },
    'POST /care-records/:id/withdraw': { params: { id: ids.careRecord } },
    'POST /articles': { body: ARTICLE },
    'PUT /articles/:id': { params: { id: ids.article }, body: ARTICLE },
    'PUT /articles/:id/published': { params: { id: ids.article }, body: { published: false } },
    'DELETE /articles/:id': { params: { id: ids.article } },
    'GET /inbox': { query: PAGE },
    'GET /worklist': { query: PAGE },
    'GET /patients': { query: { ...PAGE, search: 'Ann' } },
    'GET /audit': { query: PAGE },
    'GET /clinic': {},
    'PUT /clinic': { body: { name: 'Harbour Renal Unit', phone: '555 0100' } },
    'POST /clinic/join-code': {},
    'POST /clinic/ingest-key': {},
    'GET /clinic/staff': { query: PAGE },
    'POST /clinic/staff': { body: { displayName: 'Dr Chen', email: createEmailAddress() } },
    'DELETE /clinic/staff/:id': { params: { id: ids.colleague } },
  };
}

function buildNewUserRequests({ callers, joinCode, inviteCode, pendingSignIn }) {
  const settings = { language: 'es', units: { weight: 'lb' }, notices: { messages: false } };
  return {
    'GET /health': {},
    'GET /auth/options': {},
    'POST /auth/otp/request': { body: { phone: '+1 202 555 0143' } },
    'POST /auth/otp/verify': { body: pendingSignIn },
    'POST /auth/refresh': { body: { refreshToken: callers.newUser.refreshToken } },
    'POST /auth/sign-out': {},
    'POST /auth/sign-out-others': {},
    'GET /me': {},
    'PATCH /me': { body: { displayName: 'Sam', ...settings } },
    'POST /profile': { body: buildProfile(joinCode) },
    'POST /family/link': { body: { inviteCode, relationship: 'Niece' } },
  };
}

function buildIngestRequests() {
  const session = { fillMl: 10_000, drainMl: 11_166, strengthPct: 2.5, effluent: 'clear' };
  const body = { machineSerial: MACHINE_SERIAL, startedAt: getTimeHoursAgo(9), ...session };
  return { 'POST /ingest/sessions': { body } };
}

const REQUEST_BUILDERS = {
  patient: buildPatientRequests,
  staff: buildStaffRequests,
  newUser: buildNewUserRequests,
  ingestKey: buildIngestRequests,
};

/** Returns a valid `request` about the scenario's patient, and a `caller` for whom it succeeds. */
export function buildValidRequest(scenario, routeName) {
  for (const [callerName, buildRequests] of Object.entries(REQUEST_BUILDERS)) {
    const parts = buildRequests(scenario)[routeName];
    if (!parts) continue;
    const query = { patientId: scenario.ids.patient, ...parts.query };
    return { caller: scenario.callers[callerName], request: { routeName, ...parts, query } };
  }
  throw new Error(`No valid request is defined for routeName=${routeName}`);
}

/** An array becomes a repeated query parameter, and a lone surrogate the invalid UTF-8 ED A0 80. */
function buildUrl(pathPattern, params, query) {
  const encodeValue = (value) =>
    (typeof value === 'object' ? JSON.stringify(value) : String(value))
      .split(/\p{Surrogate}/u)
      .map(encodeURIComponent)
      .join('%ED%A0%80');
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeValue(value)}`)
  );
  return `${pathPattern.replace(/:(\w+)/g, (_, name) => encodeValue(params[name]))}?${pairs.join('&')}`;
}

/** `rawBody`, a FormData or Blob, is sent in place of the JSON `body`. */
export function sendRequest(caller, { routeName, params, query, body, rawBody }) {
  const [method, pathPattern] = routeName.split(' ');
  return caller.request(method, buildUrl(pathPattern, params, query), rawBody ?? body);
}
