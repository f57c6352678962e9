import { computeBakerPercentages, computeHydration } from '../formula';
import type { Ingredient } from '../recipe';
import { classifyWeights, detectBatch, type WeightPair } from './batch';
import { isChange } from './changes';
import { getNamingRow, matchRows, type RowPair } from './matchRows';
import { classifySides, mapSides } from './sides';
import type { BakeComparison, BakeValues, IngredientRow, Sides } from './types';

interface IngredientComparison extends Pick<BakeComparison, 'batchFactor' | 'hydration'> {
  ingredientRows: IngredientRow[];
}

interface FormulaRow extends Ingredient {
  percentage: number | null;
  isModified: boolean;
}

export function compareIngredients(baseline: BakeValues, target: BakeValues): IngredientComparison {
  const baselineRows = toFormulaRows(alignTypes(baseline, target));
  const targetRows = toFormulaRows(target);
  const pairs = matchRows(baselineRows, targetRows);
  const matchedWeights = pairs.map(toWeightPair).filter((weights) => weights !== null);
  const batch = detectBatch(baselineRows, targetRows, matchedWeights);

  const ingredientRows = pairs.map((pair, index): IngredientRow => {
    const weights = toWeightPair(pair);
    const { name, isFlour, role } = getNamingRow(pair);
    return {
      kind: 'ingredient',
      key: `ingredient-${index}`,
      name,
      status: weights ? classifyWeights(weights, batch) : classifySides(pair),
      values: mapSides(pair, (row) => row.grams),
      percentages: mapSides(pair, (row) => row.percentage),
      affectsHydration: isFlour || role === 'water',
    };
  });
  const hydrations = mapSides({ baseline: baselineRows, target: targetRows }, computeHydration);
  return {
    batchFactor: batch?.factor ?? 1,
    ingredientRows,
    hydration: compareHydration(hydrations, ingredientRows),
  };
}

/** Gives matched rows the target's flour flag and role, so that correcting a tag is no change. */
function alignTypes(baseline: BakeValues, target: BakeValues): BakeValues {
  const matches = new Map(
    matchRows(baseline.ingredients, target.ingredients).map((pair) => [pair.baseline, pair.target]),
  );
  const ingredients = baseline.ingredients.map((row) => {
    const { isFlour, role } = matches.get(row) ?? row;
    return { ...row, isFlour, role };
  });
  return { ...baseline, ingredients };
}

function toFormulaRows({ ingredients, modifiedIngredientIds = [] }: BakeValues): FormulaRow[] {
  const percentages = computeBakerPercentages(ingredients);
  return ingredients.map((row, index) => ({
    ...row,
    percentage: percentages?.[index] ?? null,
    isModified: modifiedIngredientIds.includes(row.id),
  }));
}

function toWeightPair({ baseline, target }: RowPair<FormulaRow>): WeightPair | null {
  if (!baseline || !target) return null;
  const side = baseline.isModified ? 'baseline' : 'target';
  return {
    baselineGrams: baseline.grams,
    targetGrams: target.grams,
    modifiedSide: baseline.isModified === target.isModified ? null : side,
  };
}

function compareHydration(
  hydrations: Sides<number>,
  ingredientRows: IngredientRow[],
): BakeComparison['hydration'] {
  if (hydrations.baseline === null && hydrations.target === null) return null;
  // Rounding a scaled batch moves the figure without a change in the formula.
  const hasChangedRow = ingredientRows.some((row) => row.affectsHydration && isChange(row));
  return { ...hydrations, isChanged: hasChangedRow && hydrations.baseline !== hydrations.target };
}
