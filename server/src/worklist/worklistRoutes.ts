import { createTextSchema, pageQuerySchema, patientOverviewPageSchema } from '@cleartide/core';
import { defineRoute } from '../http/route';
import { listWorklist, searchPatients } from './worklistService';

export const worklistRoutes = [
  defineRoute({
    method: 'GET',
    path: '/worklist',
    summary: 'List the patients who need attention, most pressing first',
    action: 'manageClinic',
    auditView: 'Worklist',
    query: pageQuerySchema,
    reply: patientOverviewPageSchema,
    handle: ({ context, clinicId, query }) => listWorklist(context.pool, clinicId, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/patients',
    summary: 'Search patients by name, contact details or machine serial',
    action: 'manageClinic',
    auditView: 'Patient list',
    query: pageQuerySchema.extend({ search: createTextSchema(100).default('') }),
    reply: patientOverviewPageSchema,
    handle: ({ context, clinicId, query }) => searchPatients(context.pool, clinicId, query),
  }),
];
