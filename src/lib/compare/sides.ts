import type { RowStatus, Sides } from './types';

export function classifySides<Value>({ baseline, target }: Sides<Value>): RowStatus {
  if (baseline === null) return 'added';
  if (target === null) return 'removed';
  return baseline === target ? 'unchanged' : 'changed';
}

export function mapSides<Row, Value>(
  pair: Sides<Row>,
  getValue: (row: Row) => Value | null,
): Sides<Value> {
  return {
    baseline: pair.baseline === null ? null : getValue(pair.baseline),
    target: pair.target === null ? null : getValue(pair.target),
  };
}
