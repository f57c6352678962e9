import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeSummary } from '@/db/recipeSummaries';
import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/RatingStars';

const STAR_SIZE = 15;

export function RecipeListItem({ summary }: { summary: RecipeSummary }): ReactNode {
  const { formatCount, formatDay, formatOneDecimal } = useFormatter();
  const { name, bakeCount, averageRating, lastBakedAt } = summary;
  const categoryText = t(`common.category.${summary.category}`);
  const rating = averageRating === null ? null : formatOneDecimal(averageRating);
  const historyTexts =
    lastBakedAt === null
      ? [t('recipes.list.notBaked')]
      : [
          t('common.bakeCount', { count: bakeCount, total: formatCount(bakeCount) }),
          t('recipes.list.lastBaked', { day: formatDay(lastBakedAt) }),
        ];
  const ratingTexts = rating === null ? [] : [t('recipes.list.averageRating', { rating })];

  return (
    <Card
      accessibilityLabel={[name, categoryText, ...ratingTexts, ...historyTexts].join('. ')}
      onPress={() => router.navigate(`/recipes/${summary.id}`)}
      style={styles.card}
    >
      <BakePicture photo={summary.coverPhoto ?? undefined} category={summary.category} />
      <View style={[layout.grow, styles.text]}>
        <AppText variant="label">{categoryText}</AppText>
        <AppText variant="cardTitle" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.history}>
          {rating !== null && (
            <>
              <Stars filledCount={1} totalCount={1} size={STAR_SIZE} />
              <AppText variant="smallStrong">{rating}</AppText>
            </>
          )}
          {historyTexts.map((text, index) => (
            <AppText key={index} variant="small" color="onSurfaceVariant">
              {index < historyTexts.length - 1 ? `· ${text} ·` : text}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 10 },
  text: { gap: 2 },
  history: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: spacing.xs },
});
