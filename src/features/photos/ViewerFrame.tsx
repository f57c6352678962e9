import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

interface ViewerFrameProps {
  label?: string;
  title: string;
  closeLabel: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The black full-screen layout of the photo viewer and the camera, the same in both themes. */
export function ViewerFrame(props: ViewerFrameProps): ReactNode {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const backgroundColor = useColors().viewer;
  return (
    <View
      onAccessibilityEscape={props.onClose}
      style={[layout.fill, { backgroundColor, paddingTop, paddingBottom }]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon={X} label={props.closeLabel} onPress={props.onClose} />
        <View style={layout.grow}>
          {props.label !== undefined && (
            <AppText variant="label" color="onNavigation" numberOfLines={1}>
              {props.label}
            </AppText>
          )}
          <AppText role="heading" variant="cardTitle" color="onNavigationStrong" numberOfLines={1}>
            {props.title}
          </AppText>
        </View>
      </View>
      <View style={layout.fill}>{props.children}</View>
      <View style={[styles.bar, styles.footer]}>{props.footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
  },
  footer: { justifyContent: 'center', minHeight: 104 },
});
