import { t } from '@/i18n';
import {
  computeDelta,
  isChange,
  type BakeComparison,
  type BakePair,
  type MeasuredRow,
  type RowStatus,
} from '@/lib/compare';
import type { Formatter } from '@/lib/format';

import { formatPercentageDelta, formatRowDelta, formatRowValue, getRowName } from './changeText';
import type { Side, SideLabels } from './sides';

export interface Cell {
  /** Null on the side that lacks the row. */
  value: string | null;
  percent: string | null;
}

export interface Difference {
  label: string;
  direction: 'up' | 'down' | 'added' | 'removed';
}

/** The text of one table row. */
export interface RowDisplay {
  name: string;
  status: RowStatus;
  cells: BakePair<Cell>;
  difference: Difference | null;
}

export function buildRowDisplay(
  row: MeasuredRow,
  batchFactor: number,
  formatter: Formatter,
): RowDisplay {
  function buildCell(side: Side): Cell {
    const value = row.values[side];
    const percent = row.kind === 'ingredient' ? row.percentages[side] : null;
    return {
      value: value === null ? null : formatRowValue(row, value, formatter),
      percent: percent === null ? null : formatter.formatPercent(percent),
    };
  }
  return {
    name: getRowName(row),
    status: row.status,
    cells: { baseline: buildCell('baseline'), target: buildCell('target') },
    difference: isChange(row) ? buildDifference(row, batchFactor, formatter) : null,
  };
}

function buildDifference(row: MeasuredRow, batchFactor: number, formatter: Formatter): Difference {
  if (row.status === 'added') return { label: t('compare.table.added'), direction: 'added' };
  if (row.status === 'removed') {
    const label = row.kind === 'oven' ? t('compare.table.notNoted') : t('compare.table.leftOut');
    return { label, direction: 'removed' };
  }
  return {
    label: formatRowDelta(row, batchFactor, formatter),
    direction: computeDelta(row, batchFactor) > 0 ? 'up' : 'down',
  };
}

export function buildHydrationDisplay(
  hydration: NonNullable<BakeComparison['hydration']>,
  formatter: Formatter,
): RowDisplay {
  const { baseline, target, isChanged } = hydration;
  const buildCell = (percent: number | null): Cell => ({
    value: percent === null ? null : formatter.formatPercent(percent),
    percent: null,
  });
  const label = isChanged ? formatPercentageDelta(hydration, formatter) : null;
  return {
    name: t('compare.table.hydration'),
    status: isChanged ? 'changed' : 'unchanged',
    cells: { baseline: buildCell(baseline), target: buildCell(target) },
    difference: label
      ? { label, direction: (target ?? 0) > (baseline ?? 0) ? 'up' : 'down' }
      : null,
  };
}

/** "Water: Best 350 g (70.0%), Latest 380 g (76.0%), +30 g." */
export function buildSpokenRow(row: RowDisplay, labels: SideLabels): string {
  function buildSpokenCell({ value, percent }: Cell): string {
    if (value === null) return t('compare.table.absentSpoken');
    return percent === null ? value : t('compare.table.spokenPercent', { value, percent });
  }
  const steadyResult = row.status === 'scaled' ? 'spokenScaled' : 'spokenUnchanged';
  return t('compare.table.spokenRow', {
    name: row.name,
    baselineRole: labels.baseline,
    baseline: buildSpokenCell(row.cells.baseline),
    targetRole: labels.target,
    target: buildSpokenCell(row.cells.target),
    result: row.difference?.label ?? t(`compare.table.${steadyResult}`),
  });
}
