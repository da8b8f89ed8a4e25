import { auditEntrySchema, createPageSchema, idSchema, pageQuerySchema } from '@cleartide/core';
import { defineRoute } from '../http/route';
import { selectAuditPage } from './auditQueries';

export const auditRoutes = [
  defineRoute({
    method: 'GET',
    path: '/audit',
    summary: "List what the clinic's staff viewed and changed",
    action: 'manageClinic',
    query: pageQuerySchema.extend({ patientId: idSchema.optional() }),
    reply: createPageSchema(auditEntrySchema),
    handle: ({ context, clinicId, query }) => selectAuditPage(context.pool, clinicId, query),
  }),
];
