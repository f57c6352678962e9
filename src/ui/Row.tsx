import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { sizes, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { useColors } from './useColors';

interface RowProps {
  fill?: ColorName;
  /** Makes a screen reader read the row as this one sentence. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded horizontal row of a RowCard. */
export function Row({ fill, accessibilityLabel, style, children }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, fill && { backgroundColor: colors[fill] }, style]}
    >
      {children}
    </View>
  );
}

interface ActionRowProps {
  title: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  /** Makes the row a disclosure control. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function ActionRow({
  title,
  description,
  icon,
  color = 'onSurface',
  trailing = <Icon source={ChevronRight} color="onSurfaceVariant" />,
  isChecked,
  isExpanded,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <TouchableRipple
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      accessibilityLabel={description ? `${title}. ${description}` : title}
      rippleColor={useColors().pressed}
      onPress={() => onPress()}
    >
      <Row fill={isChecked ? 'highlightContainer' : undefined}>
        {icon && <Icon source={icon} color={color} />}
        <View style={layout.grow}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" color="onSurfaceVariant">
              {description}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
  },
});
