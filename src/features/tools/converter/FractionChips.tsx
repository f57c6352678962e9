import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { formatFraction } from '@/lib/kitchenMeasures';
import { radii, sizes } from '@/theme';
import { AppText } from '@/ui/AppText';
import { playSelectionHaptic } from '@/ui/haptics';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

const FRACTIONS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];

/** A number pad has no slash. These do not use Chip, whose font has no glyphs for thirds. */
export function FractionChips({ onSelect }: { onSelect: (fraction: number) => void }): ReactNode {
  const colors = useColors();
  return (
    <View style={layout.wrappingRow}>
      {FRACTIONS.map((fraction) => (
        <Touchable
          key={fraction}
          accessibilityLabel={t('tools.converter.useFraction', {
            fraction: formatFraction(fraction),
          })}
          onPress={() => {
            playSelectionHaptic();
            onSelect(fraction);
          }}
          style={[layout.centered, styles.chip, { backgroundColor: colors.surfaceVariant }]}
        >
          <AppText variant="cardTitle">{formatFraction(fraction)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
  },
});
