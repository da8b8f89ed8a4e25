import type { Article } from '@cleartide/core';
import { useState } from 'react';
import { useParams } from 'react-router';
import { QueryPlaceholder } from '../../components/QueryView';
import { useArticles } from '../../queries/articles';
import { NotFoundPage } from '../../shell/ErrorPages';
import { ArticleEditor } from './ArticleEditor';

function LoadedEditorPage({
  articles,
  articleId,
}: {
  articles: Article[];
  articleId: string | undefined;
}) {
  // Decided once: an article that a colleague deletes meanwhile stays open, and saves as a new one.
  const [initialArticle] = useState(articles.find(({ id }) => id === articleId));
  if (articleId && !initialArticle) return <NotFoundPage subject="Article" />;
  return <ArticleEditor articles={articles} initialArticle={initialArticle} />;
}

export default function ArticleEditorPage() {
  const { articleId } = useParams();
  const query = useArticles();
  // A cached list may predate a colleague's edit, so the editor waits for a fresh one.
  if (!query.data || !query.isFetchedAfterMount)
    return <QueryPlaceholder query={query} subject="the article" />;
  return <LoadedEditorPage key={articleId} articles={query.data} articleId={articleId} />;
}
