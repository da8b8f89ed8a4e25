import { reportProblem } from '@cleartide/core';
import { z } from 'zod';
import { defineRoute, FileReply } from '../http/route';
import { createOwnerLookup, idParamsSchema } from '../http/routeParts';
import { selectFileContent } from './fileQueries';
import { storeImage } from './fileService';

const uploadSchema = z.object({
  file: z
    .custom<Buffer>((file) => Buffer.isBuffer(file), reportProblem({ reason: 'required' }))
    .meta({ type: 'string', format: 'binary' }),
});

export const fileRoutes = [
  defineRoute({
    method: 'POST',
    path: '/files',
    summary: 'Upload a photo',
    action: 'consult',
    multipart: true,
    body: uploadSchema,
    status: 201,
    reply: idParamsSchema,
    async handle({ context, actor, patientId, body }) {
      await context.rateLimits.countAttempt('uploadsByUser', actor.userId);
      return storeImage(context.pool, patientId, body.file);
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: 'Download a photo',
    action: 'readPatient',
    auditView: 'Photo',
    findPatientId: createOwnerLookup('files'),
    params: idParamsSchema,
    reply: 'image/jpeg',
    handle: async ({ context, params }) =>
      new FileReply(await selectFileContent(context.pool, params.id)),
  }),
];
