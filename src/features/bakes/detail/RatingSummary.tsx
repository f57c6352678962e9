import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { RATING_RANGE } from '@/lib/limits';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';

import { describeRating } from '../ratings';
import { useIsBestBake } from '../useIsBestBake';

/** The bake's rating and notes. */
export function RatingSummary({ bake }: { bake: Bake }): ReactNode {
  const isBest = useIsBestBake(bake);
  const ratingWord = describeRating(bake.rating);
  return (
    <Card tone="highlight" style={styles.card}>
      {isBest && (
        <AppText variant="label" color="onHighlightVariant">
          {t('bakes.detail.bestOfRecipe')}
        </AppText>
      )}
      <View
        accessible
        accessibilityLabel={`${t('common.starsOutOfFive', { count: bake.rating })}, ${ratingWord}`}
        style={[layout.wrappingRow, styles.rating]}
      >
        <Stars
          filledCount={bake.rating}
          totalCount={RATING_RANGE.max}
          size={26}
          color="onHighlight"
          emptyColor="onHighlightVariant"
        />
        <AppText variant="cardTitle" color="onHighlight">
          {ratingWord}
        </AppText>
      </View>
      {bake.notes !== '' && (
        <AppText color="onHighlight" selectable>
          {bake.notes}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  rating: { justifyContent: 'space-between' },
});
