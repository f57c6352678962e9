import { t } from '@/i18n';
import { createUnmodifiedSetup, type BakeSetup } from '@/lib/bake';
import {
  compareBakes,
  computeDelta,
  listChanges,
  selectLargestChanges,
  toBakeValues,
  type BakeComparison,
  type Change,
  type MeasuredRow,
  type Sides,
} from '@/lib/compare';
import type { Formatter } from '@/lib/format';

const LISTED_CHANGE_COUNT = 2;

function addSign(delta: number, formatMagnitude: (magnitude: number) => string): string {
  return `${delta < 0 ? '−' : '+'}${formatMagnitude(Math.abs(delta))}`;
}

export function formatRowValue(row: MeasuredRow, value: number, formatter: Formatter): string {
  if (row.kind === 'ingredient') return formatter.formatGrams(value);
  if (row.kind === 'oven') return formatter.formatTemperature(value, row.unit);
  return value === 0 ? t('compare.table.skipped') : formatter.formatDuration(value);
}

/** "+6.0 pts", or null when a side has no percentage or the two round to the same. */
export function formatPercentageDelta(sides: Sides<number>, formatter: Formatter): string | null {
  const { baseline, target } = sides;
  if (baseline === null || target === null || baseline === target) return null;
  const value = addSign(target - baseline, formatter.formatOneDecimal);
  return t('compare.change.percentagePoints', { value });
}

/** "+30 g". In a changed batch, an ingredient's difference is in baker's percent where it has one. */
export function formatRowDelta(
  row: MeasuredRow,
  batchFactor: number,
  formatter: Formatter,
): string {
  const delta = computeDelta(row, batchFactor);
  if (row.kind !== 'ingredient' || batchFactor === 1) {
    return addSign(delta, (magnitude) => formatRowValue(row, magnitude, formatter));
  }
  return (
    formatPercentageDelta(row.percentages, formatter) ??
    addSign(delta, (grams) => formatter.formatGrams(Number(grams.toPrecision(2))))
  );
}

export function getRowName(row: MeasuredRow): string {
  return row.kind === 'oven' ? t('compare.table.oven') : row.name;
}

export function describeBatch(factor: number, formatter: Formatter): string {
  return t('compare.change.batch', { factor: formatter.formatNumber(factor, 2) });
}

function describeChange(change: Change, batchFactor: number, formatter: Formatter): string {
  if (change.kind === 'batch') return describeBatch(change.factor, formatter);
  if (change.kind === 'modification') {
    const text = change.name;
    return change.status === 'added' ? text : t('compare.change.droppedModification', { text });
  }
  const name = getRowName(change);
  if (change.status === 'removed') {
    return change.kind === 'oven'
      ? t('compare.change.ovenRemoved')
      : t('compare.change.removed', { name });
  }
  if (change.values.target === 0) return t('compare.change.skipped', { name });
  if (change.status === 'changed') {
    return `${name} ${formatRowDelta(change, batchFactor, formatter)}`;
  }
  return change.kind === 'oven'
    ? `${name} ${formatRowValue(change, change.values.target ?? 0, formatter)}`
    : t('compare.change.added', { name });
}

/** "Water +30 g · Proof +30 min · 3 more", or null when nothing changed. */
export function summarizeChanges(comparison: BakeComparison, formatter: Formatter): string | null {
  const changeCount = listChanges(comparison).length;
  if (changeCount === 0) return null;
  const parts = selectLargestChanges(comparison, LISTED_CHANGE_COUNT).map((change) =>
    describeChange(change, comparison.batchFactor, formatter),
  );
  if (changeCount > parts.length) {
    parts.push(t('compare.change.more', { count: changeCount - parts.length }));
  }
  return parts.join(' · ');
}

/** Summarizes how a bake departed from its own recipe snapshot. */
export function describeSetupChanges(setup: BakeSetup, formatter: Formatter): string {
  const asWritten = toBakeValues(createUnmodifiedSetup(setup.snapshot));
  const comparison = compareBakes(asWritten, toBakeValues(setup));
  return summarizeChanges(comparison, formatter) ?? t('compare.change.asWritten');
}

/** "4 changes" */
export function describeChangeCount(comparison: BakeComparison): string {
  return t('compare.changeCount', { count: listChanges(comparison).length });
}

/** "2 stars lower" */
export function describeRatingDelta(ratingDelta: number): string {
  if (ratingDelta === 0) return t('compare.rating.same');
  const direction = ratingDelta > 0 ? 'higher' : 'lower';
  return t(`compare.rating.${direction}`, { count: Math.abs(ratingDelta) });
}

/** "+2 stars" */
export function formatRatingDelta(ratingDelta: number): string {
  const delta = addSign(ratingDelta, String);
  return t('compare.rating.delta', { count: Math.abs(ratingDelta), delta });
}
