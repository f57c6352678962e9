import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { borderWidths, radii, shadowOffsets, sizes, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface VariantColors {
  fill: ColorName | null;
  content: ColorName;
  isRaised?: boolean;
}

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary', isRaised: true },
  highlight: { fill: 'highlight', content: 'onHighlight', isRaised: true },
  pro: { fill: 'pro', content: 'onPro', isRaised: true },
  secondary: { fill: 'surface', content: 'onSurface' },
  danger: { fill: 'surface', content: 'error' },
  text: { fill: null, content: 'primary' },
  quiet: { fill: null, content: 'onSurfaceVariant' },
} satisfies Record<string, VariantColors>;

export type ButtonVariant = keyof typeof VARIANTS;

interface BaseProps {
  /** The visible text of a Button, and the accessibility label of both kinds. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseProps {
  icon?: IconSource;
  isBusy?: boolean;
}

export function Button({
  icon,
  isBusy = false,
  variant = 'primary',
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <ButtonFrame
      {...props}
      variant={variant}
      isDisabled={props.isDisabled || isBusy}
      style={[fill ? styles.filledButton : styles.textButton, style]}
    >
      {isBusy && <ActivityIndicator size={sizes.icon} color={colors[content]} />}
      {!isBusy && icon && <Icon source={icon} color={content} />}
      <AppText
        variant={fill ? 'button' : 'bodyStrong'}
        color={content}
        align="center"
        style={layout.shrink}
      >
        {props.label}
      </AppText>
    </ButtonFrame>
  );
}

export function IconButton({
  icon,
  variant = 'secondary',
  style,
  ...props
}: BaseProps & { icon: IconSource }): ReactNode {
  return (
    <ButtonFrame {...props} variant={variant} style={[styles.iconButton, style]}>
      <Icon source={icon} color={VARIANTS[variant].content} />
    </ButtonFrame>
  );
}

function ButtonFrame(
  props: BaseProps & { variant: ButtonVariant; children: ReactNode },
): ReactNode {
  const colors = useColors();
  const { fill, isRaised }: VariantColors = VARIANTS[props.variant];
  return (
    <Touchable
      accessibilityLabel={props.label}
      onPress={() => props.onPress()}
      disabled={props.isDisabled}
      shadowOffset={isRaised ? shadowOffsets.control : undefined}
      style={[
        styles.frame,
        fill && {
          backgroundColor: colors[fill],
          borderColor: colors.outline,
          borderWidth: borderWidths.thick,
        },
        props.style,
      ]}
    >
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  filledButton: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  textButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  iconButton: { width: sizes.touchTarget, height: sizes.touchTarget },
});
