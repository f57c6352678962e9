import type { QueryClient } from '@tanstack/react-query';

import { readLogPage, type LogEntry } from '@/db/bakeLog';
import type { BakeCursor, BakeFilter } from '@/db/bakePages';
import type { Database } from '@/db/database';
import {
  preloadFirstPage,
  usePagedQuery,
  type PagedQuery,
  type ScopedQueryKey,
} from '@/state/queries';

function buildLogKey(filter: BakeFilter): ScopedQueryKey {
  return ['journal', 'log', filter];
}

export function useLogEntries(filter: BakeFilter): PagedQuery<LogEntry> {
  return usePagedQuery<LogEntry, BakeCursor>(buildLogKey(filter), (database, cursor) =>
    readLogPage(database, filter, cursor),
  );
}

/** Loads the top of the unfiltered Log, so that its rows are there when it opens. */
export function preloadLog(queryClient: QueryClient, database: Database): Promise<void> {
  return preloadFirstPage<LogEntry, BakeCursor>(
    queryClient,
    database,
    buildLogKey({}),
    (executor, cursor) => readLogPage(executor, {}, cursor),
  );
}
