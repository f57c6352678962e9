import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { listBakedRecipes } from '@/db/statistics';
import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { useOffsetPagedQuery } from '@/state/queries';
import { RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { ActionRow } from '@/ui/Row';
import { SearchSheet } from '@/ui/SearchSheet';
import { StatusView } from '@/ui/StatusView';

const PAGE_SIZE = 30;

interface BakedRecipeSheetProps {
  selectedId: string;
  onSelect: (recipeId: string) => void;
  onClose: () => void;
}

/** Picks one of the recipes that have at least one bake. */
export function BakedRecipeSheet(props: BakedRecipeSheetProps): ReactNode {
  return (
    <SearchSheet
      title={t('statistics.rating.chooseRecipe')}
      searchLabel={t('statistics.rating.searchRecipes')}
      onClose={props.onClose}
    >
      {(searchText) => <BakedRecipeResults {...props} searchText={searchText} />}
    </SearchSheet>
  );
}

function BakedRecipeResults(props: BakedRecipeSheetProps & { searchText: string }): ReactNode {
  const { searchText, selectedId, onSelect, onClose } = props;
  const formatter = useFormatter();
  const query = useOffsetPagedQuery(
    ['journal', 'statistics', 'bakedRecipes', searchText],
    PAGE_SIZE,
    (database, offset, limit) => listBakedRecipes(database, searchText, offset, limit),
  );

  return (
    <PagedList
      query={query}
      keyExtractor={(recipe) => recipe.id}
      emptyView={
        <StatusView
          icon={SearchX}
          title={t('statistics.rating.noMatchTitle')}
          message={t('statistics.rating.noMatchMessage')}
        />
      }
      renderItem={({ item: recipe }) => (
        <RowCard>
          <ActionRow
            title={recipe.name}
            description={t('statistics.recipeTotals', {
              bakes: formatBakeCount(recipe.bakeCount, formatter),
              average: formatter.formatOneDecimal(recipe.averageRating),
            })}
            isChecked={recipe.id === selectedId}
            trailing={recipe.id === selectedId ? <Icon source={Check} /> : null}
            onPress={() => {
              onClose();
              onSelect(recipe.id);
            }}
          />
        </RowCard>
      )}
    />
  );
}
