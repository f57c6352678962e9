import { readGrams, type FieldResult } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import { resolveBakedRecipe, scaleSetup, type BakeSetup } from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { sumFlourGrams } from '@/lib/formula';
import { isValidGrams, MAX_GRAMS } from '@/lib/limits';
import { MULTIPLIER_SUFFIXES, parseQuantity } from '@/lib/quantity';

const MIN_FACTOR = 0.01;

/** The field that was last typed in. The other field shows the equivalent value. */
export interface ScaleInput {
  field: 'flour' | 'multiplier';
  text: string;
}

export function readScaleFactor(
  input: ScaleInput,
  setup: BakeSetup,
  formatter: Formatter,
): FieldResult<number> {
  const { decimalSeparator } = formatter;
  if (input.field === 'multiplier') {
    const factor = parseQuantity(input.text, decimalSeparator, MULTIPLIER_SUFFIXES);
    if (factor === null) return { error: t('recipes.scale.multiplierUnreadable') };
    return validateFactor(factor, setup, formatter);
  }
  const flourGrams = readGrams(input.text, decimalSeparator);
  if (flourGrams.error !== undefined) return flourGrams;
  const storedFlourGrams = sumFlourGrams(resolveBakedRecipe(setup).ingredients);
  return validateFactor(flourGrams.value / storedFlourGrams, setup, formatter);
}

export function validateFactor(
  factor: number,
  setup: BakeSetup,
  { formatNumber }: Formatter,
): FieldResult<number> {
  if (factor < MIN_FACTOR) {
    return { error: t('recipes.scale.tooSmall', { min: formatNumber(MIN_FACTOR) }) };
  }
  // A logged bake stores the snapshot's weights as well as the modified ones.
  const scaledSetup = scaleSetup(setup, factor);
  const ingredients = [
    ...scaledSetup.snapshot.ingredients,
    ...resolveBakedRecipe(scaledSetup).ingredients,
  ];
  if (!ingredients.every((ingredient) => isValidGrams(ingredient.grams))) {
    return { error: t('recipes.scale.tooLarge', { max: MAX_GRAMS }) };
  }
  return { value: factor };
}
