import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { COLLECTION_NAMES } from '@/lib/journalFile/format';
import type { MergeAction, MergeCounts } from '@/lib/journalFile/merge';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { RowCard } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';

const MERGE_ACTIONS: MergeAction[] = ['add', 'update', 'skip'];

/** One row for each collection that has records in the file. */
export function MergeCountsCard({ counts }: { counts: MergeCounts }): ReactNode {
  const { formatCount } = useFormatter();
  const rows = COLLECTION_NAMES.map((name) => ({
    title: t(`profile.journal.collections.${name}`),
    badges: MERGE_ACTIONS.filter((action) => counts[name][action] > 0).map((action) => ({
      label: t(`profile.import.counts.${action}`, { total: formatCount(counts[name][action]) }),
      tone: action === 'skip' ? ('muted' as const) : ('highlight' as const),
    })),
  })).filter(({ badges }) => badges.length > 0);

  return (
    <RowCard>
      {rows.map(({ title, badges }) => (
        <Row
          key={title}
          accessibilityLabel={`${title}: ${badges.map(({ label }) => label).join(', ')}`}
          style={styles.row}
        >
          <AppText variant="rowTitle">{title}</AppText>
          <View style={[layout.wrappingRow, layout.shrink]}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </Row>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingVertical: spacing.gap,
  },
});
