import dayjs from 'dayjs';

export const MONTHS_PER_PERIOD = 12;
export const MAX_RATING_POINT_COUNT = 24;
export const TOP_RECIPE_COUNT = 5;

const MAX_AXIS_INTERVAL_COUNT = 4;

export interface RecipeTotals {
  id: string;
  name: string;
  bakeCount: number;
  averageRating: number;
}

/** One bake, or the average of consecutive bakes. Days are YYYY-MM-DD. */
export interface RatingPoint {
  firstDay: string;
  lastDay: string;
  bakeCount: number;
  averageRating: number;
}

export interface MonthCount {
  /** YYYY-MM */
  month: string;
  bakeCount: number;
}

export interface MonthlyPeriod {
  /** 0 is the most recent period, and 1 is the one before it. */
  index: number;
  firstMonth: string;
  lastMonth: string;
  /** Every month of the period, oldest first. */
  counts: MonthCount[];
  hasEarlierBakes: boolean;
}

/** Returns the YYYY-MM month of a YYYY-MM-DD `day`, whatever the time zone. */
export function toMonth(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns round, evenly spaced whole numbers from 0 to at least `maxCount`. */
export function buildCountTicks(maxCount: number): number[] {
  const minStep = Math.max(1, maxCount / MAX_AXIS_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(2, Math.ceil(maxCount / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
