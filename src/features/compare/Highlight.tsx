import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { borderWidths, durations } from '@/theme';
import { useColors } from '@/ui/useColors';

const STAGGER_MS = 60;
const MAX_STAGGERED_INDEX = 6;

/** The background of a changed row. Rows fade in one after another, by `index`. */
export function Highlight({ index }: { index: number }): ReactNode {
  const colors = useColors();
  const entering = FadeIn.duration(2 * durations.normal)
    .delay(Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS)
    .reduceMotion(ReduceMotion.System);
  return (
    <Animated.View
      testID="change-highlight"
      entering={entering}
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        { backgroundColor: colors.highlightContainer, borderColor: colors.surface },
      ]}
    />
  );
}

// In the dark theme the divider has the lightness of the highlight, so this edge separates rows.
const styles = StyleSheet.create({ highlight: { borderBottomWidth: borderWidths.thin } });
