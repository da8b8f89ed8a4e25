import { collectPages } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount } from '../contexts';
import { usePendingWrites } from '../useOutbox';

/** Every article is loaded with its body, so that all of them can be read and searched offline. */
export function useArticles() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.articles,
    queryFn: () => collectPages(api.listArticles),
  });
  const writes = usePendingWrites('bookmark');
  const articles = useMemo(() => {
    const unsentBookmarks = new Map(
      writes.map(({ payload }) => [payload.articleId, payload.bookmarked])
    );
    return (query.data ?? []).map((article) => ({
      ...article,
      bookmarked: unsentBookmarks.get(article.id) ?? article.bookmarked,
    }));
  }, [query.data, writes]);
  return { articles, query };
}
