import { drugLabelSchema, labelQuerySchema } from '@cleartide/core';
import { ApiError } from '../http/errors';
import { defineRoute } from '../http/route';
import { findLabel } from './labelMatching';

export const labelRoute = defineRoute({
  method: 'GET',
  path: '/labels',
  summary: 'Find the label of a drug; 404 unless exactly one matches',
  action: 'manageAccount',
  query: labelQuerySchema,
  reply: drugLabelSchema,
  async handle({ context, query }) {
    const label = await findLabel(context.pool, query);
    if (!label) throw new ApiError('label_unavailable');
    return label;
  },
});
