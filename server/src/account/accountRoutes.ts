import { okSchema, userPatchSchema, userSchema } from '@cleartide/core';
import { runTransaction } from '../db/transaction';
import { defineRoute } from '../http/route';
import { OK } from '../http/routeParts';
import { selectUser } from './accountQueries';
import { applyUserPatch } from './accountService';
import { closeAccount } from './closeAccount';

export const accountRoutes = [
  defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    action: 'manageAccount',
    reply: userSchema,
    handle: ({ context, actor }) => selectUser(context.pool, actor.userId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the role, name, language, units or notice settings',
    action: 'manageAccount',
    body: userPatchSchema,
    reply: userSchema,
    handle: ({ context, actor, body }) =>
      runTransaction(context.pool, async (connection) => {
        await applyUserPatch(connection, actor.userId, body);
        return selectUser(connection, actor.userId);
      }),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Close the account',
    action: 'manageOwnData',
    reply: okSchema,
    async handle({ context, actor }) {
      await closeAccount(context, actor.userId);
      return OK;
    },
  }),
];
