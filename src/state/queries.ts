import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { t } from '@/i18n';

import { useDatabase } from './appContext';
import { showNotice } from './notice';
import { useFocusGate } from './useFocusGate';

/** The first element of a query key. A write reloads the queries of its scope. */
export type QueryScope = 'journal' | 'advisor' | 'backup' | 'photoFiles' | 'editor';
export type ScopedQueryKey = [scope: QueryScope, ...parts: unknown[]];

interface DatabaseQueryOptions {
  /** Keeps the last result on screen while a changed key loads, as for a search. */
  keepsPreviousData?: boolean;
}

export function createQueryClient(): QueryClient {
  // The default scheduler is setTimeout, which delays each result by a frame.
  notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));
  return new QueryClient({
    defaultOptions: {
      // SQLite is the one source of truth: unless preloaded, a result lasts only while it is in use.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function useDatabaseQuery<Data>(
  queryKey: ScopedQueryKey,
  load: (database: Database) => Promise<Data>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    enabled: useFocusGate(queryKey),
    queryFn: () => load(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface ListPage<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PageLoader<Item, Cursor> = (
  database: Database,
  cursor: Cursor | null,
) => Promise<ListPage<Item, Cursor>>;

export function usePagedQuery<Item, Cursor>(
  queryKey: ScopedQueryKey,
  loadPage: PageLoader<Item, Cursor>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...buildPagingOptions(useDatabase(), loadPage),
    queryKey,
    enabled: useFocusGate(queryKey),
    select: joinPages<Item, Cursor>,
    placeholderData: keepPreviousData,
  });
}

/** A `usePagedQuery` for a list that is read by offset. A short page is the last one. */
export function useOffsetPagedQuery<Item>(
  queryKey: ScopedQueryKey,
  pageSize: number,
  loadItems: (database: Database, offset: number, limit: number) => Promise<Item[]>,
): PagedQuery<Item> {
  return usePagedQuery<Item, number>(queryKey, async (database, cursor) => {
    const offset = cursor ?? 0;
    const items = await loadItems(database, offset, pageSize);
    return { items, nextCursor: items.length === pageSize ? offset + pageSize : null };
  });
}

/** Loads and keeps the first page of a list before it is shown. A failure is left to the list. */
export function preloadFirstPage<Item, Cursor>(
  queryClient: QueryClient,
  database: Database,
  queryKey: ScopedQueryKey,
  loadPage: PageLoader<Item, Cursor>,
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...buildPagingOptions(database, loadPage),
    queryKey,
    pages: 1,
    gcTime: Infinity,
  });
}

interface PagingOptions<Item, Cursor> {
  queryFn: (context: { pageParam?: unknown }) => Promise<ListPage<Item, Cursor>>;
  initialPageParam: Cursor | null;
  getNextPageParam: (page: ListPage<Item, Cursor>) => Cursor | null;
}

function buildPagingOptions<Item, Cursor>(
  database: Database,
  loadPage: PageLoader<Item, Cursor>,
): PagingOptions<Item, Cursor> {
  return {
    queryFn: ({ pageParam }) => loadPage(database, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

function joinPages<Item, Cursor>(data: InfiniteData<ListPage<Item, Cursor>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Runs a write, then reloads `scope`. A failed write shows the save error as a notice. */
export function useDatabaseMutation<Input = void, Result = void>(
  scope: QueryScope,
  write: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => reloadScope(queryClient, scope),
    onError: showSaveError,
  });
}

export function showSaveError(): void {
  showNotice({ message: t('common.error.save') });
}

export function reloadScope(queryClient: QueryClient, scope: QueryScope): void {
  void queryClient.invalidateQueries({ queryKey: [scope] });
}
