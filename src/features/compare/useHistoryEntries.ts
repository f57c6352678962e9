import type { BakeCursor } from '@/db/bakePages';
import { listHistoryEntries, type HistoryEntry } from '@/db/comparisons';
import { usePagedQuery, type PagedQuery } from '@/state/queries';

const PAGE_SIZE = 20;

export function useHistoryEntries(recipeId: string): PagedQuery<HistoryEntry> {
  return usePagedQuery<HistoryEntry, BakeCursor>(
    ['journal', 'history', recipeId],
    async (database, cursor) => {
      const items = await listHistoryEntries(database, recipeId, cursor, PAGE_SIZE);
      const lastEntry = items.at(-1);
      return { items, nextCursor: lastEntry?.previousBake ? lastEntry.bake : null };
    },
  );
}
