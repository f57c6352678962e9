import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/db/comparisons';
import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import { RATING_RANGE } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';

export function buildSpokenHeadline({ bake, isBest }: HistoryEntry, formatter: Formatter): string {
  const parts = [
    formatter.formatDay(bake.bakedAt),
    t('common.starsOutOfFive', { count: bake.rating }),
  ];
  return (isBest ? [...parts, t('compare.role.best')] : parts).join(', ');
}

/** A bake's picture, day, stars and notes, as History and the picker list it. */
export function BakeHeadline(props: { entry: HistoryEntry; trailing?: ReactNode }): ReactNode {
  const { bake, isBest } = props.entry;
  const { formatDay } = useFormatter();
  return (
    <View style={styles.headline}>
      <BakePicture
        photo={bake.photos[0]}
        category={bake.snapshot.category}
        style={styles.picture}
      />
      <View style={[layout.grow, styles.text]}>
        <View style={[layout.wrappingRow, styles.title]}>
          <AppText variant="rowTitle">{formatDay(bake.bakedAt)}</AppText>
          {isBest && <Badge label={t('compare.role.best')} />}
        </View>
        <Stars filledCount={bake.rating} totalCount={RATING_RANGE.max} size={16} />
        {bake.notes !== '' && (
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {bake.notes}
          </AppText>
        )}
      </View>
      {props.trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  picture: { width: 64, height: 64, borderRadius: radii.field },
  text: { gap: 2 },
  title: { rowGap: 0 },
});
