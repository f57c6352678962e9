import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

export function ProIconTile({ icon }: { icon: IconSource }): ReactNode {
  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: useColors().proContainer }]}>
      <Icon source={icon} color="pro" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.field },
});
