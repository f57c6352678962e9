import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { t } from '@/i18n';
import { sumBy } from '@/lib/numbers';
import { buildCountTicks, type MonthCount, type MonthlyPeriod } from '@/lib/statistics';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

import { AxisLabel, ChartFrame } from './ChartFrame';
import { describeMonthlyChart, formatMonth, getMonthlyCaption } from './statisticsText';

const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 4;
/** Keeps a month with one bake visible beside a month with hundreds. */
const MIN_BAR_HEIGHT = 3;

interface MonthlySectionProps {
  period: MonthlyPeriod;
  onSelectPeriod: (periodIndex: number) => void;
}

export function MonthlySection({ period, onSelectPeriod }: MonthlySectionProps): ReactNode {
  const formatter = useFormatter();
  const hasLaterPeriod = period.index > 0;
  return (
    <>
      <SectionHeader title={t('statistics.months.title')} />
      <Card style={layout.stack}>
        <View style={layout.row}>
          <View style={layout.grow}>
            <AppText variant="rowTitle">
              {formatBakeCount(
                sumBy(period.counts, (count) => count.bakeCount),
                formatter,
              )}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {t('statistics.months.period', {
                firstMonth: formatMonth(period.firstMonth, 'MMM YYYY'),
                lastMonth: formatMonth(period.lastMonth, 'MMM YYYY'),
              })}
            </AppText>
          </View>
          {(period.hasEarlierBakes || hasLaterPeriod) && (
            <>
              <IconButton
                icon={ChevronLeft}
                label={t('statistics.months.earlier')}
                isDisabled={!period.hasEarlierBakes}
                onPress={() => onSelectPeriod(period.index + 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('statistics.months.later')}
                isDisabled={!hasLaterPeriod}
                onPress={() => onSelectPeriod(period.index - 1)}
              />
            </>
          )}
        </View>
        <MonthlyChart counts={period.counts} />
        <AppText variant="small" color="onSurfaceVariant">
          {getMonthlyCaption(period.counts, formatter)}
        </AppText>
      </Card>
    </>
  );
}

function MonthlyChart({ counts }: { counts: MonthCount[] }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <ChartFrame
      summary={describeMonthlyChart(counts, formatter)}
      ticks={buildCountTicks(Math.max(...counts.map((count) => count.bakeCount)))}
      xAxis={
        <View style={styles.months}>
          {counts.map(({ month }) => (
            <View key={month} style={[layout.grow, layout.centered]}>
              <AxisLabel text={formatMonth(month, 'MMMM').charAt(0)} />
            </View>
          ))}
        </View>
      }
    >
      {({ width, getY }) =>
        counts.map(({ month, bakeCount }, index) => {
          if (bakeCount === 0) return null;
          const slotWidth = width / counts.length;
          const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(bakeCount));
          return (
            <Rect
              key={month}
              x={slotWidth * (index + (1 - BAR_WIDTH_RATIO) / 2)}
              y={getY(0) - height}
              width={slotWidth * BAR_WIDTH_RATIO}
              height={height}
              rx={BAR_RADIUS}
              fill={colors.timer}
            />
          );
        })
      }
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ months: { flexDirection: 'row' } });
