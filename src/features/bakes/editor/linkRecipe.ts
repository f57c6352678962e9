import { createUnmodifiedSetup } from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import type { Ingredient, Recipe } from '@/lib/recipe';
import { normalizeSearchText } from '@/lib/search';

import {
  createBlankSnapshot,
  RECIPE_ORIGIN,
  toMeasurements,
  type BakeFormValues,
} from './bakeFormValues';

/** Returns `values` with the rows and measurements of `recipe`, or with none when it is null. */
export function linkRecipe(
  values: BakeFormValues,
  recipe: Recipe | null,
  formatter: Formatter,
): BakeFormValues {
  const { name, category, tempUnit } = values.snapshot;
  const setup = createUnmodifiedSetup(
    recipe ?? { ...createBlankSnapshot(tempUnit), name, category },
  );
  const linkedValues = {
    ...values,
    ...toMeasurements(setup, formatter),
    snapshot: setup.snapshot,
    recipeId: recipe?.id ?? null,
    isPastSnapshot: false,
    origin: RECIPE_ORIGIN,
  };
  return moveAddedIngredients(linkedValues, values.snapshot.ingredients);
}

/** Moves the weight of each added ingredient into an unused snapshot row of the same name. */
function moveAddedIngredients(values: BakeFormValues, previousRows: Ingredient[]): BakeFormValues {
  const previousNames = new Set(previousRows.map(({ name }) => normalizeSearchText(name)));
  const rowNames = values.snapshot.ingredients.map(({ name }) => normalizeSearchText(name));
  const weights = [...values.weights];
  const usedIndexes = new Set<number>();
  const extraChanges: BakeFormValues['extraChanges'] = [];

  function findRowIndex(addedName: string): number {
    const name = normalizeSearchText(addedName);
    // Beside a previous row of its name, the added weight was an extra amount, not the total.
    if (previousNames.has(name)) return -1;
    return rowNames.findIndex((rowName, index) => rowName === name && !usedIndexes.has(index));
  }

  for (const change of values.extraChanges) {
    const rowIndex = change.kind === 'ingredient' ? findRowIndex(change.name) : -1;
    if (change.kind !== 'ingredient' || rowIndex === -1) {
      extraChanges.push(change);
      continue;
    }
    usedIndexes.add(rowIndex);
    if (change.grams.trim() !== '') weights[rowIndex] = change.grams;
  }
  return { ...values, weights, extraChanges };
}
