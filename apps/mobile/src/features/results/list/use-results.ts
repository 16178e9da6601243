import type { Day, MainGameCode, Region } from '@lotto/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from '@/data';
import { DRAW_QUERIES, DRAW_QUERY_OPTIONS } from '@/draws';
import { awaitedDraws, loadResultsPage, type ResultsItem, withGaps } from './results-pages';

export interface ResultsList {
  items: ResultsItem[];
  state: 'loading' | 'failed' | 'more' | 'ended';
  loadMore(): void;
  retry(): void;
}

export function useResults(games: MainGameCode[], region: Region, until: Day | undefined): ResultsList {
  const now = useNow();
  const query = useInfiniteQuery({
    ...DRAW_QUERY_OPTIONS,
    queryKey: [DRAW_QUERIES, 'results', games, region, until],
    queryFn: ({ pageParam }) => loadResultsPage(games, region, pageParam),
    initialPageParam: until,
    getNextPageParam: (page) => page.next,
  });
  const pages = query.data?.pages;

  const items = useMemo(() => {
    if (!pages) return [];
    const listed = pages.flatMap((page) => page.items);
    const draws = until ? listed : [...awaitedDraws(games, listed, new Date(now)), ...listed];
    return games.length === 1 ? withGaps(draws, until) : draws;
  }, [pages, games, until, now]);

  const loaded = query.hasNextPage ? 'more' : 'ended';
  return {
    items,
    state: query.isError ? 'failed' : pages ? loaded : 'loading',
    loadMore: () => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage(),
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
