import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import {
  DEFAULT_MAX_FONT_SCALE,
  maxFontScales,
  textStyles,
  type ColorName,
  type TextVariant,
} from '@/theme';

import { useColors } from './useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = variant === 'label' ? 'onSurfaceVariant' : 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
