export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_INSTRUCTION_LENGTH = 2000;
export const MAX_MODIFICATION_LENGTH = 300;

export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STAGE_COUNT = 50;
export const MAX_MODIFICATION_COUNT = 200;
export const MAX_PHOTO_COUNT = 6;

/** A weight must also be greater than 0. */
export const MAX_GRAMS = 100_000;
export const STAGE_MINUTES_RANGE: NumberRange = { min: 1, max: 4320 };
/** A bake records a skipped stage as 0 minutes. */
export const ACTUAL_MINUTES_RANGE: NumberRange = { min: 0, max: 4320 };
export const RATING_RANGE: NumberRange = { min: 1, max: 5 };
export const OVEN_TEMP_RANGES = {
  C: { min: 50, max: 300 },
  F: { min: 120, max: 575 },
} satisfies Record<string, NumberRange>;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function isValidGrams(grams: number): boolean {
  return grams > 0 && grams <= MAX_GRAMS;
}
