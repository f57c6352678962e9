import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { isChange } from '@/lib/compare';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Touchable } from '@/ui/Touchable';

import { Highlight } from './Highlight';
import { buildSpokenRow, type RowDisplay } from './rowDisplay';
import { SIDES, type SideLabels } from './sides';

// A longer name takes a line of its own, above the values.
const MAX_INLINE_NAME_LENGTH = 24;

export const DIRECTION_ICONS = { up: ArrowUp, down: ArrowDown, added: Plus, removed: Minus };

export function TableHeader({ title, labels }: { title: string; labels?: SideLabels }): ReactNode {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="label" color="onSurface" style={styles.nameColumn}>
        {title}
      </AppText>
      {labels && (
        <View aria-hidden style={styles.valueColumns}>
          {SIDES.map((side) => (
            <AppText key={side} variant="label" align="right" style={styles.valueColumn}>
              {/* A line break keeps "Previous best" inside its column. */}
              {labels[side].replace(' ', '\n')}
            </AppText>
          ))}
        </View>
      )}
    </Row>
  );
}

interface ComparedValueRowProps {
  row: RowDisplay;
  labels: SideLabels;
  index?: number;
}

export function ComparedValueRow({ row, labels, index = 0 }: ComparedValueRowProps): ReactNode {
  const isHighlighted = isChange(row);
  const hasLongName = row.name.length > MAX_INLINE_NAME_LENGTH;
  const name = (
    <AppText variant={isHighlighted ? 'bodyStrong' : 'body'} style={styles.nameText}>
      {row.name}
    </AppText>
  );
  return (
    <Row accessibilityLabel={buildSpokenRow(row, labels)} style={styles.row}>
      {isHighlighted && <Highlight index={index} />}
      {hasLongName && name}
      <View style={[styles.nameColumn, styles.name]}>
        {!hasLongName && name}
        {row.difference && (
          <Badge icon={DIRECTION_ICONS[row.difference.direction]} label={row.difference.label} />
        )}
      </View>
      <View style={styles.valueColumns}>
        {SIDES.map((side) => (
          <View key={side} style={styles.valueColumn}>
            <AppText
              variant="number"
              align="right"
              color={isHighlighted && side === 'target' ? 'onSurface' : 'onSurfaceVariant'}
            >
              {row.cells[side].value ?? t('compare.table.absent')}
            </AppText>
            {row.cells[side].percent !== null && (
              <AppText variant="small" align="right" color="onSurfaceVariant">
                {row.cells[side].percent}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Row>
  );
}

interface UnchangedRowsToggleProps {
  count: number;
  tableTitle: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function UnchangedRowsToggle({
  count,
  isExpanded,
  ...props
}: UnchangedRowsToggleProps): ReactNode {
  const label = t('compare.table.unchangedCount', { count });
  return (
    <Touchable
      accessibilityLabel={`${props.tableTitle}: ${label}`}
      aria-expanded={isExpanded}
      onPress={() => props.onChange(!isExpanded)}
    >
      <Row>
        <AppText variant="small" color="onSurfaceVariant" style={layout.grow}>
          {label}
        </AppText>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="onSurfaceVariant" />
      </Row>
    </Touchable>
  );
}

// With large text the value columns grow, and wrap below the name.
const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xs, rowGap: spacing.xs },
  nameColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  name: { alignItems: 'flex-start', gap: 2 },
  nameText: { width: '100%' },
  valueColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  valueColumn: { minWidth: 65 },
});
