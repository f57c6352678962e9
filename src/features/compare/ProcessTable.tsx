import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { isChange, type BakePair, type BakeValues, type MeasuredRow } from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { RowCard } from '@/ui/Card';

import { buildRowDisplay } from './rowDisplay';
import type { TableProps } from './sides';
import { StageTimeline } from './StageTimeline';
import { ComparedValueRow, UnchangedRowsToggle, TableHeader } from './TableRows';

/** The oven temperature and the stages. */
export function ProcessTable(props: TableProps & { values: BakePair<BakeValues> }): ReactNode {
  const { comparison, labels, values } = props;
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = comparison.rows.filter((row) => row.kind === 'oven' || row.kind === 'stage');
  if (rows.length === 0) return null;

  const stageRows = rows.filter((row) => row.kind === 'stage');
  const unchangedRows = rows.filter((row) => !isChange(row));
  const hasVisibleValues = isExpanded || unchangedRows.length < rows.length;
  const title = stageRows.length > 0 ? t('compare.table.process') : t('compare.table.oven');

  function renderRow(row: MeasuredRow, index: number): ReactNode {
    const display = buildRowDisplay(row, comparison.batchFactor, formatter);
    return <ComparedValueRow key={row.key} row={display} labels={labels} index={index + 1} />;
  }

  return (
    <RowCard>
      <TableHeader title={title} labels={hasVisibleValues ? labels : undefined} />
      {rows.filter(isChange).map(renderRow)}
      {stageRows.length > 0 && (
        <StageTimeline changedRows={stageRows.filter(isChange)} labels={labels} values={values} />
      )}
      {unchangedRows.length > 0 && (
        <UnchangedRowsToggle
          count={unchangedRows.length}
          tableTitle={title}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && unchangedRows.map(renderRow)}
    </RowCard>
  );
}
