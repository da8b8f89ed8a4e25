import {
  createPageSchema,
  dailyUfSchema,
  dateSchema,
  dateTimeSchema,
  dialysisSessionSchema,
  exchangeInputSchema,
  labInputSchema,
  labPhotoInputSchema,
  labResultSchema,
  recordQuerySchema,
  vitalInputSchema,
  vitalRecordSchema,
  type PatientRecord,
  type RecordInputByKind,
  type RecordKind,
} from '@cleartide/core';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import { defineRoute, StatusReply } from '../http/route';
import { idParamsSchema } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import { selectDailyUfPage, selectRecord, selectRecordPage } from './recordQueries';
import {
  createRecord,
  deleteRecord,
  editRecord,
  requireManualRecord,
  setLabPhoto,
} from './recordService';

const deleteQuerySchema = z.object({
  // An unescaped "+" of a UTC offset arrives as a space.
  updatedAt: z
    .string()
    .overwrite((text) => text.replace(' ', '+'))
    .pipe(dateTimeSchema),
});

function defineRecordRoutes(
  kind: RecordKind,
  noun: string,
  inputSchema: z.ZodType<RecordInputByKind[RecordKind]>,
  recordSchema: z.ZodType<PatientRecord>
) {
  const itemRoute = { path: `/${kind}/:id`, params: idParamsSchema, reply: recordSchema };
  return [
    defineRoute({
      method: 'GET',
      path: `/${kind}`,
      summary: `List ${kind}`,
      action: 'readPatient',
      query: recordQuerySchema,
      reply: createPageSchema(recordSchema),
      handle: ({ context, patientId, query }) =>
        selectRecordPage(context.pool, kind, patientId, query),
    }),
    defineRoute({
      method: 'POST',
      path: `/${kind}`,
      summary: `Create ${noun}; 200 when its id is already stored`,
      action: 'actAsPatient',
      body: inputSchema,
      status: 201,
      reply: recordSchema,
      async handle({ context, patientId, body }) {
        const { record, isNew } = await runPatientTransaction(context, patientId, (transaction) =>
          createRecord(transaction, kind, body)
        );
        return isNew ? record : new StatusReply(200, record);
      },
    }),
    defineRoute({
      ...itemRoute,
      method: 'GET',
      summary: `Read ${noun}`,
      action: 'readPatient',
      async handle({ context, patientId, params }) {
        const record = await selectRecord(context.pool, kind, patientId, params.id);
        if (!record || record.deleted) throw new ApiError('not_found');
        return record;
      },
    }),
    defineRoute({
      ...itemRoute,
      method: 'PUT',
      summary: `Replace ${noun}`,
      action: 'actAsPatient',
      // A machine session's own volumes are out of range for a manual exchange, which would hide the real cause.
      checkResource: ({ context, patientId, params }) =>
        requireManualRecord(context.pool, kind, patientId, params.id),
      body: inputSchema,
      handle: ({ context, patientId, body }) =>
        runPatientTransaction(context, patientId, (transaction) =>
          editRecord(transaction, kind, body)
        ),
    }),
    defineRoute({
      ...itemRoute,
      method: 'DELETE',
      summary: `Delete ${noun}`,
      action: 'actAsPatient',
      query: deleteQuerySchema,
      handle: ({ context, patientId, params, query }) =>
        runPatientTransaction(context, patientId, (transaction) =>
          deleteRecord(transaction, kind, params.id, query.updatedAt)
        ),
    }),
  ];
}

export const recordRoutes = [
  ...defineRecordRoutes('vitals', 'a vitals record', vitalInputSchema, vitalRecordSchema),
  ...defineRecordRoutes('exchanges', 'an exchange', exchangeInputSchema, dialysisSessionSchema),
  ...defineRecordRoutes('labs', 'a lab result', labInputSchema, labResultSchema),
  defineRoute({
    method: 'POST',
    path: '/lab-photos',
    summary: 'Attach an uploaded photo to lab results, or remove it',
    action: 'actAsPatient',
    body: labPhotoInputSchema,
    reply: createPageSchema(labResultSchema),
    async handle({ context, patientId, body }) {
      const items = await runPatientTransaction(context, patientId, (transaction) =>
        setLabPhoto(transaction, body.labIds, body.photoFileId)
      );
      return { items, nextCursor: null };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/uf/daily',
    summary: 'List the total UF of each local day that has sessions',
    action: 'readPatient',
    query: recordQuerySchema.safeExtend({ cursor: dateSchema.optional() }),
    reply: createPageSchema(dailyUfSchema),
    handle: ({ context, patientId, query }) => selectDailyUfPage(context.pool, patientId, query),
  }),
];
