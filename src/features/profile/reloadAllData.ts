import type { QueryClient } from '@tanstack/react-query';

import { reloadScope, type QueryScope } from '@/state/queries';

const DATA_SCOPES: QueryScope[] = ['journal', 'advisor', 'backup', 'photoFiles'];

/** Reloads every mounted screen's data. Other queries, such as the app's start-up, must not rerun. */
export function reloadAllData(queryClient: QueryClient): void {
  for (const scope of DATA_SCOPES) reloadScope(queryClient, scope);
}
