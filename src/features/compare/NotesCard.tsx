import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';

const MAX_LINE_COUNT = 14;

export function NotesCard({ bake, sideLabel }: { bake: Bake; sideLabel: string }): ReactNode {
  const label = t('compare.notes.label', { role: sideLabel });
  const notes = bake.notes || t('compare.notes.empty');
  return (
    <Card
      tone="muted"
      accessibilityLabel={t('compare.notes.open', { label, notes })}
      onPress={() => router.push(`/bakes/${bake.id}`)}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="label" style={layout.grow}>
          {label}
        </AppText>
        <Icon source={ChevronRight} size={16} color="onSurfaceVariant" />
      </View>
      <AppText color={bake.notes ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={MAX_LINE_COUNT}>
        {notes}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, padding: spacing.md },
  header: { flexDirection: 'row' },
});
