import type { BakeComparison, Change, ComparisonRow, MeasuredRow } from './types';

// A change with no number ranks as a 5% change, and 1 °C as 1%.
const UNMEASURED_CHANGE_SIZE = 0.05;
const DEGREES_PER_WHOLE = { C: 100, F: 180 };

export function isChange(row: Pick<ComparisonRow, 'status'>): boolean {
  return row.status !== 'unchanged' && row.status !== 'scaled';
}

/** Returns every counted difference, in the order of the rows. */
export function listChanges(comparison: BakeComparison): Change[] {
  const { batchFactor: factor, rows } = comparison;
  const batchChanges: Change[] = factor === 1 ? [] : [{ kind: 'batch', key: 'batch', factor }];
  return [...batchChanges, ...rows.filter(isChange)];
}

/** Returns the `count` largest changes, in the order of the rows. */
export function selectLargestChanges(comparison: BakeComparison, count: number): Change[] {
  const changes = listChanges(comparison);
  const getSize = (change: Change): number => measureChange(change, comparison.batchFactor);
  const largestChanges = [...changes].sort((a, b) => getSize(b) - getSize(a)).slice(0, count);
  return changes.filter((change) => largestChanges.includes(change));
}

/** Returns target minus baseline. For an ingredient, that is beyond what `batchFactor` explains. */
export function computeDelta(row: MeasuredRow, batchFactor: number): number {
  const factor = row.kind === 'ingredient' ? batchFactor : 1;
  return (row.values.target ?? 0) - (row.values.baseline ?? 0) * factor;
}

function measureChange(change: Change, batchFactor: number): number {
  if (change.kind === 'batch' || change.kind === 'modification') return UNMEASURED_CHANGE_SIZE;
  const delta = computeDelta(change, batchFactor);
  if (change.kind === 'oven') {
    // A temperature on one side only was left unrecorded, which says little about the bake.
    return change.status === 'changed' ? Math.abs(delta) / DEGREES_PER_WHOLE[change.unit] : 0;
  }
  const targetValue = change.values.target ?? 0;
  return delta === 0 ? 0 : Math.abs(delta) / Math.max(targetValue, targetValue - delta);
}
