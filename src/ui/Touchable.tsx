import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, type Colors } from '@/theme';

import { useColors } from './useColors';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  /** Draws a solid shadow at this offset, which the control sinks into while pressed. */
  shadowOffset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({ shadowOffset, style, ...pressableProps }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        shadowOffset !== undefined && buildShadowStyle(pressed ? 0 : shadowOffset, colors),
        pressed && buildPressedStyle(shadowOffset),
        pressableProps.disabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}

export function buildShadowStyle(offset: number, colors: Colors): ViewStyle {
  return { boxShadow: `${offset}px ${offset}px 0px ${colors.offsetShadow}` };
}

function buildPressedStyle(shadowOffset: number | undefined): ViewStyle {
  if (shadowOffset === undefined) return { opacity: opacities.pressed };
  return { transform: [{ translateX: shadowOffset }, { translateY: shadowOffset }] };
}
