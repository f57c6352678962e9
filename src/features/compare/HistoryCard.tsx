import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/db/comparisons';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { compareBakes, toBakeValues } from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Touchable } from '@/ui/Touchable';

import { BakeHeadline, buildSpokenHeadline } from './BakeHeadline';
import { describeRatingDelta, formatRatingDelta, summarizeChanges } from './changeText';
import { DIRECTION_ICONS } from './TableRows';

export function HistoryCard(props: { entry: HistoryEntry; recipeId: string }): ReactNode {
  const { entry, recipeId } = props;
  const formatter = useFormatter();
  return (
    <RowCard>
      <Touchable
        accessibilityLabel={buildSpokenHeadline(entry, formatter)}
        onPress={() => router.push(`/bakes/${entry.bake.id}`)}
      >
        <BakeHeadline
          entry={entry}
          trailing={<Icon source={ChevronRight} color="onSurfaceVariant" />}
        />
      </Touchable>
      {entry.previousBake ? (
        <ChangesRow recipeId={recipeId} baseline={entry.previousBake} target={entry.bake} />
      ) : (
        <Row fill="surfaceVariant">
          <AppText variant="label">{t('compare.history.firstBake')}</AppText>
        </Row>
      )}
    </RowCard>
  );
}

function ChangesRow(props: { recipeId: string; baseline: Bake; target: Bake }): ReactNode {
  const { recipeId, baseline, target } = props;
  const formatter = useFormatter();
  const comparison = compareBakes(toBakeValues(baseline), toBakeValues(target));
  const { ratingDelta } = comparison;
  const changes = summarizeChanges(comparison, formatter) ?? t('compare.changeCount', { count: 0 });
  const previousDay = formatter.formatDay(baseline.bakedAt);
  const params = { recipeId, baselineId: baseline.id, targetId: target.id };
  return (
    <Touchable
      accessibilityLabel={t('compare.history.openComparison', {
        day: formatter.formatDay(target.bakedAt),
        previousDay,
        changes,
        rating: describeRatingDelta(ratingDelta),
      })}
      onPress={() => router.push({ pathname: '/compare', params })}
    >
      <Row fill="surfaceVariant">
        <View style={[layout.grow, layout.tightStack]}>
          <View style={[layout.wrappingRow, styles.title]}>
            <AppText variant="label">{t('compare.history.since', { day: previousDay })}</AppText>
            {ratingDelta !== 0 && (
              <Badge
                icon={DIRECTION_ICONS[ratingDelta > 0 ? 'up' : 'down']}
                label={formatRatingDelta(ratingDelta)}
              />
            )}
          </View>
          <AppText variant="smallStrong" numberOfLines={3}>
            {changes}
          </AppText>
        </View>
        <Icon source={ArrowLeftRight} size={18} color="onSurfaceVariant" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { rowGap: 2 } });
