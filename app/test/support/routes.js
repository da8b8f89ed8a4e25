import { buildRecord, getLocalDay, getRecordTime } from '@cleartide/core';
import * as fixtures from './fixtures';

export const createPage = (...items) => ({ items, nextCursor: null });

function createRecordRoute(record) {
  const day = getLocalDay(getRecordTime(record));
  return ({ query: { from = day, to = day } }) =>
    from <= day && day <= to ? createPage(record) : createPage();
}

/** Creates the routes of a server with one patient, who has one of everything and no alert. */
export function createRoutes() {
  return {
    'GET /auth/options': () => ({ sms: true }),
    'POST /auth/otp/request': () => ({ ok: true }),
    'POST /auth/otp/verify': () => fixtures.buildCredentials(fixtures.patient),
    'POST /auth/sign-out': () => ({ ok: true }),
    'GET /me': () => fixtures.patient,
    'GET /profile': () => fixtures.profile,
    'PATCH /profile': ({ body }) => ({ ...fixtures.profile, ...body }),
    'GET /vitals': createRecordRoute(fixtures.vitals),
    'GET /exchanges': createRecordRoute(fixtures.exchange),
    'POST /exchanges': ({ body }) => buildRecord('exchanges', body, fixtures.patient.id),
    'GET /labs': createRecordRoute(fixtures.lab),
    'GET /alerts': () => createPage(),
    'GET /care-records': () => createPage(fixtures.prescription),
    'GET /labels': () => fixtures.drugLabel,
    'GET /articles': () => createPage(fixtures.article),
    'GET /messages': () => createPage(fixtures.message),
    'GET /messages/unread': () => ({ count: 0 }),
    'GET /family/links': () => createPage(fixtures.invite),
  };
}
