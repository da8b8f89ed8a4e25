import { okSchema } from '@cleartide/core';
import { defineRoute } from './route';
import { OK } from './routeParts';

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the database answers',
  action: 'public',
  reply: okSchema,
  async handle({ context }) {
    await context.pool.query('SELECT 1');
    return OK;
  },
});
