import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { useColors } from './useColors';

const TONES = {
  highlight: { fill: 'highlight', content: 'onHighlight' },
  muted: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
  pro: { fill: 'pro', content: 'onPro' },
  error: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  icon?: IconSource;
  tone?: keyof typeof TONES;
}

export function Badge({ label, icon, tone = 'highlight' }: BadgeProps): ReactNode {
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon source={icon} color={content} size={13} />}
      <AppText variant="numberSmall" color={content} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
});
