import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled field that shows the current choice. The caller opens a sheet when it is pressed. */
export function SelectField({ label, value, onPress, style }: SelectFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[layout.tightStack, style]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Touchable
        accessibilityLabel={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[
          layout.row,
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.fieldOutline },
        ]}
      >
        <AppText variant="button" numberOfLines={2} style={layout.grow}>
          {value}
        </AppText>
        <Icon source={ChevronDown} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thin,
    borderRadius: radii.field,
  },
});
