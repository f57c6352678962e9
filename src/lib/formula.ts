import { roundTo, sumBy } from './numbers';
import type { Ingredient } from './recipe';

type WeighedIngredient = Pick<Ingredient, 'grams' | 'isFlour'>;

const MIN_SCALED_GRAMS = 0.01;

export function sumGrams(ingredients: Pick<Ingredient, 'grams'>[]): number {
  return sumBy(ingredients, (ingredient) => ingredient.grams);
}

export function sumFlourGrams(ingredients: WeighedIngredient[]): number {
  return sumGrams(ingredients.filter((ingredient) => ingredient.isFlour));
}

/** Returns one percentage per ingredient, to 1 decimal, or null when no row is flour. */
export function computeBakerPercentages(ingredients: WeighedIngredient[]): number[] | null {
  const flourGrams = sumFlourGrams(ingredients);
  if (flourGrams === 0) return null;
  return ingredients.map((ingredient) => computePercentage(ingredient.grams, flourGrams));
}

/** Returns water as a percentage of flour, or null when there is no flour or no water row. */
export function computeHydration(
  ingredients: Pick<Ingredient, 'grams' | 'isFlour' | 'role'>[],
): number | null {
  const flourGrams = sumFlourGrams(ingredients);
  const waterGrams = sumGrams(ingredients.filter((ingredient) => ingredient.role === 'water'));
  if (flourGrams === 0 || waterGrams === 0) return null;
  return computePercentage(waterGrams, flourGrams);
}

/** Rounds to 1 g. A result under 1 g keeps 2 decimals, and a positive weight never becomes 0. */
export function scaleGrams(grams: number, factor: number): number {
  if (factor === 1 || grams === 0) return grams;
  const scaledGrams = grams * factor;
  if (scaledGrams >= 1) return roundTo(scaledGrams, 0);
  return Math.max(roundTo(scaledGrams, 2), MIN_SCALED_GRAMS);
}

function computePercentage(grams: number, flourGrams: number): number {
  return roundTo((grams / flourGrams) * 100, 1);
}
