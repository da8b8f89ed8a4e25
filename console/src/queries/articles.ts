import type { Article, ArticleInput } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { queryClient, refreshAfterWrite } from './queryClient';

const QUERY_KEY = ['articles'];

export function useArticles() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.listAll<Article>('/articles') });
}

/** Creates a draft when `articleId` is absent. */
export async function saveArticle(articleId: string | undefined, input: ArticleInput) {
  const write = articleId
    ? api.put<Article>(`/articles/${articleId}`, input)
    : api.post<Article>('/articles', input);
  const article = await refreshAfterWrite(write, 'articles');
  // The editor looks the saved article up in this list, even when the refetch fails.
  queryClient.setQueryData<Article[]>(
    QUERY_KEY,
    (articles) => articles && [article, ...articles.filter(({ id }) => id !== article.id)]
  );
  return article;
}

export function setArticlePublished(articleId: string, published: boolean) {
  return refreshAfterWrite(
    api.put<Article>(`/articles/${articleId}/published`, { published }),
    'articles'
  );
}

export function deleteArticle(articleId: string) {
  return refreshAfterWrite(api.delete(`/articles/${articleId}`), 'articles');
}
