import type { UseQueryResult } from '@tanstack/react-query';

import { findBake } from '@/db/bakes';
import { findRecipe } from '@/db/recipes';
import { countRecords, type RecordCounts } from '@/db/totals';
import type { Bake } from '@/lib/bake';
import type { Recipe } from '@/lib/recipe';

import { useDatabaseQuery } from './queries';

export function useRecipe(recipeId: string): UseQueryResult<Recipe | null> {
  return useDatabaseQuery(['journal', 'recipe', recipeId], (database) =>
    findRecipe(database, recipeId),
  );
}

export function useBake(bakeId: string): UseQueryResult<Bake | null> {
  return useDatabaseQuery(['journal', 'bake', bakeId], (database) => findBake(database, bakeId));
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery(['journal', 'recordCounts'], countRecords);
}
