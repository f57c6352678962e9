import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { borderWidths, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const CHIP_ICON_SIZE = 16;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
  trailingIcon?: IconSource;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'switch';
  onPress: () => void;
}

export function Chip({ isSelected = false, role = 'button', ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'onHighlight' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={props.accessibilityLabel ?? props.label}
      onPress={() => {
        playSelectionHaptic();
        props.onPress();
      }}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.highlight, borderColor: colors.outline }
          : { borderColor: colors.outlineVariant },
      ]}
    >
      {props.icon && <Icon source={props.icon} color={color} size={CHIP_ICON_SIZE} />}
      <AppText variant="bodyStrong" color={color} numberOfLines={1} style={layout.shrink}>
        {props.label}
      </AppText>
      {props.trailingIcon && (
        <Icon source={props.trailingIcon} color={color} size={CHIP_ICON_SIZE} />
      )}
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Scrolls in one line out to the screen edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      accessibilityLabel={props.accessibilityLabel}
      style={props.isScrollable ? styles.scrollingRow : layout.wrappingRow}
    >
      {props.choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          isSelected={choice.value === props.value}
          onPress={() => props.onChange(choice.value)}
        />
      ))}
    </View>
  );
  if (!props.isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    borderWidth: borderWidths.thick,
    borderRadius: radii.pill,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollingRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
