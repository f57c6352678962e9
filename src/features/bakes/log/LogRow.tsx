import dayjs from 'dayjs';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSetupChanges } from '@/features/compare/changeText';
import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { RATING_RANGE } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';

interface LogRowProps {
  bake: Bake;
  isBest: boolean;
  heading?: string;
}

export const LogRow = memo(function LogRow({ bake, isBest, heading }: LogRowProps): ReactNode {
  const formatter = useFormatter();
  const { name, category, ingredients } = bake.snapshot;
  // A bake with no recipe has nothing to differ from, so its notes say more.
  const summary =
    ingredients.length === 0 && bake.modifications.length === 0
      ? bake.notes
      : describeSetupChanges(bake, formatter);
  const labelParts = [
    name,
    t('common.starsOutOfFive', { count: bake.rating }),
    formatter.formatFullDay(bake.bakedAt),
    isBest && t('bakes.best'),
    summary,
  ];

  return (
    <>
      {heading !== undefined && (
        <AppText role="heading" variant="label" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Card
        accessibilityLabel={labelParts.filter(Boolean).join('. ')}
        onPress={() => router.push(`/bakes/${bake.id}`)}
        style={styles.card}
      >
        <BakePicture photo={bake.photos[0]} category={category} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <View style={styles.ratingLine}>
            <Stars filledCount={bake.rating} totalCount={RATING_RANGE.max} size={16} />
            <AppText variant="small" color="onSurfaceVariant" style={styles.day}>
              {dayjs(bake.bakedAt).format('ddd D')}
            </AppText>
            {isBest && <Badge label={t('bakes.best')} />}
          </View>
          {summary !== '' && (
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
              {summary}
            </AppText>
          )}
        </View>
      </Card>
    </>
  );
}, isSameRow);

// A reload gives every bake a new object, so rows are compared by what an edit changes.
function isSameRow(previous: LogRowProps, next: LogRowProps): boolean {
  return (
    previous.bake.id === next.bake.id &&
    previous.bake.updatedAt === next.bake.updatedAt &&
    previous.isBest === next.isBest &&
    previous.heading === next.heading
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.md },
  card: { ...layout.row, gap: spacing.md, padding: 10 },
  text: { ...layout.grow, gap: 2 },
  ratingLine: { ...layout.wrappingRow, rowGap: 2 },
  day: { flexGrow: 1 },
});
