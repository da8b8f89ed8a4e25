@import '@fontsource/open-runde/400.css';
@import '@fontsource/open-runde/500.css';
@import '@fontsource/open-runde/600.css';
@import '@fontsource/open-runde/700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-dense text-foreground antialiased;
    overflow-wrap: break-word;
    text-wrap-style: pretty;
    scrollbar-color: theme('colors.outline') transparent;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary-text;
  }
}

@layer components {
  .surface {
    @apply rounded-card border bg-card;
  }

  .input {
    @apply block min-h-10 w-full rounded-xl border border-outline bg-page px-3 py-2 placeholder:text-muted focus-visible:-outline-offset-1 aria-[invalid=true]:border-urgent-text;
  }

  .link {
    @apply rounded font-medium text-primary-text hover:underline;
  }

  /* Text that a user typed: keeps its line breaks and wraps at any length. */
  .user-text {
    @apply whitespace-pre-wrap [overflow-wrap:anywhere];
  }

  .data-table {
    @apply w-full text-left;
  }
  .data-table :where(th, td) {
    @apply px-3 py-2.5 first:pl-gutter last:pr-gutter;
  }
  .data-table :where(thead th) {
    @apply whitespace-nowrap align-top text-caption font-medium text-muted;
  }
  .data-table :where(tbody th) {
    @apply font-medium;
  }
  .data-table :where(tbody tr) {
    @apply border-t;
  }

  .article-body {
    @apply space-y-3 text-body;
  }
  .article-body :is(h1, h2) {
    @apply pt-2 text-heading font-bold;
  }
  .article-body :is(h3, h4) {
    @apply pt-1 font-semibold;
  }
  .article-body ul {
    @apply list-disc space-y-1 pl-6;
  }
  .article-body ol {
    @apply list-decimal space-y-1 pl-6;
  }
  .article-body blockquote {
    @apply rounded-control bg-raised px-4 py-3;
  }
  .article-body a {
    @apply text-primary-text underline;
  }
}
