import { resolveBakedRecipe, type BakeSetup } from '../bake';
import type { Recipe } from '../recipe';
import { matchRows } from './matchRows';

/**
 * Returns `recipe` with the weights, temperature and minutes that were baked. Rows that the recipe
 * has keep their id, name, instruction and order. A skipped stage is removed.
 */
export function adoptBake(recipe: Recipe, bake: BakeSetup): Recipe {
  const baked = resolveBakedRecipe(bake);
  const bakedStages = baked.stages.filter((stage) => stage.minutes > 0);
  const oven = baked.ovenTemp === null ? recipe : baked;
  return {
    ...recipe,
    ovenTemp: oven.ovenTemp,
    tempUnit: oven.tempUnit,
    ingredients: mergeRows(recipe.ingredients, baked.ingredients, 'grams'),
    stages: mergeRows(recipe.stages, bakedStages, 'minutes'),
  };
}

function mergeRows<Row extends { id: string; name: string }>(
  recipeRows: Row[],
  bakedRows: Row[],
  valueKey: keyof Row,
): Row[] {
  // A row that only the bake has takes the index of the row before it, and the sort is stable.
  let sortIndex = -1;
  const entries = matchRows(recipeRows, bakedRows).flatMap(({ baseline, target }) => {
    if (!target) return [];
    if (!baseline) return [{ row: target, sortIndex }];
    sortIndex = recipeRows.indexOf(baseline);
    return [{ row: { ...baseline, [valueKey]: target[valueKey] }, sortIndex }];
  });
  return entries.sort((a, b) => a.sortIndex - b.sortIndex).map((entry) => entry.row);
}
