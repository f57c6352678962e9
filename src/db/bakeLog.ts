import type { Bake } from '@/lib/bake';

import { listBakes, listBestBakeIds, type BakeCursor, type BakeFilter } from './bakePages';
import type { SqlExecutor } from './database';

const PAGE_SIZE = 20;

export interface LogEntry {
  bake: Bake;
  isBest: boolean;
  /** True when the previous entry, on this page or the one before, is in another month. */
  isFirstOfMonth: boolean;
}

export async function readLogPage(
  executor: SqlExecutor,
  filter: BakeFilter,
  cursor: BakeCursor | null,
): Promise<{ items: LogEntry[]; nextCursor: BakeCursor | null }> {
  const bakes = await listBakes(executor, filter, cursor, PAGE_SIZE);
  const recipeIds = bakes.flatMap((bake) => bake.recipeId ?? []);
  const bestBakeIds = await listBestBakeIds(executor, recipeIds);

  const items = bakes.map((bake, index) => {
    const previous = bakes[index - 1] ?? cursor;
    return {
      bake,
      isBest: bestBakeIds.includes(bake.id),
      isFirstOfMonth: previous === null || getMonth(previous) !== getMonth(bake),
    };
  });
  const lastBake = bakes[PAGE_SIZE - 1];
  if (!lastBake) return { items, nextCursor: null };
  const { bakedAt, createdAt, id } = lastBake;
  return { items, nextCursor: { bakedAt, createdAt, id } };
}

function getMonth({ bakedAt }: BakeCursor): string {
  return bakedAt.slice(0, 'YYYY-MM'.length);
}
