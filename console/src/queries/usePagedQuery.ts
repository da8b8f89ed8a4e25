import type { Page } from '@cleartide/core';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { api } from '../api/api';

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Reads a list one page at a time. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(queryKey: QueryKey, url: string, params: object) {
  return useInfiniteQuery({
    queryKey: [...queryKey, url, params],
    queryFn: ({ pageParam }) => api.get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
  });
}

export type PagedQuery<Item> = Omit<ReturnType<typeof usePagedQuery>, 'data'> & {
  data: Item[] | undefined;
};
