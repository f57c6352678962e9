import type X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { sizes, type ColorName } from '@/theme';

import { useColors } from './useColors';

/** A default export of `lucide-react-native/icons/<name>`. */
export type IconSource = typeof X;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export function Icon({
  source: Source,
  color = 'onSurface',
  size = sizes.icon,
}: IconProps): ReactNode {
  return <Source color={useColors()[color]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}
