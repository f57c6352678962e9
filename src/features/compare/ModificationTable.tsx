import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { isChange, type ModificationRow } from '@/lib/compare';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { Highlight } from './Highlight';
import type { SideLabels, TableProps } from './sides';
import { TableHeader } from './TableRows';

export function ModificationTable({ comparison, labels }: TableProps): ReactNode {
  const rows = comparison.rows.filter((row) => row.kind === 'modification');
  if (rows.length === 0) return null;
  const changedFirst = [...rows.filter(isChange), ...rows.filter((row) => !isChange(row))];
  return (
    <RowCard>
      <TableHeader title={t('compare.table.modifications')} />
      {changedFirst.map((row, index) => (
        <TextRow key={row.key} row={row} labels={labels} index={index} />
      ))}
    </RowCard>
  );
}

function TextRow(props: { row: ModificationRow; labels: SideLabels; index: number }): ReactNode {
  const { row, labels, index } = props;
  const isChanged = isChange(row);
  const role = row.status === 'added' ? labels.target : labels.baseline;
  const sides = isChanged ? t('compare.table.onlySide', { role }) : t('compare.table.bothSides');
  return (
    <Row accessibilityLabel={`${row.name}: ${sides}.`} style={styles.row}>
      {isChanged && <Highlight index={index + 3} />}
      <AppText variant={isChanged ? 'bodyStrong' : 'body'} style={styles.text}>
        {row.name}
      </AppText>
      {isChanged ? (
        <Badge label={sides} />
      ) : (
        <AppText variant="small" color="onSurfaceVariant">
          {sides}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
