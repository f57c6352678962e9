import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { isChange, type IngredientRow } from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { RowText } from '@/ui/RowText';

import { describeBatch } from './changeText';
import { Highlight } from './Highlight';
import { buildHydrationDisplay, buildRowDisplay } from './rowDisplay';
import type { TableProps } from './sides';
import { ComparedValueRow, UnchangedRowsToggle, TableHeader } from './TableRows';

export function IngredientTable({ comparison, labels }: TableProps): ReactNode {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { batchFactor, hydration } = comparison;
  const rows = comparison.rows.filter((row) => row.kind === 'ingredient');
  const scaledRows = rows.filter((row) => row.status === 'scaled');
  const unchangedRows = rows.filter((row) => row.status === 'unchanged');
  const hasPercentages = rows.some(
    ({ percentages }) => percentages.baseline !== null || percentages.target !== null,
  );
  const hasVisibleValues = isExpanded || hydration !== null || unchangedRows.length < rows.length;
  const title = t('compare.table.ingredients');

  function renderRow(row: IngredientRow, index: number): ReactNode {
    const display = buildRowDisplay(row, batchFactor, formatter);
    return <ComparedValueRow key={row.key} row={display} labels={labels} index={index} />;
  }

  return (
    <RowCard>
      <TableHeader title={title} labels={hasVisibleValues ? labels : undefined} />
      {rows.filter(isChange).map(renderRow)}
      {hydration && (
        <ComparedValueRow row={buildHydrationDisplay(hydration, formatter)} labels={labels} />
      )}
      {batchFactor !== 1 && (
        <BatchRow title={describeBatch(batchFactor, formatter)} scaledCount={scaledRows.length} />
      )}
      {scaledRows.map(renderRow)}
      {unchangedRows.length > 0 && (
        <UnchangedRowsToggle
          count={unchangedRows.length}
          tableTitle={title}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && unchangedRows.map(renderRow)}
      {!hasPercentages && (
        <Row fill="surfaceVariant">
          <AppText variant="small" color="onSurfaceVariant" style={layout.grow}>
            {t('compare.table.noFlour')}
          </AppText>
        </Row>
      )}
    </RowCard>
  );
}

function BatchRow({ title, scaledCount }: { title: string; scaledCount: number }): ReactNode {
  const description = t('compare.table.scaledCount', { count: scaledCount });
  return (
    <Row accessibilityLabel={`${title}: ${description}.`}>
      <Highlight index={0} />
      <RowText title={title} description={description} />
    </Row>
  );
}
