import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/useColors';

/** Fills the free height of a Pro card. */
export function MountainRange(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.area}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 240 80" preserveAspectRatio="xMinYMax meet">
          <Circle cx={178} cy={18} r={11} fill={colors.highlight} />
          <Path d="M96 80l44-52 22 26 20-14 50 40z" fill={colors.onPro} fillOpacity={0.25} />
          <Path d="M0 80l34-40 14 14L86 4l62 76z" fill={colors.onPro} fillOpacity={0.45} />
          <Path d="M86 4l21 26-11-4-9 9-8-9-13 4z" fill={colors.onPro} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, minHeight: 44 } });
