import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BakePicture } from '@/features/photos/BakePicture';
import { borderWidths, radii, shadowOffsets, spacing } from '@/theme';
import { buildShadowStyle } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

/** Three overlapping pictures, the middle one in front. */
export function WelcomeIllustration(): ReactNode {
  const colors = useColors();
  const frame = [styles.frame, { borderColor: colors.outline }];
  return (
    <View style={styles.row}>
      <BakePicture category="cookie" style={[frame, styles.left]} />
      <BakePicture
        category="bread"
        style={[frame, styles.middle, buildShadowStyle(shadowOffsets.card, colors)]}
      />
      <BakePicture category="cake" style={[frame, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.sm },
  frame: { width: 88, height: 88, borderWidth: borderWidths.thick, borderRadius: radii.card },
  left: { transform: [{ rotate: '-10deg' }] },
  middle: { width: 124, height: 124, marginHorizontal: -spacing.card, zIndex: 1 },
  right: { transform: [{ rotate: '10deg' }] },
});
