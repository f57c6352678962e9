import type { FieldResult } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import { isInRange, OVEN_TEMP_RANGES, type NumberRange } from '@/lib/limits';
import { DEGREE_SUFFIXES, parseQuantity, type DecimalSeparator } from '@/lib/quantity';
import { convertTemperature, type TempUnit } from '@/lib/temperature';

import type { ConversionText } from './ConversionCard';
import type { Units } from './UnitSelectors';

const DEGREE_RANGES: Record<TempUnit, NumberRange> = {
  C: { min: -100, max: 1000 },
  F: { min: -148, max: 1832 },
};
const OVEN_DIAL_STEPS: Record<TempUnit, number> = { C: 10, F: 25 };
/** Below this, a temperature is more likely that of dough, syrup or a loaf's centre. */
const MIN_BAKING_CELSIUS = 120;
const LEADING_MINUS = /^\s*[-−–]\s*/;

export function toggleSign(text: string): string {
  return LEADING_MINUS.test(text) ? text.replace(LEADING_MINUS, '') : `-${text}`;
}

/** A field that is blank, or holds only a minus sign so far, is valid and reads as null. */
export function readDegrees(
  text: string,
  unit: TempUnit,
  separator: DecimalSeparator,
): FieldResult<number | null> {
  if (text.replace(LEADING_MINUS, '').trim() === '') return { value: null };
  const degrees = parseQuantity(text, separator, DEGREE_SUFFIXES[unit]);
  if (degrees === null) return { error: t('common.field.ovenUnreadable', { unit }) };
  const range = DEGREE_RANGES[unit];
  if (!isInRange(degrees, range)) return { error: t('common.field.ovenRange', { ...range, unit }) };
  return { value: degrees };
}

export function describeTemperature(
  degrees: number,
  { from, to }: Units<TempUnit>,
  { formatNumber, formatTemperature }: Formatter,
): ConversionText {
  const result = convertTemperature(degrees, from, to);
  const ovenSetting = Math.round(result / OVEN_DIAL_STEPS[to]) * OVEN_DIAL_STEPS[to];
  const isOvenTemperature = isInRange(convertTemperature(degrees, from, 'C'), {
    min: MIN_BAKING_CELSIUS,
    max: OVEN_TEMP_RANGES.C.max,
  });
  return {
    source: formatTemperature(degrees, from),
    result: formatNumber(result, 1),
    unit: `°${to}`,
    detail: isOvenTemperature
      ? t('tools.converter.ovenSetting', { temperature: formatTemperature(ovenSetting, to) })
      : t(`tools.converter.formula.${from}`),
  };
}
