import { listBestBakeIds } from '@/db/bakePages';
import type { Bake } from '@/lib/bake';
import { useDatabaseQuery } from '@/state/queries';

export function useIsBestBake({ id, recipeId }: Bake): boolean {
  const query = useDatabaseQuery(['journal', 'bestBakeIds', recipeId], (database) =>
    listBestBakeIds(database, recipeId === null ? [] : [recipeId]),
  );
  return query.data?.includes(id) ?? false;
}
