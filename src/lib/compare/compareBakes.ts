import { listModificationTexts, resolveBakedRecipe, type BakeSetup } from '../bake';
import { computeBakerPercentages, computeHydration } from '../formula';
import { roundTo } from '../numbers';
import type { Ingredient } from '../recipe';
import { normalizeSearchText } from '../search';
import { convertTemperature } from '../temperature';
import { classifyWeights, detectBatch, type WeightPair } from './batch';
import { isChange } from './changes';
import { getNamingRow, matchRows, type RowPair } from './matchRows';
import type {
  BakeComparison,
  BakeValues,
  IngredientRow,
  ModificationRow,
  OvenRow,
  RowStatus,
  Sides,
  StageRow,
} from './types';

/** A setup that was not baked, such as a recipe, has no rating. */
export function toBakeValues(bake: BakeSetup & { rating?: number }): BakeValues {
  const { ovenTemp, tempUnit, ingredients, stages } = resolveBakedRecipe(bake);
  const modificationTexts = listModificationTexts(bake.modifications);
  return { rating: bake.rating ?? 0, ovenTemp, tempUnit, ingredients, stages, modificationTexts };
}

export function compareBakes(baseline: BakeValues, target: BakeValues): BakeComparison {
  const { batchFactor, ingredientRows } = compareIngredients(baseline, target);
  return {
    batchFactor,
    ratingDelta: target.rating - baseline.rating,
    rows: [
      ...ingredientRows,
      ...compareOvens(baseline, target),
      ...compareStages(baseline, target),
      ...compareModifications(baseline, target),
    ],
    hydration: compareHydration(baseline, target, ingredientRows),
  };
}

function classifySides<Value>({ baseline, target }: Sides<Value>): RowStatus {
  if (baseline === null) return 'added';
  if (target === null) return 'removed';
  return baseline === target ? 'unchanged' : 'changed';
}

function mapSides<Row, Value>(
  pair: Sides<Row>,
  getValue: (row: Row) => Value | null,
): Sides<Value> {
  return {
    baseline: pair.baseline === null ? null : getValue(pair.baseline),
    target: pair.target === null ? null : getValue(pair.target),
  };
}

type IngredientWithPercentage = Ingredient & { percentage: number | null };

function addPercentages(ingredients: Ingredient[]): IngredientWithPercentage[] {
  const percentages = computeBakerPercentages(ingredients);
  return ingredients.map((row, index) => ({ ...row, percentage: percentages?.[index] ?? null }));
}

function toWeightPair({ baseline, target }: RowPair<Ingredient>): WeightPair | null {
  return baseline && target && { baselineGrams: baseline.grams, targetGrams: target.grams };
}

function compareIngredients(
  baseline: BakeValues,
  target: BakeValues,
): { batchFactor: number; ingredientRows: IngredientRow[] } {
  const pairs = matchRows(addPercentages(baseline.ingredients), addPercentages(target.ingredients));
  const matchedWeights = pairs.map(toWeightPair).filter((weights) => weights !== null);
  const batch = detectBatch(baseline.ingredients, target.ingredients, matchedWeights);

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
  return { batchFactor: batch?.factor ?? 1, ingredientRows };
}

function compareOvens(baseline: BakeValues, target: BakeValues): OvenRow[] {
  if (baseline.ovenTemp === null && target.ovenTemp === null) return [];
  const unit = target.tempUnit;
  const values = mapSides({ baseline, target }, ({ ovenTemp, tempUnit }) =>
    ovenTemp === null ? null : roundTo(convertTemperature(ovenTemp, tempUnit, unit), 0),
  );
  return [{ kind: 'oven', key: 'oven', name: 'Oven', status: classifySides(values), values, unit }];
}

function compareStages(baseline: BakeValues, target: BakeValues): StageRow[] {
  return matchRows(baseline.stages, target.stages).map((pair, index) => {
    const values = mapSides(pair, (stage) => stage.minutes);
    return {
      kind: 'stage',
      key: `stage-${index}`,
      name: getNamingRow(pair).name,
      status: classifySides(values),
      values,
      stageIds: mapSides(pair, (stage) => stage.id),
    };
  });
}

function indexModificationTexts(texts: string[]): Map<string, string> {
  return new Map(texts.map((text) => [normalizeSearchText(text).replaceAll(' ', ''), text]));
}

function compareModifications(baseline: BakeValues, target: BakeValues): ModificationRow[] {
  const baselineTexts = indexModificationTexts(baseline.modificationTexts);
  const targetTexts = indexModificationTexts(target.modificationTexts);
  return [...new Map([...targetTexts, ...baselineTexts])].map(([key, text]) => ({
    kind: 'modification',
    key: `modification-${key}`,
    name: targetTexts.get(key) ?? text,
    status: classifySides({
      baseline: baselineTexts.has(key) ? key : null,
      target: targetTexts.has(key) ? key : null,
    }),
  }));
}

function compareHydration(
  baseline: BakeValues,
  target: BakeValues,
  ingredientRows: IngredientRow[],
): BakeComparison['hydration'] {
  const values = mapSides({ baseline, target }, (bake) => computeHydration(bake.ingredients));
  if (values.baseline === null && values.target === null) return null;
  // Rounding a scaled batch, or marking a row as water later, is no change in the dough.
  const hasChangedRow = ingredientRows.some((row) => row.affectsHydration && isChange(row));
  return { ...values, isChanged: hasChangedRow && values.baseline !== values.target };
}
