import type { UseQueryResult } from '@tanstack/react-query';

import { readBakeTotals, type BakeTotals } from '@/db/totals';
import { useDatabaseQuery } from '@/state/queries';

export function useJournalTotals(): UseQueryResult<BakeTotals> {
  return useDatabaseQuery(['journal', 'statistics', 'totals'], (database) =>
    readBakeTotals(database, null),
  );
}
