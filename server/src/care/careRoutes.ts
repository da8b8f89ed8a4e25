import {
  careRecordInputSchema,
  careRecordSchema,
  createPageSchema,
  okSchema,
  pageQuerySchema,
} from '@cleartide/core';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { createOwnerLookup, idParamsSchema, OK } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import {
  insertCareRecord,
  markCareRecordRead,
  selectCareRecordPage,
  withdrawCareRecord,
} from './careQueries';

const findPatientId = createOwnerLookup('care_records');

export const careRoutes = [
  defineRoute({
    method: 'GET',
    path: '/care-records',
    summary: 'List care records',
    action: 'readPatient',
    query: pageQuerySchema,
    reply: createPageSchema(careRecordSchema),
    handle: ({ context, actor, patientId, query }) =>
      selectCareRecordPage(context.pool, patientId, actor, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/care-records',
    summary: 'Post a care record',
    action: 'managePatient',
    body: careRecordInputSchema,
    status: 201,
    reply: careRecordSchema,
    handle: ({ context, actor, patientId, body }) =>
      runPatientTransaction(context, patientId, async ({ database, announceChange }) => {
        announceChange('careRecords');
        return requireFound(await insertCareRecord(database, patientId, actor.userId, body));
      }),
  }),
  defineRoute({
    method: 'POST',
    path: '/care-records/:id/withdraw',
    summary: 'Withdraw a care record',
    action: 'managePatient',
    findPatientId,
    params: idParamsSchema,
    reply: careRecordSchema,
    handle: ({ context, patientId, params }) =>
      runPatientTransaction(context, patientId, ({ database, announceChange }) => {
        announceChange('careRecords');
        return withdrawCareRecord(database, params.id);
      }),
  }),
  defineRoute({
    method: 'POST',
    path: '/care-records/:id/read',
    summary: 'Record that the caller has opened a care record',
    action: 'readPatient',
    auditView: 'Patient record',
    findPatientId,
    params: idParamsSchema,
    reply: okSchema,
    async handle({ context, actor, params }) {
      await markCareRecordRead(context.pool, params.id, actor.userId);
      return OK;
    },
  }),
];
