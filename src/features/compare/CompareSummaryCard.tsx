import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPairCandidates } from '@/db/comparisons';
import { t } from '@/i18n';
import { compareBakes, getSideRole, selectDefaultPair, toBakeValues } from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { useDatabaseQuery } from '@/state/queries';
import { radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

import { describeChangeCount, describeRatingDelta } from './changeText';

/** Best against latest in one line, which opens Compare. It is absent until there is a bake. */
export function CompareSummaryCard({ recipeId }: { recipeId: string }): ReactNode {
  const colors = useColors();
  const { formatDay } = useFormatter();
  const { data: candidates = [] } = useDatabaseQuery(
    ['journal', 'pairCandidates', recipeId],
    (database) => listPairCandidates(database, recipeId),
  );
  if (candidates.length === 0) return null;
  const pair = selectDefaultPair(candidates);
  if (!pair) return <Banner icon={ArrowLeftRight} message={t('compare.summary.oneBake')} />;

  const { baseline, target } = pair;
  const comparison = compareBakes(toBakeValues(baseline), toBakeValues(target));
  const label = t('compare.summary.label', {
    baselineRole: t(`compare.role.${getSideRole(baseline, target, pair)}`),
  });
  const headline = t('compare.summary.headline', {
    changes: describeChangeCount(comparison),
    rating: describeRatingDelta(comparison.ratingDelta),
  });
  const days = t('compare.summary.days', {
    baseline: formatDay(baseline.bakedAt),
    target: formatDay(target.bakedAt),
  });

  return (
    <Card
      tone="highlight"
      accessibilityLabel={t('compare.summary.open', { label, headline, days })}
      onPress={() => router.push({ pathname: '/compare', params: { recipeId } })}
      style={styles.card}
    >
      <View style={[layout.grow, styles.text]}>
        <AppText variant="label" color="onHighlightVariant">
          {label}
        </AppText>
        <AppText variant="cardTitle" color="onHighlight">
          {headline}
        </AppText>
        <AppText variant="small" color="onHighlightVariant">
          {days}
        </AppText>
      </View>
      <View style={[layout.centered, styles.arrow, { backgroundColor: colors.onHighlight }]}>
        <Icon source={ArrowRight} color="highlight" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { gap: 2 },
  arrow: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
});
