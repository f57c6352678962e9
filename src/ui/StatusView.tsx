import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { t } from '@/i18n';
import { durations, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { useColors } from './useColors';

interface StatusViewProps {
  title: string;
  message: string;
  /** Shown on a tile when there is no `illustration`. */
  icon?: IconSource;
  illustration?: ReactNode;
  action?: Action & { icon?: IconSource };
}

/** Fills the body of a screen for an empty, error or not-found state. */
export function StatusView({ icon = CircleAlert, ...props }: StatusViewProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {props.illustration ?? (
        <View style={[layout.centered, styles.tile, { backgroundColor: colors.surfaceVariant }]}>
          <Icon source={icon} size={36} color="onSurfaceVariant" />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {props.title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {props.message}
        </AppText>
      </View>
      {props.action && <Button {...props.action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadErrorView({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <StatusView
      title={t('common.error.loadTitle')}
      message={t('common.error.loadMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** The indicator appears after a delay, so that a fast load shows no flash. */
export function LoadingView(): ReactNode {
  const [isIndicatorVisible, setIsIndicatorVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsIndicatorVisible(true), durations.normal);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View style={[layout.fill, layout.centered]}>
      {isIndicatorVisible && <ActivityIndicator accessibilityLabel={t('common.loading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.xl,
    paddingBottom: 2 * spacing.xl,
  },
  tile: { width: 84, height: 84, borderRadius: radii.sheet },
  text: { gap: spacing.sm, maxWidth: 320 },
  action: { minWidth: 200 },
});
