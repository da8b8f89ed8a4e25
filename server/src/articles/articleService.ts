import type { Article, ArticleInput } from '@cleartide/core';
import { announceClinicChange } from '../clinics/clinicEvents';
import type { ServerContext } from '../context';
import { createFieldError, requireFound } from '../http/errors';

export async function sanitizeArticle(input: ArticleInput): Promise<ArticleInput> {
  // The HTML parser is large, so it is loaded by the first save and not at start-up.
  const { sanitizeHtml } = await import('./sanitizeHtml');
  let bodyHtml: string;
  try {
    bodyHtml = sanitizeHtml(input.bodyHtml).trim();
  } catch {
    // Thousands of nested elements overflow the sanitizer's stack.
    throw createFieldError('bodyHtml', { reason: 'invalid' });
  }
  const hasText = bodyHtml.replace(/<[^>]*>/g, '').trim() !== '';
  if (!hasText) throw createFieldError('bodyHtml', { reason: 'required' });
  return { ...input, bodyHtml };
}

/** Tells the clinic's clients about a changed article and returns it, or throws 404 without one. */
export async function announceArticle(
  context: ServerContext,
  clinicId: string,
  article: Article | undefined
) {
  const changedArticle = requireFound(article);
  await announceClinicChange(context, clinicId, 'articles');
  return changedArticle;
}
