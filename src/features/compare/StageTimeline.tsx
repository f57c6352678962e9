import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { BakePair, BakeValues, StageRow } from '@/lib/compare';
import { sumBy } from '@/lib/numbers';
import { useFormatter } from '@/state/appContext';
import { borderWidths, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

import { SIDES, type Side, type SideLabels } from './sides';

interface StageTimelineProps {
  changedRows: StageRow[];
  labels: SideLabels;
  values: BakePair<BakeValues>;
}

/** One bar a bake, on a shared scale, with the changed stages outlined and filled. */
export function StageTimeline({ changedRows, labels, values }: StageTimelineProps): ReactNode {
  const colors = useColors();
  const { formatDuration } = useFormatter();
  const getTotal = (side: Side): number => sumBy(values[side].stages, (stage) => stage.minutes);
  const longestTotal = Math.max(...SIDES.map(getTotal), 1);
  const unchangedStyle = { backgroundColor: colors.timer };
  const changedStyle = {
    backgroundColor: colors.highlight,
    borderColor: colors.onHighlight,
    borderWidth: borderWidths.thin,
  };

  return (
    <View style={styles.timeline}>
      {SIDES.map((side) => {
        const duration = formatDuration(getTotal(side));
        const changedIds = new Set(changedRows.map((row) => row.stageIds[side]));
        return (
          <View
            key={side}
            accessible
            accessibilityLabel={t('compare.table.spokenTotal', { role: labels[side], duration })}
            style={layout.tightStack}
          >
            <View style={layout.row}>
              <AppText variant="label" style={layout.grow}>
                {labels[side]}
              </AppText>
              <AppText variant="numberSmall" color="onSurfaceVariant">
                {duration}
              </AppText>
            </View>
            <View style={[styles.bar, { width: `${(100 * getTotal(side)) / longestTotal}%` }]}>
              {values[side].stages
                .filter((stage) => stage.minutes > 0)
                .map((stage) => (
                  <View
                    key={stage.id}
                    style={[
                      styles.segment,
                      { flexGrow: stage.minutes },
                      changedIds.has(stage.id) ? changedStyle : unchangedStyle,
                    ]}
                  />
                ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm, padding: spacing.gap, paddingTop: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 16 },
  segment: { flexBasis: 3, borderRadius: 5 },
});
