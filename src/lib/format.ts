import dayjs from 'dayjs';

import { roundTo } from './numbers';
import type { DecimalSeparator } from './quantity';
import type { TempUnit } from './temperature';

export interface LocaleConventions {
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  tempUnit: TempUnit;
}

export interface Formatter {
  decimalSeparator: DecimalSeparator;
  /** "1250" or "7,5". With no grouping, so that the text is also valid field input. */
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** "3.0" */
  formatOneDecimal(value: number): string;
  /** "20,000" */
  formatCount(count: number): string;
  /** "350 g" */
  formatGrams(grams: number): string;
  /** "70.0%". Weights are positive, so a percentage of 0 is a rounded one: "<0.1%". */
  formatPercent(percent: number): string;
  /** "245 °C" */
  formatTemperature(degrees: number, unit: TempUnit): string;
  /** "90 min" below two hours, then "4 h" or "7 h 50". */
  formatDuration(minutes: number): string;
  /** "9 Jan", or "9 Jan 2025" for a YYYY-MM-DD `day` that is over 11 months old. */
  formatDay(day: string): string;
  /** "Saturday 9 January 2027" */
  formatFullDay(day: string): string;
  /** "4:12 PM" or "16:12" */
  formatTimeOfDay(instant: number): string;
}

const MAX_MINUTES_WITHOUT_HOURS = 119;
const MAX_MONTHS_WITHOUT_YEAR = 11;

export function createFormatter(locale: LocaleConventions, getNow: () => number): Formatter {
  const { decimalSeparator } = locale;
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';

  function formatNumber(value: number, maxDecimalCount = 3): string {
    return String(roundTo(value, maxDecimalCount)).replace('.', decimalSeparator);
  }

  function formatOneDecimal(value: number): string {
    return roundTo(value, 1).toFixed(1).replace('.', decimalSeparator);
  }

  return {
    decimalSeparator,
    formatNumber,
    formatOneDecimal,
    formatCount: (count) => String(count).replace(/\B(?=(\d{3})+$)/g, groupSeparator),
    formatGrams: (grams) => `${formatNumber(grams)} g`,
    formatPercent: (percent) =>
      percent === 0 ? `<${formatOneDecimal(0.1)}%` : `${formatOneDecimal(percent)}%`,
    formatTemperature: (degrees, unit) => `${formatNumber(degrees, 1)} °${unit}`,
    formatDuration,
    formatDay: (day) => {
      const isRecent = dayjs(getNow()).diff(day, 'month') < MAX_MONTHS_WITHOUT_YEAR;
      return dayjs(day).format(isRecent ? 'D MMM' : 'D MMM YYYY');
    },
    formatFullDay: (day) => dayjs(day).format('dddd D MMMM YYYY'),
    formatTimeOfDay: (instant) =>
      dayjs(instant).format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A'),
  };
}

function formatDuration(minutes: number): string {
  if (minutes <= MAX_MINUTES_WITHOUT_HOURS) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  const remainder = minutes % 60;
  return remainder === 0 ? hoursText : `${hoursText} ${String(remainder).padStart(2, '0')}`;
}
