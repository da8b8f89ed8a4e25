import {
  clinicInputSchema,
  clinicSchema,
  createPageSchema,
  okSchema,
  pageQuerySchema,
  staffInputSchema,
  staffMemberSchema,
} from '@cleartide/core';
import { z } from 'zod';
import { runTransaction } from '../db/transaction';
import { slicePage } from '../http/paging';
import { defineRoute } from '../http/route';
import { idParamsSchema, OK } from '../http/routeParts';
import { announceClinicChange } from './clinicEvents';
import { selectClinic, selectStaff, updateClinic } from './clinicQueries';
import {
  addStaffMember,
  generateIngestKey,
  generateJoinCode,
  removeStaffMember,
} from './clinicService';

export const clinicRoutes = [
  defineRoute({
    method: 'GET',
    path: '/clinic',
    summary: 'Read the clinic',
    action: 'manageClinic',
    reply: clinicSchema,
    handle: ({ context, clinicId }) => selectClinic(context.pool, clinicId),
  }),
  defineRoute({
    method: 'PUT',
    path: '/clinic',
    summary: "Change the clinic's name and phone number",
    action: 'manageClinic',
    body: clinicInputSchema,
    reply: clinicSchema,
    async handle({ context, clinicId, body }) {
      const clinic = await updateClinic(context.pool, clinicId, body);
      await announceClinicChange(context, clinicId, 'profile');
      return clinic;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/clinic/join-code',
    summary: 'Replace the join code',
    action: 'manageClinic',
    reply: clinicSchema,
    handle: ({ context, clinicId }) =>
      updateClinic(context.pool, clinicId, { joinCode: generateJoinCode() }),
  }),
  defineRoute({
    method: 'POST',
    path: '/clinic/ingest-key',
    summary: 'Replace the ingest key',
    action: 'manageClinic',
    reply: z.object({ ingestKey: z.string().describe('Shown once; only its hash is stored.') }),
    async handle({ context, clinicId }) {
      const ingestKey = generateIngestKey();
      await updateClinic(context.pool, clinicId, { ingestKey });
      return { ingestKey };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/clinic/staff',
    summary: 'List staff',
    action: 'manageClinic',
    query: pageQuerySchema,
    reply: createPageSchema(staffMemberSchema),
    handle: async ({ context, clinicId, query }) =>
      slicePage(await selectStaff(context.pool, clinicId), query),
  }),
  defineRoute({
    method: 'POST',
    path: '/clinic/staff',
    summary: 'Add a staff member',
    action: 'manageClinic',
    body: staffInputSchema,
    status: 201,
    reply: staffMemberSchema,
    handle: ({ context, clinicId, body }) =>
      runTransaction(context.pool, (connection) => addStaffMember(connection, clinicId, body)),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/clinic/staff/:id',
    summary: 'Remove a staff member',
    action: 'manageClinic',
    params: idParamsSchema,
    reply: okSchema,
    async handle({ context, clinicId, params }) {
      await removeStaffMember(context, clinicId, params.id);
      return OK;
    },
  }),
];
