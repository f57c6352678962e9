import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import type { RatingHistory } from '@/db/statistics';
import type { RatingPoint } from '@/lib/statistics';
import { useFormatter } from '@/state/appContext';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

import { AxisLabel, ChartFrame, type Plot } from './ChartFrame';
import { describeRatingChart } from './statisticsText';

const RATING_TICKS = [1, 2, 3, 4, 5];
const HORIZONTAL_INSET = 8;
const LINE_WIDTH = 2.5;
const AREA_OPACITY = 0.12;
const MAX_LARGE_DOT_COUNT = 12;

export function RatingChart({ history }: { history: RatingHistory }): ReactNode {
  const formatter = useFormatter();
  const { points } = history;
  const [first, last] = [points[0], points.at(-1)];
  return (
    <ChartFrame
      summary={describeRatingChart(history, formatter)}
      ticks={RATING_TICKS}
      xAxis={
        <View style={first === last ? layout.centered : styles.dayRange}>
          {first && <AxisLabel text={formatter.formatDay(first.firstDay)} />}
          {last && last !== first && <AxisLabel text={formatter.formatDay(last.lastDay)} />}
        </View>
      }
    >
      {(plot) => <RatingLine points={points} plot={plot} />}
    </ChartFrame>
  );
}

/** Points are evenly spaced in date order, so that bakes of the same day do not overlap. */
function RatingLine({ points, plot }: { points: RatingPoint[]; plot: Plot }): ReactNode {
  const colors = useColors();
  function getX(index: number): number {
    if (points.length === 1) return plot.width / 2;
    return HORIZONTAL_INSET + (index * (plot.width - 2 * HORIZONTAL_INSET)) / (points.length - 1);
  }

  const dots = points.map((point, index) => ({
    x: getX(index),
    y: plot.getY(point.averageRating),
  }));
  const line = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const baselineY = plot.getY(1);
  return (
    <G>
      <Polygon
        points={`${getX(0)},${baselineY} ${line} ${getX(points.length - 1)},${baselineY}`}
        fill={colors.primary}
        fillOpacity={AREA_OPACITY}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
      {dots.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={points.length > MAX_LARGE_DOT_COUNT ? 3 : 5}
          fill={colors.primary}
        />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  dayRange: { flexDirection: 'row', justifyContent: 'space-between' },
});
