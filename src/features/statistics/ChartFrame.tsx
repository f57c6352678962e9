import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useFormatter } from '@/state/appContext';
import { borderWidths, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

export interface Plot {
  width: number;
  /** Returns the y coordinate of a value on the vertical axis. */
  getY: (value: number) => number;
}

interface ChartFrameProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Evenly spaced values of the vertical axis, in ascending order. */
  ticks: number[];
  /** The row of labels under the plot. */
  xAxis: ReactNode;
  /** Draws the data as SVG elements. */
  children: (plot: Plot) => ReactNode;
}

const CHART_HEIGHT = 150;
/** Axis labels sit in a chart of fixed size, so they grow little with the system text size. */
const MAX_AXIS_FONT_SCALE = 1.2;

export function ChartFrame({ summary, ticks, xAxis, children }: ChartFrameProps): ReactNode {
  const colors = useColors();
  const { formatCount } = useFormatter();
  const [width, setWidth] = useState(0);

  // Each tick is centred in an equal band of the height, like its label.
  const bandHeight = CHART_HEIGHT / ticks.length;
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  function getY(value: number): number {
    return bandHeight / 2 + ((max - value) / (max - min)) * (CHART_HEIGHT - bandHeight);
  }

  return (
    <View accessible role="img" accessibilityLabel={summary} style={styles.frame}>
      <View style={styles.yAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} text={formatCount(tick)} />
        ))}
      </View>
      <View style={layout.grow} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.outlineVariant}
              strokeWidth={borderWidths.thin}
            />
          ))}
          {width > 0 && children({ width, getY })}
        </Svg>
        {xAxis}
      </View>
    </View>
  );
}

export function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="numberSmall"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: spacing.sm },
  yAxis: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
});
