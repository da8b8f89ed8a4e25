import { createTextSchema, pageQuerySchema, patientOverviewPageSchema } from '@cleartide/core';
import { slicePage } from '../http/paging';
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
    async handle({ context, clinicId, query }) {
      const patients = await listWorklist(context.pool, clinicId);
      return { ...slicePage(patients, query), totalCount: patients.length };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/patients',
    summary: 'Search patients by name, contact details or machine serial',
    action: 'manageClinic',
    auditView: 'Patient list',
    query: pageQuerySchema.extend({ search: createTextSchema(100).default('') }),
    reply: patientOverviewPageSchema,
    async handle({ context, clinicId, query }) {
      const patients = await searchPatients(context.pool, clinicId, query.search);
      return { ...slicePage(patients, query), totalCount: patients.length };
    },
  }),
];
