import { GRAM_SUFFIXES, type UnitSuffixes } from './quantity';

export const WEIGHT_UNITS = ['g', 'oz', 'lb'] as const;
export const VOLUME_UNITS = ['cup', 'tbsp', 'tsp', 'ml'] as const;
export type MeasureUnit = (typeof WEIGHT_UNITS)[number] | (typeof VOLUME_UNITS)[number];

export interface Measure {
  amount: number;
  unit: MeasureUnit;
}

export const MAX_MEASURE_AMOUNT = 100_000;

const GRAMS_PER_POUND = 453.59237;
const MILLILITRES_PER_US_CUP = 236.5882365;

/** Grams in a unit of weight, and cups in a unit of volume. */
const UNIT_SIZES: Record<MeasureUnit, number> = {
  g: 1,
  oz: GRAMS_PER_POUND / 16,
  lb: GRAMS_PER_POUND,
  cup: 1,
  tbsp: 1 / 16,
  tsp: 1 / 48,
  ml: 1 / MILLILITRES_PER_US_CUP,
};

/** An amount field accepts only the names of its own unit, so "1 kg" is unreadable as cups. */
export const MEASURE_SUFFIXES: Record<MeasureUnit, UnitSuffixes> = {
  g: GRAM_SUFFIXES,
  oz: new Map(Object.entries({ oz: 1, ounce: 1, ounces: 1 })),
  lb: new Map(Object.entries({ lb: 1, lbs: 1, pound: 1, pounds: 1 })),
  cup: new Map(Object.entries({ c: 1, cup: 1, cups: 1 })),
  tbsp: new Map(Object.entries({ tbsp: 1, tablespoon: 1, tablespoons: 1 })),
  tsp: new Map(Object.entries({ tsp: 1, teaspoon: 1, teaspoons: 1 })),
  ml: new Map(Object.entries({ ml: 1, cl: 10, dl: 100, l: 1000 })),
};

export function isMassMeasure(unit: MeasureUnit): boolean {
  return WEIGHT_UNITS.some((weightUnit) => weightUnit === unit);
}

export function needsDensity(fromUnit: MeasureUnit, toUnit: MeasureUnit): boolean {
  return isMassMeasure(fromUnit) !== isMassMeasure(toUnit);
}

/** Converts between two units of weight, or between two units of volume. */
export function convertUnit({ amount, unit }: Measure, toUnit: MeasureUnit): number {
  return (amount * UNIT_SIZES[unit]) / UNIT_SIZES[toUnit];
}

/** `gramsPerCup` applies only between a weight and a volume. */
export function convertMeasure(measure: Measure, toUnit: MeasureUnit, gramsPerCup: number): number {
  if (!needsDensity(measure.unit, toUnit)) return convertUnit(measure, toUnit);
  if (isMassMeasure(measure.unit)) {
    return convertUnit({ amount: convertUnit(measure, 'g') / gramsPerCup, unit: 'cup' }, toUnit);
  }
  return convertUnit({ amount: convertUnit(measure, 'cup') * gramsPerCup, unit: 'g' }, toUnit);
}
