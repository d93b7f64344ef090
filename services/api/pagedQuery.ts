import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { ApiError } from './baseApi';
import { api, type addTagTypes } from './generated';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

interface ListEndpoint<Argument, Item> {
  name: string;
  initiate(
    argument: Argument,
    options: { subscribe: boolean; forceRefetch: boolean },
  ): ThunkAction<{ unwrap(): Promise<Page<Item>> }, unknown, unknown, UnknownAction>;
}

export interface PagedQuery<Item> {
  currentData: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** Turns a generated list endpoint that takes `cursor` into an infinite query. Call it at module level. */
export function createPagedQuery<Argument extends { cursor?: string }, Item>(
  endpoint: ListEndpoint<Argument, Item>,
  tags: (typeof addTagTypes)[number][],
) {
  const endpointName = `${endpoint.name}Pages`;
  const { endpoints } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [endpointName]: build.infiniteQuery<Page<unknown>, object, string>({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (lastPage) => lastPage.nextCursor },
        providesTags: tags,
        queryFn: ({ queryArg, pageParam }, { dispatch }) =>
          dispatch(
            endpoint.initiate({ ...queryArg, cursor: pageParam } as Argument, { subscribe: false, forceRefetch: true }),
          )
            .unwrap()
            .then(
              (data) => ({ data }),
              (error: ApiError) => ({ error }),
            ),
      }),
    }),
  });
  const pagedEndpoint = endpoints[endpointName]!;

  function usePages(argument: Argument, options?: { skip?: boolean; pollingInterval?: number }): PagedQuery<Item> {
    const query = pagedEndpoint.useInfiniteQuery(argument, options);
    const loadedPages = query.currentData?.pages;
    const currentData = useMemo(() => loadedPages?.flatMap((page) => page.items as Item[]), [loadedPages]);
    const loadMore = () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    };
    return { currentData, error: query.error, isFetching: query.isFetching, refetch: query.refetch, loadMore };
  }

  return { endpointName, usePages };
}
