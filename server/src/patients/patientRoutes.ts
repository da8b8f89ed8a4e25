import {
  createLimitsSchema,
  dryWeightInputSchema,
  patientProfileSchema,
  profileInputSchema,
  profilePatchSchema,
  thresholdSchema,
  type ThresholdMetric,
} from '@cleartide/core';
import { z } from 'zod';
import { parseInput } from '../http/errors';
import { englishFormatter } from '../http/requestLanguage';
import { defineRoute } from '../http/route';
import { findPatientIdInPath, idParamsSchema } from '../http/routeParts';
import { getThreshold, selectProfile } from './patientQueries';
import { createProfile, editProfile, setDryWeight, setThreshold } from './patientService';
import { runPatientTransaction } from './patientTransaction';

const thresholdRoute = {
  path: '/patients/:id/thresholds/:metric',
  action: 'managePatient',
  findPatientId: findPatientIdInPath,
  params: idParamsSchema.extend({ metric: thresholdSchema.shape.metric }),
  reply: thresholdSchema,
} as const;

const limitSchema = z.number().nullish().describe('null removes the limit; omit it to keep it.');

const getMetricName = (metric: ThresholdMetric) => englishFormatter.translate(`measure.${metric}`);

export const patientRoutes = [
  defineRoute({
    method: 'POST',
    path: '/profile',
    summary: 'Create the patient profile and join a clinic',
    action: 'createProfile',
    body: profileInputSchema,
    status: 201,
    reply: patientProfileSchema,
    handle: (request) => createProfile(request, request.actor.userId, request.body),
  }),
  defineRoute({
    method: 'GET',
    path: '/profile',
    summary: 'Read a profile, with its clinic, limits and machine',
    action: 'readPatient',
    reply: patientProfileSchema,
    handle: ({ context, patientId }) => selectProfile(context.pool, patientId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/profile',
    summary: 'Edit the profile',
    action: 'actAsPatient',
    body: profilePatchSchema,
    reply: patientProfileSchema,
    handle: ({ context, patientId, body, formatter }) =>
      runPatientTransaction(context, patientId, (transaction) =>
        editProfile(transaction, body, formatter)
      ),
  }),
  defineRoute({
    method: 'PUT',
    path: '/patients/:id/dry-weight',
    summary: 'Set the dry weight',
    action: 'managePatient',
    findPatientId: findPatientIdInPath,
    params: idParamsSchema,
    body: dryWeightInputSchema,
    reply: patientProfileSchema,
    handle: ({ context, patientId, body }) =>
      runPatientTransaction(context, patientId, async (transaction) => {
        await setDryWeight(transaction, body.dryWeightKg, 'clinic');
        return selectProfile(transaction.database, patientId);
      }),
  }),
  defineRoute({
    ...thresholdRoute,
    method: 'PUT',
    summary: 'Set alert limits',
    body: z.object({ low: limitSchema, high: limitSchema }),
    describeChange: ({ params }) => `Set alert limits: ${getMetricName(params.metric)}`,
    handle: ({ context, patientId, params: { metric }, body, formatter }) =>
      runPatientTransaction(context, patientId, (transaction) => {
        const current = getThreshold(patientId, metric, transaction.patient.thresholds);
        const limits = parseInput(createLimitsSchema(metric), { ...current, ...body }, formatter);
        return setThreshold(transaction, metric, limits);
      }),
  }),
  defineRoute({
    ...thresholdRoute,
    method: 'DELETE',
    summary: 'Reset alert limits to the default',
    describeChange: ({ params }) => `Reset alert limits: ${getMetricName(params.metric)}`,
    handle: ({ context, patientId, params }) =>
      runPatientTransaction(context, patientId, (transaction) =>
        setThreshold(transaction, params.metric, null)
      ),
  }),
];
