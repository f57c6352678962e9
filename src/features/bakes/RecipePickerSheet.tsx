import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { readRecipeChoicePage, type RecipeChoice } from '@/db/recipeChoices';
import { t } from '@/i18n';
import { usePagedQuery } from '@/state/queries';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { ActionRow } from '@/ui/Row';
import { SearchSheet } from '@/ui/SearchSheet';
import { StatusView } from '@/ui/StatusView';

interface RecipePickerSheetProps {
  title: string;
  /** The label of the first row, which selects null. */
  noneLabel: string;
  selectedRecipeId: string | null;
  onSelect: (recipe: RecipeChoice | null) => void;
  onClose: () => void;
}

export function RecipePickerSheet(props: RecipePickerSheetProps): ReactNode {
  return (
    <SearchSheet title={props.title} searchLabel={t('bakes.picker.search')} onClose={props.onClose}>
      {(searchText) => <RecipeResults {...props} searchText={searchText} />}
    </SearchSheet>
  );
}

function RecipeResults(props: RecipePickerSheetProps & { searchText: string }): ReactNode {
  const { searchText } = props;
  const query = usePagedQuery<RecipeChoice, RecipeChoice>(
    ['journal', 'recipeChoices', searchText],
    (database, cursor) => readRecipeChoicePage(database, searchText, cursor),
  );
  const isSearching = searchText.trim() !== '';
  const emptyKind = isSearching ? 'noResult' : 'empty';

  function renderRow(recipe: RecipeChoice | null): ReactElement {
    const isSelected = (recipe?.id ?? null) === props.selectedRecipeId;
    return (
      <ActionRow
        title={recipe?.name ?? props.noneLabel}
        description={recipe ? t(`common.category.${recipe.category}`) : undefined}
        isChecked={isSelected}
        trailing={isSelected ? <Icon source={Check} /> : null}
        onPress={() => {
          props.onClose();
          props.onSelect(recipe);
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        isSearching ? null : (
          <>
            {renderRow(null)}
            <RowDivider />
          </>
        )
      }
      emptyView={
        <StatusView
          icon={isSearching ? SearchX : BookOpen}
          title={t(`bakes.picker.${emptyKind}Title`)}
          message={t(`bakes.picker.${emptyKind}Message`)}
        />
      }
    />
  );
}

function RowDivider(): ReactNode {
  return <Divider bold />;
}
