import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { RATING_RANGE } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { Touchable } from '@/ui/Touchable';

interface SideCardProps {
  bake: Bake;
  label: string;
  isNewBest: boolean;
  onChoose: () => void;
}

export function SideCard({ bake, label, isNewBest, onChoose }: SideCardProps): ReactNode {
  const day = useFormatter().formatDay(bake.bakedAt);
  const stars = t('common.starsOutOfFive', { count: bake.rating });
  const picture = (
    <BakePicture photo={bake.photos[0]} category={bake.snapshot.category} style={styles.picture} />
  );
  return (
    <Card style={styles.card}>
      {bake.photos.length > 0 ? (
        <Touchable
          accessibilityLabel={t('compare.side.openPhotos', { day })}
          onPress={() => router.push(`/bakes/${bake.id}/photos`)}
        >
          {picture}
        </Touchable>
      ) : (
        picture
      )}
      {isNewBest && (
        <View style={styles.badge}>
          <Badge icon={Trophy} label={t('compare.newBest')} />
        </View>
      )}
      <Touchable
        accessibilityLabel={t('compare.side.choose', { role: label, day, stars })}
        onPress={onChoose}
        style={styles.details}
      >
        <AppText variant="label">{label}</AppText>
        <View style={layout.row}>
          <AppText variant="bodyStrong" style={layout.grow}>
            {day}
          </AppText>
          <Icon source={ChevronDown} />
        </View>
        <Stars filledCount={bake.rating} totalCount={RATING_RANGE.max} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 3 / 2 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
  details: { flexGrow: 1, gap: 2, padding: spacing.md, paddingTop: 10 },
});
