import type { NumberRange } from './limits';
import { roundTo } from './numbers';
import { parseQuantity, type DecimalSeparator, type UnitSuffixes } from './quantity';
import type { TempUnit } from './temperature';

export const ELEVATION_UNITS = ['ft', 'm'] as const;
export type ElevationUnit = (typeof ELEVATION_UNITS)[number];

export interface AltitudeAdjustment {
  /** Temperature differences, so the offset of 32 between the two scales does not apply. */
  ovenIncrease: Record<TempUnit, number>;
  /** Teaspoons to remove from each teaspoon. */
  leaveningDecrease: NumberRange;
  /** Tablespoons to remove from each cup. */
  sugarDecrease: number;
  /** Tablespoons to add to each cup. */
  liquidIncrease: NumberRange;
}

/** Covers every inhabited elevation. */
export const ELEVATION_FEET_RANGE: NumberRange = { min: -1500, max: 18_000 };
const ADJUSTMENT_STEP_FEET = 3000;

const METRES_PER_FOOT = 0.3048;
const OVEN_INCREASE_FAHRENHEIT = 15;
const METRES_PER_UNIT: Record<ElevationUnit, number> = { ft: METRES_PER_FOOT, m: 1 };
const UNIT_NAMES: Record<ElevationUnit, string[]> = {
  ft: ['ft', 'foot', 'feet'],
  m: ['m', 'metre', 'metres', 'meter', 'meters'],
};

export function convertElevation(value: number, from: ElevationUnit, to: ElevationUnit): number {
  return (value * METRES_PER_UNIT[from]) / METRES_PER_UNIT[to];
}

/** Parses `text` into whole feet. A unit typed after the number overrides `fieldUnit`. */
export function parseElevationFeet(
  text: string,
  fieldUnit: ElevationUnit,
  decimalSeparator: DecimalSeparator,
): number | null {
  const suffixes: UnitSuffixes = new Map(
    ELEVATION_UNITS.flatMap((unit) =>
      UNIT_NAMES[unit].map((name) => [name, convertElevation(1, unit, fieldUnit)]),
    ),
  );
  const elevation = parseQuantity(text, decimalSeparator, suffixes);
  return elevation === null ? null : roundTo(convertElevation(elevation, fieldUnit, 'ft'), 0);
}

/** Returns null below the first step, where a recipe needs no adjustment. */
export function computeAltitudeAdjustment(elevationFeet: number): AltitudeAdjustment | null {
  const stepCount = Math.floor(elevationFeet / ADJUSTMENT_STEP_FEET);
  if (stepCount < 1) return null;
  return {
    ovenIncrease: {
      F: OVEN_INCREASE_FAHRENHEIT,
      C: Math.round((OVEN_INCREASE_FAHRENHEIT * 5) / 9),
    },
    leaveningDecrease: getLeaveningDecrease(elevationFeet),
    sugarDecrease: stepCount,
    liquidIncrease: { min: stepCount, max: 2 * stepCount },
  };
}

function getLeaveningDecrease(elevationFeet: number): NumberRange {
  if (elevationFeet >= 7000) return { min: 1 / 4, max: 1 / 4 };
  if (elevationFeet >= 5000) return { min: 1 / 8, max: 1 / 4 };
  return { min: 1 / 8, max: 1 / 8 };
}
