import { listModificationTexts, resolveBakedRecipe, type BakeSetup } from '../bake';
import { roundTo } from '../numbers';
import { normalizeSearchText } from '../search';
import { convertTemperature } from '../temperature';
import { compareIngredients } from './compareIngredients';
import { getNamingRow, matchRows } from './matchRows';
import { classifySides, mapSides } from './sides';
import type { BakeComparison, BakeValues, ModificationRow, OvenRow, StageRow } from './types';

/** A setup that was not baked, such as a recipe, has no rating. */
export function toBakeValues(bake: BakeSetup & { rating?: number }): BakeValues {
  const { ovenTemp, tempUnit, ingredients, stages } = resolveBakedRecipe(bake);
  return {
    rating: bake.rating ?? 0,
    ovenTemp,
    tempUnit,
    ingredients,
    stages,
    modificationTexts: listModificationTexts(bake.modifications),
    modifiedIngredientIds: bake.modifications
      .filter((modification) => modification.kind === 'weight')
      .map((modification) => modification.ingredientId),
  };
}

export function compareBakes(baseline: BakeValues, target: BakeValues): BakeComparison {
  const { batchFactor, ingredientRows, hydration } = compareIngredients(baseline, target);
  return {
    batchFactor,
    ratingDelta: target.rating - baseline.rating,
    rows: [
      ...ingredientRows,
      ...compareOvens(baseline, target),
      ...compareStages(baseline, target),
      ...compareModifications(baseline, target),
    ],
    hydration,
  };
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
  // A stage that one bake skipped and the other lacks was in neither.
  const pairs = matchRows(baseline.stages, target.stages).filter(
    (pair) => (pair.baseline && pair.target) || getNamingRow(pair).minutes > 0,
  );
  return pairs.map((pair, index) => {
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
