import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listBakes, type BakeCursor } from '@/db/bakePages';
import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { RATING_RANGE } from '@/lib/limits';
import { useFormatter } from '@/state/appContext';
import { usePagedQuery } from '@/state/queries';
import { radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Stars } from '@/ui/Stars';
import { Sheet } from '@/ui/Sheet';
import { StatusView } from '@/ui/StatusView';

import { formatBakeLabel } from './bakeLabel';

const PAGE_SIZE = 20;

interface LinkBakeSheetProps {
  onSelect: (bakeId: string) => void;
  onClose: () => void;
}

export function LinkBakeSheet({ onSelect, onClose }: LinkBakeSheetProps): ReactNode {
  const bakesQuery = usePagedQuery<Bake, BakeCursor>(
    ['journal', 'linkableBakes'],
    async (database, cursor) => {
      const items = await listBakes(database, {}, cursor, PAGE_SIZE);
      return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
    },
  );
  return (
    <Sheet isList title={t('advisor.bake.link')} onClose={onClose}>
      <PagedList
        query={bakesQuery}
        keyExtractor={(bake) => bake.id}
        renderItem={({ item }) => <LinkableBake bake={item} onPress={() => onSelect(item.id)} />}
        emptyView={
          <StatusView
            icon={NotebookPen}
            title={t('advisor.bake.emptyTitle')}
            message={t('advisor.bake.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}

function LinkableBake({ bake, onPress }: { bake: Bake; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const ratingLabel = t('common.starsOutOfFive', { count: bake.rating });
  return (
    <Card
      accessibilityLabel={`${formatBakeLabel(bake, formatter)}, ${ratingLabel}`}
      onPress={onPress}
      style={[layout.row, styles.card]}
    >
      <BakePicture
        photo={bake.photos[0]}
        category={bake.snapshot.category}
        style={styles.picture}
      />
      <View style={[layout.grow, layout.tightStack]}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {bake.snapshot.name}
        </AppText>
        <View style={layout.wrappingRow}>
          <Stars filledCount={bake.rating} totalCount={RATING_RANGE.max} />
          <AppText variant="small" color="onSurfaceVariant">
            {formatter.formatDay(bake.bakedAt)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.sm },
  picture: { width: sizes.button, height: sizes.button, borderRadius: radii.field },
});
