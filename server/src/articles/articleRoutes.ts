import {
  articleInputSchema,
  articleSchema,
  createPageSchema,
  okSchema,
  pageQuerySchema,
} from '@cleartide/core';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import { defineRoute } from '../http/route';
import { idParamsSchema, OK } from '../http/routeParts';
import {
  deleteArticle,
  insertArticle,
  isPublishedArticle,
  selectArticlePage,
  setArticlePublished,
  setBookmark,
  updateArticle,
} from './articleQueries';
import { announceArticle, sanitizeArticle } from './articleService';

const editorRoute = {
  action: 'manageClinic',
  params: idParamsSchema,
  reply: articleSchema,
} as const;

export const articleRoutes = [
  defineRoute({
    method: 'GET',
    path: '/articles',
    summary: "List the clinic's articles; staff also get drafts",
    action: 'readLibrary',
    query: pageQuerySchema,
    reply: createPageSchema(articleSchema),
    handle: ({ context, actor, clinicId, query }) =>
      selectArticlePage(context.pool, clinicId, actor, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/articles',
    summary: 'Create a draft article',
    action: 'manageClinic',
    body: articleInputSchema,
    status: 201,
    reply: articleSchema,
    handle: async ({ context, clinicId, body }) =>
      insertArticle(context.pool, clinicId, await sanitizeArticle(body)),
  }),
  defineRoute({
    ...editorRoute,
    method: 'PUT',
    path: '/articles/:id',
    summary: 'Edit an article',
    body: articleInputSchema,
    async handle({ context, clinicId, params, body }) {
      const article = await updateArticle(
        context.pool,
        clinicId,
        params.id,
        await sanitizeArticle(body)
      );
      return announceArticle(context, clinicId, article);
    },
  }),
  defineRoute({
    ...editorRoute,
    method: 'PUT',
    path: '/articles/:id/published',
    summary: 'Publish or unpublish an article',
    body: z.object({ published: z.boolean() }),
    describeChange: ({ body }) => (body.published ? 'Publish an article' : 'Unpublish an article'),
    async handle({ context, clinicId, params, body }) {
      const article = await setArticlePublished(context.pool, clinicId, params.id, body.published);
      return announceArticle(context, clinicId, article);
    },
  }),
  defineRoute({
    ...editorRoute,
    method: 'DELETE',
    path: '/articles/:id',
    summary: 'Delete an article',
    handle: async ({ context, clinicId, params }) =>
      announceArticle(context, clinicId, await deleteArticle(context.pool, clinicId, params.id)),
  }),
  defineRoute({
    method: 'PUT',
    path: '/articles/:id/bookmark',
    summary: 'Add or remove a bookmark',
    action: 'readLibrary',
    params: idParamsSchema,
    body: z.object({ bookmarked: z.boolean() }),
    reply: okSchema,
    async handle({ context, actor, clinicId, params, body }) {
      if (!(await isPublishedArticle(context.pool, clinicId, params.id)))
        throw new ApiError('not_found');
      await setBookmark(context.pool, actor.userId, params.id, body.bookmarked);
      return OK;
    },
  }),
];
