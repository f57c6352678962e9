import { useTheme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from '@/theme';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
