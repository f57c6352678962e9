import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { useSettingsStore } from '@/state/settings';
import { darkColors, fontFamilies, lightColors, type Colors } from '@/theme';

import type { IconSource } from './Icon';
import { ScreenLayer } from './Overlay';

// The icons that react-native-paper-dates asks for by name.
const PAPER_ICONS: Record<string, IconSource> = {
  'menu-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-up': ChevronUp,
  close: X,
};

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }): ReactNode => {
    const Source = PAPER_ICONS[name];
    return Source ? <Source color={color} size={size} /> : null;
  },
};

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.text, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      backdrop: `${colors.scrim}8C`,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.onSurface,
      secondary: colors.primary,
      secondaryContainer: colors.highlight,
      onSecondaryContainer: colors.onHighlight,
      inverseSurface: colors.navigation,
      inverseOnSurface: colors.onNavigationStrong,
      inversePrimary: colors.highlight,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

const LIGHT_THEME = createPaperTheme(MD3LightTheme, lightColors);
const DARK_THEME = createPaperTheme(MD3DarkTheme, darkColors);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScreenLayer>{children}</ScreenLayer>
    </PaperProvider>
  );
}
