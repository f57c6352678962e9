import type { IngredientDensity } from '@/data/densities';
import type { FieldResult } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import { formatFraction, splitIntoKitchenMeasures } from '@/lib/kitchenMeasures';
import {
  convertMeasure,
  convertUnit,
  isMassMeasure,
  MAX_MEASURE_AMOUNT,
  MEASURE_SUFFIXES,
  needsDensity,
  WEIGHT_UNITS,
  type Measure,
  type MeasureUnit,
} from '@/lib/measures';
import { roundTo } from '@/lib/numbers';
import { parseQuantity } from '@/lib/quantity';

import type { ConversionText } from './ConversionCard';

const SMALLEST_SHOWN_AMOUNT = 0.01;

/** A blank field is valid and reads as null. */
export function readAmount(
  text: string,
  unit: MeasureUnit,
  formatter: Formatter,
): FieldResult<number | null> {
  if (text.trim() === '') return { value: null };
  const amount = parseQuantity(text, formatter.decimalSeparator, MEASURE_SUFFIXES[unit]);
  if (amount === null) {
    const unitName = t(`tools.converter.unitName.${unit}`).toLowerCase();
    return { error: t('tools.converter.amountUnreadable', { unit: unitName }) };
  }
  if (amount < 0 || amount > MAX_MEASURE_AMOUNT) {
    const max = formatter.formatCount(MAX_MEASURE_AMOUNT);
    return { error: t('tools.converter.amountRange', { max }) };
  }
  // Zero is not an error, because every amount such as "0.5" begins as "0".
  return { value: amount === 0 ? null : amount };
}

export function describeConversion(
  source: Measure,
  toUnit: MeasureUnit,
  ingredient: IngredientDensity,
  formatter: Formatter,
): ConversionText {
  const result = { amount: convertMeasure(source, toUnit, ingredient.gramsPerCup), unit: toUnit };
  const measure = `${formatter.formatNumber(source.amount)} ${getUnitText(source)}`;
  return {
    source: needsDensity(source.unit, toUnit)
      ? t('tools.converter.withIngredient', { measure, ingredient: ingredient.name })
      : measure,
    result: formatAmount(result, formatter),
    unit: getUnitText(result),
    detail: isMassMeasure(toUnit)
      ? describeOtherWeights(result, formatter)
      : describeKitchenMeasures(result),
  };
}

function describeOtherWeights(weight: Measure, formatter: Formatter): string {
  return WEIGHT_UNITS.filter((unit) => unit !== weight.unit)
    .map((unit) => formatMeasure({ amount: convertUnit(weight, unit), unit }, formatter))
    .join(' · ');
}

function describeKitchenMeasures(volume: Measure): string {
  const parts = splitIntoKitchenMeasures(volume);
  if (parts.length === 0) return t('tools.converter.pinch');
  const measures = parts
    .map((part) => `${formatFraction(part.amount)} ${getUnitText(part)}`)
    .join(' + ');
  return t('tools.converter.about', { measures });
}

function formatMeasure(measure: Measure, formatter: Formatter): string {
  return `${formatAmount(measure, formatter)} ${getUnitText(measure)}`;
}

/** Shows the precision of a kitchen scale: whole grams, and tenths of an ounce. */
function formatAmount({ amount, unit }: Measure, formatter: Formatter): string {
  if (amount < SMALLEST_SHOWN_AMOUNT) return `<${formatter.formatNumber(SMALLEST_SHOWN_AMOUNT)}`;
  if (amount < 1) return formatter.formatNumber(amount, 2);
  if (unit === 'oz') return formatter.formatOneDecimal(amount);
  if (unit === 'g' || unit === 'ml') return formatter.formatNumber(amount, amount < 20 ? 1 : 0);
  return formatter.formatNumber(amount, 2);
}

function getUnitText({ amount, unit }: Measure): string {
  const isSingleCup = unit === 'cup' && roundTo(amount, 2) <= 1;
  return isSingleCup ? t('tools.converter.singleCup') : t(`tools.converter.unit.${unit}`);
}
