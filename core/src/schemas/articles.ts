import { z } from 'zod';
import { dateTimeSchema } from './dates';
import { createRequiredTextSchema, idSchema } from './primitives';

export const articleInputSchema = z.object({
  title: createRequiredTextSchema(200),
  category: createRequiredTextSchema(60),
  bodyHtml: createRequiredTextSchema(50_000),
});

export const articleSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: z.string(),
  bodyHtml: z.string().describe('Sanitized by the server.'),
  modelWritten: z.boolean().describe('The article began as a model-written starter draft.'),
  publishedAt: dateTimeSchema.nullable().describe('null for a draft, which only staff see.'),
  updatedAt: dateTimeSchema,
  bookmarked: z.boolean(),
});

export type ArticleInput = z.output<typeof articleInputSchema>;
export type Article = z.output<typeof articleSchema>;
