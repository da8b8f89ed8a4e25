import type { ArticleInput } from '@cleartide/core';
import { DIALYSIS_DRAFTS } from './starter/dialysis';
import { DIET_AND_LAB_DRAFTS } from './starter/dietAndLabs';
import { SAFETY_DRAFTS } from './starter/safety';

const DEFERRAL =
  'This is general information. Where your own dialysis unit tells you something different, follow your unit.';

/** The model-written drafts with which a new clinic starts. No clinician has reviewed them. */
export const STARTER_ARTICLES: ArticleInput[] = [
  ...DIALYSIS_DRAFTS,
  ...SAFETY_DRAFTS,
  ...DIET_AND_LAB_DRAFTS,
].map(({ title, category, html, sources }) => ({
  title,
  category,
  bodyHtml: [
    html.replace(/\s+/g, ' ').trim(),
    `<blockquote><p>${DEFERRAL}</p></blockquote>`,
    `<h3>Sources</h3><ul>${sources.map((source) => `<li>${source}</li>`).join('')}</ul>`,
  ].join(''),
}));
