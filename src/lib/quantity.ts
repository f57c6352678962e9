import type { TempUnit } from './temperature';

export type DecimalSeparator = '.' | ',';

/** The lower-case unit suffixes that a field accepts, each with its factor to the field's unit. */
export type UnitSuffixes = ReadonlyMap<string, number>;

function createSuffixes(...groups: [factor: number, suffixes: string[]][]): UnitSuffixes {
  return new Map(groups.flatMap(([factor, suffixes]) => suffixes.map((name) => [name, factor])));
}

export const GRAM_SUFFIXES = createSuffixes(
  [1, ['g', 'gr', 'gram', 'grams']],
  [1000, ['kg', 'kilo', 'kilos']],
);
const HOUR_SUFFIXES = createSuffixes([1, ['h', 'hr', 'hrs', 'hour', 'hours']]);
const MINUTE_SUFFIXES = createSuffixes([1, ['m', 'min', 'mins', 'minute', 'minutes']]);
export const MULTIPLIER_SUFFIXES = createSuffixes([1, ['x', '×']]);
export const DEGREE_SUFFIXES: Record<TempUnit, UnitSuffixes> = {
  C: createSuffixes([1, ['°', 'c', '°c']]),
  F: createSuffixes([1, ['°', 'f', '°f']]),
};

const MAX_TEXT_LENGTH = 40;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const SIGN_NUMBER_SUFFIX = /^([+-]?) ?([\d.,/' ]+?) ?([a-z°×]*)$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a typed number, or returns null when `text` is unreadable. `decimalSeparator` decides
 * only the ambiguous form, one separator before exactly three digits ("1,250").
 */
export function parseQuantity(
  text: string,
  decimalSeparator: DecimalSeparator,
  unitSuffixes: UnitSuffixes = GRAM_SUFFIXES,
): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const [, sign, digits, suffix] = SIGN_NUMBER_SUFFIX.exec(normalizeQuantityText(text)) ?? [];
  if (!digits) return null;

  const unitFactor = suffix ? unitSuffixes.get(suffix) : 1;
  const magnitude = parseFraction(digits) ?? parseDecimal(digits, decimalSeparator);
  if (unitFactor === undefined || magnitude === null) return null;

  const value = Number((magnitude * unitFactor).toPrecision(15));
  return sign === '-' && value !== 0 ? -value : value;
}

/** Parses an hours field and a minutes field into whole minutes. One of the two may be blank. */
export function parseHoursAndMinutes(
  duration: DurationText,
  decimalSeparator: DecimalSeparator,
): number | null {
  const hoursText = duration.hours.trim();
  const minutesText = duration.minutes.trim();
  if (hoursText === '' && minutesText === '') return null;

  const hours = parseQuantity(hoursText || '0', decimalSeparator, HOUR_SUFFIXES);
  const minutes = parseQuantity(minutesText || '0', decimalSeparator, MINUTE_SUFFIXES);
  if (hours === null || minutes === null || hours < 0 || minutes < 0) return null;
  return Math.round(hours * 60 + minutes);
}

export interface DurationText {
  hours: string;
  minutes: string;
}

export function toDurationText(totalMinutes: number): DurationText {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return {
    hours: hours > 0 ? String(hours) : '',
    minutes: minutes > 0 || hours === 0 ? String(minutes) : '',
  };
}

function normalizeQuantityText(text: string): string {
  // NFKC expands "¾" to "3⁄4", so a space must first separate it from a whole number.
  return text
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/° /, '°')
    .trim()
    .toLowerCase();
}

function parseFraction(digits: string): number | null {
  const [, whole = '0', numerator, denominator] = FRACTION.exec(digits) ?? [];
  if (!numerator || Number(denominator) === 0) return null;
  return Number(whole) + Number(numerator) / Number(denominator);
}

function parseDecimal(digits: string, decimalSeparator: DecimalSeparator): number | null {
  const isPlain = PLAIN_DECIMAL.test(digits);
  const [, groupedInteger, groupSeparator, decimals = ''] = GROUPED_DECIMAL.exec(digits) ?? [];
  if (groupedInteger && !(isPlain && groupSeparator === decimalSeparator)) {
    return Number(`${groupedInteger.replace(/\D/g, '')}.${decimals}`);
  }
  return isPlain ? Number(digits.replace(',', '.')) : null;
}
