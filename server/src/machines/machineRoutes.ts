import {
  deviceLinkSchema,
  dialysisSessionSchema,
  machineLinkInputSchema,
  machineSessionInputSchema,
  okSchema,
} from '@cleartide/core';
import { defineRoute, StatusReply } from '../http/route';
import { findPatientIdInPath, idParamsSchema, OK } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import { ingestSession } from './ingestService';
import { linkMachine } from './machineLinkService';
import { endPatientMachineLink } from './machineQueries';

const machineRoute = {
  path: '/patients/:id/machine',
  action: 'managePatient',
  findPatientId: findPatientIdInPath,
  params: idParamsSchema,
} as const;

export const machineRoutes = [
  defineRoute({
    ...machineRoute,
    method: 'PUT',
    summary: 'Link a machine',
    body: machineLinkInputSchema,
    reply: deviceLinkSchema,
    handle: ({ context, patientId, body }) => linkMachine(context, patientId, body),
  }),
  defineRoute({
    ...machineRoute,
    method: 'DELETE',
    summary: 'Unlink the machine',
    reply: okSchema,
    handle: ({ context, patientId }) =>
      runPatientTransaction(context, patientId, async ({ database, announceChange }) => {
        await endPatientMachineLink(database, patientId);
        announceChange('profile');
        return OK;
      }),
  }),
  defineRoute({
    method: 'POST',
    path: '/ingest/sessions',
    summary: 'Upload a machine session; 200 when it was seen before',
    action: 'ingest',
    body: machineSessionInputSchema,
    status: 201,
    reply: dialysisSessionSchema,
    async handle({ context, clinicId, body }) {
      const { session, isNew } = await ingestSession(context, clinicId, body);
      return isNew ? session : new StatusReply(200, session);
    },
  }),
];
