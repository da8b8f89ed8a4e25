import type { Article, Language } from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';

const BASE_FONT_SIZE = 18;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns whether an article has every word of `search`, ignoring case and accents. */
export function matchesSearch({ title, category, bodyHtml }: Article, search: string): boolean {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return true;
  const text = normalizeText(`${title} ${category} ${bodyHtml.replace(/<[^>]*>/g, ' ')}`);
  return words.every((word) => text.includes(word));
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Wraps an article in a document whose content security policy allows no script and no remote load. */
export function buildArticleDocument(
  { title, bodyHtml }: Article,
  { byline, language, fontScale }: { byline: string; language: Language; fontScale: number }
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  html { background: ${colors.page}; color: ${colors.foreground}; color-scheme: dark; }
  body { margin: 20px 20px 60px; font: ${BASE_FONT_SIZE * fontScale}px/1.55 ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 1.5em; line-height: 1.25; margin: 0 0 0.3em; }
  h2, h3, h4 { font-size: 1.15em; line-height: 1.3; margin: 1.4em 0 0.4em; color: ${colors['primary-text']}; }
  header p { margin: 0 0 1.4em; font-size: 0.85em; color: ${colors.muted}; }
  a { color: ${colors['primary-text']}; }
  ul, ol { padding-left: 1.3em; }
  li { margin: 0.4em 0; }
  li p { margin: 0; }
  blockquote { margin: 1.4em 0; padding: 1px 16px; border-radius: 16px; background: ${colors.raised}; }
  table { border-collapse: collapse; }
  th, td { padding: 6px; border: 1px solid ${colors.outline}; }
</style>
</head>
<body><header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(byline)}</p></header>${bodyHtml}</body>
</html>`;
}
