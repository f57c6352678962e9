import { convertUnit, type Measure } from './measures';

/** The fractions that a standard set of measuring cups and spoons has, largest unit first. */
const UTENSILS = [
  { unit: 'cup', fractions: [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1] },
  { unit: 'tbsp', fractions: [0, 1] },
  { unit: 'tsp', fractions: [0, 1 / 8, 1 / 4, 1 / 2, 3 / 4, 1] },
] as const;

const FRACTION_GLYPHS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
];

const RELATIVE_TOLERANCE = 0.03;
const MIN_TOLERANCE_TEASPOONS = 1 / 8;
const MAX_TOLERANCE_TEASPOONS = 1.5;
const FLOAT_EPSILON = 1e-9;

/**
 * Splits `volume` into cups and spoons, such as ¾ cup and 1 tbsp, and stops at the first unit that
 * comes within tolerance. The result is empty for a volume too small to measure.
 */
export function splitIntoKitchenMeasures(volume: Measure): Measure[] {
  let remainingTeaspoons = convertUnit(volume, 'tsp');
  const toleranceTeaspoons = Math.min(
    Math.max(remainingTeaspoons * RELATIVE_TOLERANCE, MIN_TOLERANCE_TEASPOONS),
    MAX_TOLERANCE_TEASPOONS,
  );

  const parts: Measure[] = [];
  for (const { unit, fractions } of UTENSILS) {
    const exactAmount = convertUnit({ amount: remainingTeaspoons, unit: 'tsp' }, unit);
    const { lower, nearest } = findMeasurableAmounts(exactAmount, fractions);
    const errorTeaspoons = convertUnit({ amount: Math.abs(nearest - exactAmount), unit }, 'tsp');
    if (unit === 'tsp' || (nearest > 0 && errorTeaspoons <= toleranceTeaspoons)) {
      parts.push({ amount: nearest, unit });
      break;
    }
    parts.push({ amount: lower, unit });
    remainingTeaspoons -= convertUnit({ amount: lower, unit }, 'tsp');
  }
  return parts.filter((part) => part.amount > 0);
}

function findMeasurableAmounts(
  amount: number,
  fractions: readonly number[],
): { lower: number; nearest: number } {
  const candidates = fractions.map((fraction) => Math.floor(amount) + fraction);
  const lower = Math.max(...candidates.filter((candidate) => candidate <= amount));
  const upper = Math.min(...candidates.filter((candidate) => candidate > amount));
  return { lower, nearest: amount - lower <= upper - amount ? lower : upper };
}

/** Formats a whole number plus a measuring-cup or spoon fraction, such as "1⅓". */
export function formatFraction(amount: number): string {
  const whole = Math.floor(amount);
  const fraction = FRACTION_GLYPHS.find(
    ({ value }) => Math.abs(amount - whole - value) < FLOAT_EPSILON,
  );
  if (!fraction) return String(amount);
  return whole > 0 ? `${whole}${fraction.glyph}` : fraction.glyph;
}
