import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readBakeTotals } from '@/db/totals';
import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { useRecipe } from '@/state/journal';
import { useDatabaseQuery } from '@/state/queries';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { StackHeader } from '@/ui/Headers';
import { Page } from '@/ui/Page';
import { PagedList } from '@/ui/PagedList';
import { QueryPage } from '@/ui/QueryPage';

import { CompareSummaryCard } from './CompareSummaryCard';
import { HistoryCard } from './HistoryCard';
import { TooFewBakesView } from './TooFewBakesView';
import { useHistoryEntries } from './useHistoryEntries';

export const HistoryScreen = memo(function HistoryScreen(): ReactNode {
  const { id: recipeId } = useLocalSearchParams<{ id: string }>();
  const recipeQuery = useRecipe(recipeId);
  const entriesQuery = useHistoryEntries(recipeId);
  return (
    <QueryPage query={recipeQuery} notFoundKind="recipe">
      {(recipe) => (
        <Page>
          <StackHeader label={t('compare.history.title')} title={recipe.name} />
          <PagedList
            query={entriesQuery}
            keyExtractor={(entry) => entry.bake.id}
            renderItem={({ item }) => <HistoryCard entry={item} recipeId={recipeId} />}
            ListHeaderComponent={<HistoryHeader recipeId={recipeId} />}
            emptyView={
              <TooFewBakesView
                recipe={recipe}
                title={t('compare.history.emptyTitle')}
                message={t('compare.history.emptyMessage')}
              />
            }
          />
        </Page>
      )}
    </QueryPage>
  );
});

function HistoryHeader({ recipeId }: { recipeId: string }): ReactNode {
  const formatter = useFormatter();
  const { data: totals } = useDatabaseQuery(['journal', 'bakeTotals', recipeId], (database) =>
    readBakeTotals(database, recipeId),
  );
  return (
    <View style={styles.header}>
      <CompareSummaryCard recipeId={recipeId} />
      {totals?.averageRating ? (
        <AppText variant="label">
          {t('compare.history.totals', {
            bakes: formatBakeCount(totals.bakeCount, formatter),
            average: formatter.formatOneDecimal(totals.averageRating),
          })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.screen, paddingBottom: spacing.md } });
