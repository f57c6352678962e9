import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, spacing } from '@/theme';

import { layout } from './layout';
import { useColors } from './useColors';

/** The root of a screen. Its children are a header, a body and optionally a PageFooter. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[layout.fill, { backgroundColor: useColors().background, paddingTop: insets.top }]}
    >
      {children}
    </View>
  );
}

/** The scrolling body of a screen, with the standard padding and gap between children. */
export function PageBody(props: ScrollViewProps): ReactNode {
  const contentStyle = usePageContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.body]}
      {...props}
    />
  );
}

export function usePageContentStyle(): {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
} {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.screen,
    paddingTop: 2,
    paddingBottom: spacing.screen + insets.bottom,
  };
}

/** Fixed controls between the header and a scrolling body, such as search and filters. */
export function PageControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

/** Pins the main action to the bottom of the screen. */
export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.card),
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.gap },
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.thick,
  },
});
