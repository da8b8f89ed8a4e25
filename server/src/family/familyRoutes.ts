import {
  createPageSchema,
  familyLinkInputSchema,
  familyLinkSchema,
  pageQuerySchema,
} from '@cleartide/core';
import { requireFound } from '../http/errors';
import { slicePage } from '../http/paging';
import { defineRoute } from '../http/route';
import { createOwnerLookup, idParamsSchema } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import { revokeLink, selectCurrentLinks } from './familyQueries';
import { createInvite, redeemInvite } from './familyService';

export const familyRoutes = [
  defineRoute({
    method: 'POST',
    path: '/family/invite',
    summary: 'Create an invite code, which cancels the pending one',
    action: 'actAsPatient',
    status: 201,
    reply: familyLinkSchema,
    async handle({ context, patientId }) {
      await context.rateLimits.countAttempt('invitesByUser', patientId);
      return runPatientTransaction(context, patientId, createInvite);
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/family/link',
    summary: 'Link to a patient with an invite code',
    action: 'linkToPatient',
    body: familyLinkInputSchema,
    reply: familyLinkSchema,
    handle: (request) => redeemInvite(request, request.actor.userId, request.body),
  }),
  defineRoute({
    method: 'GET',
    path: '/family/links',
    summary: 'List active family links and the pending invite',
    action: 'readFamilyLinks',
    query: pageQuerySchema,
    reply: createPageSchema(familyLinkSchema),
    async handle({ context, actor, patientId, query }) {
      const links = await selectCurrentLinks(context.pool, patientId);
      // An invite code grants access, so only the patient sees it.
      return slicePage(
        links.filter(({ state }) => state === 'active' || actor.role === 'patient'),
        query
      );
    },
  }),
  defineRoute({
    method: 'DELETE',
    path: '/family/links/:id',
    summary: 'Revoke a link or invite; a relative can end their own link',
    action: 'endFamilyLink',
    findPatientId: createOwnerLookup('family_links'),
    params: idParamsSchema,
    reply: familyLinkSchema,
    handle: ({ context, actor, patientId, params }) =>
      runPatientTransaction(context, patientId, async ({ database, announceChange }) => {
        announceChange('family');
        return requireFound(await revokeLink(database, actor.userId, params.id));
      }),
  }),
];
