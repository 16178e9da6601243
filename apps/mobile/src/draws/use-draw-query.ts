import { type UseQueryResult, useQuery } from '@tanstack/react-query';

/** Queries under this key run again when any draw changes. */
export const DRAW_QUERIES = 'draws';

/** Draws are read from the device, so these queries run offline too, and only a change makes them stale. */
export const DRAW_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

export function useDrawQuery<Result>(key: unknown[], load: () => Promise<Result>): UseQueryResult<Result> {
  return useQuery({ ...DRAW_QUERY_OPTIONS, queryKey: [DRAW_QUERIES, ...key], queryFn: load });
}
