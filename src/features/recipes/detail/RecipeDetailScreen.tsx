import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { findBake } from '@/db/bakes';
import type { SqlExecutor } from '@/db/database';
import { findRecipe } from '@/db/recipes';
import { readBakeTotals } from '@/db/totals';
import { useDatabaseQuery } from '@/state/queries';
import { QueryPage } from '@/ui/QueryPage';

import { RecipeDetail, type RecipeDetailProps } from './RecipeDetail';

export const RecipeDetailScreen = memo(function RecipeDetailScreen(): ReactNode {
  const { id, sourceBakeId } = useLocalSearchParams<{ id: string; sourceBakeId?: string }>();
  const query = useDatabaseQuery(
    ['journal', 'recipeDetail', id, sourceBakeId],
    (database) => findRecipeDetail(database, id, sourceBakeId),
    { keepsPreviousData: true },
  );
  return (
    <QueryPage query={query} notFoundKind="recipe">
      {(detail) => (
        // The key resets the scale factor when the weights that it was validated against change.
        <RecipeDetail
          key={[detail.recipe.id, detail.recipe.updatedAt, detail.sourceBake?.id].join()}
          {...detail}
        />
      )}
    </QueryPage>
  );
});

async function findRecipeDetail(
  executor: SqlExecutor,
  recipeId: string,
  sourceBakeId: string | undefined,
): Promise<RecipeDetailProps | null> {
  const recipe = await findRecipe(executor, recipeId);
  if (!recipe) return null;
  const { bakeCount } = await readBakeTotals(executor, recipeId);
  const bake = sourceBakeId ? await findBake(executor, sourceBakeId) : null;
  return { recipe, bakeCount, sourceBake: bake?.recipeId === recipeId ? bake : null };
}
