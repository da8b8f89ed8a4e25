import type { Article } from '@cleartide/core';
import { ActionButton } from '../../components/ActionButton';
import type { ButtonAppearance } from '../../components/Button';
import { setArticlePublished } from '../../queries/articles';

export function isAwaitingReview({ modelWritten, publishedAt }: Article): boolean {
  return modelWritten && !publishedAt;
}

export function PublicationButton({
  article: { id, title, publishedAt },
  size,
}: { article: Article } & ButtonAppearance) {
  const label = publishedAt ? 'Unpublish' : 'Publish';
  return (
    <ActionButton
      size={size}
      aria-label={`${label} ${title}`}
      action={() => setArticlePublished(id, !publishedAt)}
      successMessage={publishedAt ? 'Article unpublished.' : 'Article published.'}
    >
      {label}
    </ActionButton>
  );
}
