import { MAX_PAGE_SIZE, type Page } from '@hakobicho/domain/contract/records';
import type { ReplyOf, Route } from '@hakobicho/domain/contract/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, useMembership } from '../store/session';
import { type ApiRequest, callApi } from './client';

export type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

interface QueryOptions {
  enabled?: boolean;
  /** Stores the result on the device for offline starts. For small results only. */
  isPersisted?: boolean;
  /** Keeps showing the previous result while a changed request loads. */
  keepPrevious?: boolean;
  /** Polls at this interval, as a background request. */
  refetchInterval?: number;
}

interface ScopedQuery<R extends Route> {
  options: {
    queryKey: unknown[];
    enabled: boolean;
    refetchInterval?: number;
    meta?: { isPersisted: boolean };
  };
  fetchReply: (extraQuery?: object) => Promise<ReplyOf<R>>;
}

/** Keys start with the user and the business, so switching either never shows the other's cache. */
function useScopedQuery<R extends Route>(
  kind: string,
  route: R,
  request: ApiRequest<R>,
  options: QueryOptions,
): ScopedQuery<R> {
  const { enabled = true, isPersisted, refetchInterval } = options;
  const userId = useAccount()?.id;
  const businessId = useMembership()?.businessId;
  const isBackground = refetchInterval !== undefined;
  return {
    options: {
      queryKey: [userId, businessId, route.path, kind, request],
      enabled: enabled && (route.access === 'public' || userId !== undefined),
      refetchInterval,
      ...(isPersisted && { meta: { isPersisted }, gcTime: Infinity }),
    },
    fetchReply: (extraQuery) =>
      callApi(
        route,
        { ...request, query: { ...(request.query as object | undefined), ...extraQuery } },
        { businessId, isBackground },
      ),
  };
}

export function useApiQuery<R extends Route>(
  route: R,
  request: ApiRequest<R>,
  options: QueryOptions = {},
): UseQueryResult<ReplyOf<R>> {
  const query = useScopedQuery('reply', route, request, options);
  return useQuery<unknown, Error, ReplyOf<R>>({
    ...query.options,
    queryFn: () => query.fetchReply(),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** A cursor-paged list, flattened. Pass the result to `PagedList`. */
export function useApiList<R extends Route>(
  route: R,
  request: ApiRequest<R>,
  options: QueryOptions = {},
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const query = useScopedQuery('pages', route, request, options);
  return useInfiniteQuery({
    ...query.options,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => query.fetchReply({ cursor: pageParam }) as Promise<Page<ItemOf<R>>>,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Every page of a short list, such as the options of a picker. */
export function useAllItems<R extends Route>(
  route: R,
  request: ApiRequest<R>,
  options: QueryOptions = {},
): UseQueryResult<ItemOf<R>[]> {
  const query = useScopedQuery('all', route, request, options);
  async function fetchAllPages(cursor?: string): Promise<ItemOf<R>[]> {
    const { items, nextCursor } = (await query.fetchReply({ cursor, limit: MAX_PAGE_SIZE })) as Page<
      ItemOf<R>
    >;
    return nextCursor ? [...items, ...(await fetchAllPages(nextCursor))] : items;
  }
  return useQuery({ ...query.options, queryFn: () => fetchAllPages() });
}
