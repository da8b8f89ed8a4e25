import { alertQuerySchema, alertSchema, createPageSchema, dateTimeSchema } from '@cleartide/core';
import { z } from 'zod';
import { defineRoute } from '../http/route';
import { createOwnerLookup, idParamsSchema } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import { selectAlertPage } from './alertQueries';
import { acknowledgeAlert, reviewAlert } from './alertWrites';

const alertActionRoute = {
  method: 'POST',
  findPatientId: createOwnerLookup('alerts'),
  params: idParamsSchema,
  query: z.object({
    createdAt: dateTimeSchema
      .optional()
      .describe(
        'The createdAt that the caller saw. An alert raised again since then is left unchanged.'
      ),
  }),
  reply: alertSchema,
} as const;

export const alertRoutes = [
  defineRoute({
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts',
    action: 'readPatient',
    query: alertQuerySchema,
    reply: createPageSchema(alertSchema),
    handle: ({ context, actor, patientId, query }) =>
      selectAlertPage(context.pool, patientId, query, actor.role === 'clinician'),
  }),
  defineRoute({
    ...alertActionRoute,
    path: '/alerts/:id/ack',
    summary: 'Acknowledge an alert',
    action: 'actAsPatient',
    handle: ({ context, patientId, params, query }) =>
      runPatientTransaction(context, patientId, ({ database, announceChange }) => {
        announceChange('alerts');
        return acknowledgeAlert(database, params.id, query.createdAt);
      }),
  }),
  defineRoute({
    ...alertActionRoute,
    path: '/alerts/:id/review',
    summary: 'Mark an alert reviewed',
    action: 'managePatient',
    handle: ({ context, actor, patientId, params, query }) =>
      runPatientTransaction(context, patientId, ({ database, announceChange }) => {
        announceChange('alerts');
        return reviewAlert(database, params.id, actor.userId, query.createdAt);
      }),
  }),
];
