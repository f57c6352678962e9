import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useColors';

const FILL_COLORS = {
  info: 'surfaceVariant',
  warning: 'highlightContainer',
  error: 'errorContainer',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  tone?: keyof typeof FILL_COLORS;
  icon?: IconSource;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactNode {
  const isError = tone === 'error';
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[FILL_COLORS[tone]] }]}>
      <View style={styles.message}>
        <Icon
          source={icon ?? (isError ? CircleAlert : Info)}
          color={isError ? 'error' : 'onSurface'}
        />
        <AppText role="alert" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    gap: 10,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
