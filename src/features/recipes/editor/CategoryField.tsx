import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIllustration } from '@/features/photos/CategoryIllustration';
import { t } from '@/i18n';
import { CATEGORIES, type Category } from '@/lib/recipe';
import { borderWidths, radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { playSelectionHaptic } from '@/ui/haptics';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

interface CategoryFieldProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" accessibilityLabel={t('recipes.editor.category')} style={styles.row}>
      {CATEGORIES.map((category) => {
        const isSelected = category === value;
        const label = t(`common.category.${category}`);
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => {
              playSelectionHaptic();
              onChange(category);
            }}
            style={[
              styles.tile,
              {
                backgroundColor: isSelected ? colors.highlight : colors.surfaceVariant,
                borderColor: isSelected ? colors.outline : colors.surfaceVariant,
              },
            ]}
          >
            <View style={styles.illustration}>
              <CategoryIllustration category={category} />
            </View>
            <AppText variant="tab" color={isSelected ? 'onHighlight' : 'onSurfaceVariant'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderWidth: borderWidths.thick,
    borderRadius: radii.control,
  },
  illustration: { width: sizes.touchTarget, height: sizes.touchTarget },
});
