import { normalizeSearchText } from '../search';

interface NamedRow {
  id: string;
  name: string;
}

export type RowPair<Row> = { baseline: Row | null; target: Row } | { baseline: Row; target: null };

/**
 * Pairs rows by id, then by normalized name, repeated names in order. The result is in the order
 * of `targetRows`, followed by the rows that only the baseline has.
 */
export function matchRows<Row extends NamedRow>(
  baselineRows: Row[],
  targetRows: Row[],
): RowPair<Row>[] {
  const baselineById = new Map(baselineRows.map((row) => [row.id, row]));
  const targetIds = new Set(targetRows.map((row) => row.id));
  const unmatchedRows = baselineRows.filter((row) => !targetIds.has(row.id));

  function takeByName(name: string): Row | null {
    const normalizedName = normalizeSearchText(name);
    const index = unmatchedRows.findIndex(
      (row) => normalizeSearchText(row.name) === normalizedName,
    );
    return index === -1 ? null : (unmatchedRows.splice(index, 1)[0] ?? null);
  }

  const targetPairs = targetRows.map((target) => ({
    baseline: baselineById.get(target.id) ?? takeByName(target.name),
    target,
  }));
  return [...targetPairs, ...unmatchedRows.map((baseline) => ({ baseline, target: null }))];
}

/** Returns the row that names the pair: the target's, where it has one. */
export function getNamingRow<Row>(pair: RowPair<Row>): Row {
  return pair.target ?? (pair.baseline as Row);
}
