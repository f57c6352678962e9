import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import { listTimers } from '@/db/timers';
import type { Timer } from '@/lib/timer';
import { useServices } from '@/state/appContext';
import { useDatabaseQuery, type ScopedQueryKey } from '@/state/queries';

// In the journal scope, because logging a bake or deleting a recipe changes the result.
const TIMERS_KEY: ScopedQueryKey = ['journal', 'timers'];

export function useTimersQuery(): UseQueryResult<Timer[]> {
  const { clock } = useServices();
  return useDatabaseQuery(TIMERS_KEY, (database) => listTimers(database, clock.getNow()));
}

export function reloadTimers(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: TIMERS_KEY });
}
