import { t } from '@/i18n';
import {
  isInRange,
  isValidGrams,
  MAX_GRAMS,
  OVEN_TEMP_RANGES,
  type NumberRange,
} from '@/lib/limits';
import { roundTo } from '@/lib/numbers';
import {
  DEGREE_SUFFIXES,
  parseHoursAndMinutes,
  parseQuantity,
  type DecimalSeparator,
  type DurationText,
} from '@/lib/quantity';
import type { TempUnit } from '@/lib/temperature';

/** A field's parsed value, or the message to show at the field. */
export type FieldResult<Value> = { value: Value; error?: undefined } | { error: string };

/** Values keep the decimals that the formatter shows, so that reopening a form changes nothing. */
const GRAMS_DECIMAL_COUNT = 3;
const DEGREES_DECIMAL_COUNT = 1;

export function readText(text: string, maxLength: number): FieldResult<string> {
  const value = text.trim();
  if (value.length > maxLength) return { error: t('common.field.tooLong', { max: maxLength }) };
  return { value };
}

export function readRequiredText(
  text: string,
  maxLength: number,
  blankMessage: string,
): FieldResult<string> {
  return text.trim() === '' ? { error: blankMessage } : readText(text, maxLength);
}

export function readGrams(text: string, separator: DecimalSeparator): FieldResult<number> {
  const parsedGrams = parseQuantity(text, separator);
  if (parsedGrams === null) return { error: t('common.field.gramsUnreadable') };
  const grams = roundTo(parsedGrams, GRAMS_DECIMAL_COUNT);
  if (!isValidGrams(grams)) return { error: t('common.field.gramsRange', { max: MAX_GRAMS }) };
  return { value: grams };
}

/** A blank field is valid and reads as null. */
export function readOvenTemp(
  text: string,
  unit: TempUnit,
  separator: DecimalSeparator,
): FieldResult<number | null> {
  if (text.trim() === '') return { value: null };
  const degrees = parseQuantity(text, separator, DEGREE_SUFFIXES[unit]);
  if (degrees === null) return { error: t('common.field.ovenUnreadable', { unit }) };
  const range = OVEN_TEMP_RANGES[unit];
  if (!isInRange(degrees, range)) return { error: t('common.field.ovenRange', { ...range, unit }) };
  return { value: roundTo(degrees, DEGREES_DECIMAL_COUNT) };
}

export function readMinutes(
  duration: DurationText,
  range: NumberRange,
  separator: DecimalSeparator,
): FieldResult<number> {
  const minutes = parseHoursAndMinutes(duration, separator);
  if (minutes === null) return { error: t('common.field.durationUnreadable') };
  if (!isInRange(minutes, range)) {
    return { error: t('common.field.durationRange', { min: range.min, maxHours: range.max / 60 }) };
  }
  return { value: minutes };
}
