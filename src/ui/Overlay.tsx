import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { registerOverlay, useOverlayStore } from '@/state/overlays';

import { layout } from './layout';

/**
 * A modal layer above the app. While mounted it hides the screen and earlier overlays from screen
 * readers, because accessibilityViewIsModal exists only on iOS and hides only sibling views.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const overlayId = useId();
  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );
  useEffect(() => registerOverlay(overlayId), [overlayId]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Layer isCovered={isCovered}>{children}</Layer>
    </Portal>
  );
}

/** Wraps the app's screens, and hides them from screen readers while any Overlay is open. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  return <Layer isCovered={isCovered}>{children}</Layer>;
}

function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    // A collapsable view would reparent its native children each time that aria-hidden changes.
    <View aria-hidden={isCovered} collapsable={false} style={[layout.fill, styles.layer]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
