import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeSummary } from '@/db/recipeSummaries';
import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';

const STAR_SIZE = 15;

export const RecipeListItem = memo(function RecipeListItem({
  summary,
}: {
  summary: RecipeSummary;
}): ReactNode {
  const history = describeHistory(summary, useFormatter());
  const categoryText = t(`common.category.${summary.category}`);
  const spokenHistory = history
    ? [t('recipes.list.averageRating', { rating: history.rating }), history.count, history.lastDay]
    : [t('recipes.list.notBaked')];

  return (
    <Card
      accessibilityLabel={[summary.name, categoryText, ...spokenHistory].join('. ')}
      onPress={() => router.navigate(`/recipes/${summary.id}`)}
      style={styles.card}
    >
      <BakePicture photo={summary.coverPhoto ?? undefined} category={summary.category} />
      <View style={[layout.grow, styles.text]}>
        <AppText variant="label">{categoryText}</AppText>
        <AppText variant="cardTitle" numberOfLines={3}>
          {summary.name}
        </AppText>
        <View style={styles.history}>
          {history && (
            <View style={styles.rating}>
              <Stars filledCount={1} totalCount={1} size={STAR_SIZE} />
              <AppText variant="small" color="onSurfaceVariant" style={layout.shrink}>
                <AppText variant="smallStrong">{history.rating}</AppText> · {history.count}
              </AppText>
            </View>
          )}
          <AppText variant="small" color="onSurfaceVariant">
            {history?.lastDay ?? t('recipes.list.notBaked')}
          </AppText>
        </View>
      </View>
    </Card>
  );
});

/** Returns null for a recipe with no bakes. */
function describeHistory(
  { averageRating, bakeCount, lastBakedAt }: RecipeSummary,
  formatter: Formatter,
): { rating: string; count: string; lastDay: string } | null {
  if (averageRating === null || lastBakedAt === null) return null;
  return {
    rating: formatter.formatOneDecimal(averageRating),
    count: formatBakeCount(bakeCount, formatter),
    lastDay: t('recipes.list.lastBaked', { day: formatter.formatDay(lastBakedAt) }),
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 10 },
  text: { gap: 2 },
  history: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  rating: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
