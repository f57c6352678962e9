import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { listRecipeSummaries, type RecipeFilter, type RecipeSummary } from '@/db/recipeSummaries';
import { useUsageLabel } from '@/features/tier/useUsageLabel';
import { t } from '@/i18n';
import { useRecordCounts } from '@/state/journal';
import { useOffsetPagedQuery, type PagedQuery } from '@/state/queries';
import { IconButton } from '@/ui/Button';
import { ChipGroup } from '@/ui/Chip';
import { TabHeader } from '@/ui/Headers';
import { Page, PageControls } from '@/ui/Page';
import { PagedList } from '@/ui/PagedList';
import { SearchField } from '@/ui/SearchField';
import { StatusView } from '@/ui/StatusView';

import { listCategoryChoices } from '../categoryChoices';
import { NewRecipeDraftBanner } from './NewRecipeDraftBanner';
import { RecipeListItem } from './RecipeListItem';
import { WelcomeIllustration } from './WelcomeIllustration';

const PAGE_SIZE = 20;
const NO_FILTER: RecipeFilter = { searchText: '', category: null };

export const RecipeListScreen = memo(function RecipeListScreen(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);
  const usageLabel = useUsageLabel('recipes');
  const countsQuery = useRecordCounts();
  const summariesQuery = useRecipeSummaries(filter);
  const isJournalEmpty = countsQuery.data?.recipes === 0;

  function changeFilter(changes: Partial<RecipeFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Page>
      <TabHeader
        label={usageLabel}
        title={t('common.tabs.index')}
        trailing={
          <IconButton
            variant="highlight"
            icon={Plus}
            label={t('recipes.list.add')}
            onPress={openNewRecipe}
          />
        }
      />
      <NewRecipeDraftBanner onContinue={openNewRecipe} />
      {!countsQuery.isPending && !isJournalEmpty && (
        <PageControls>
          <SearchField
            label={t('recipes.list.search')}
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
          />
          <ChipGroup
            isScrollable
            accessibilityLabel={t('recipes.list.categoryFilter')}
            choices={[
              { value: null, label: t('recipes.list.allCategories') },
              ...listCategoryChoices(),
            ]}
            value={filter.category}
            onChange={(category) => changeFilter({ category })}
          />
        </PageControls>
      )}
      <PagedList
        ref={listRef}
        query={summariesQuery}
        keyExtractor={(summary) => summary.id}
        renderItem={renderSummary}
        emptyView={
          isJournalEmpty ? <FirstUseView /> : <NoResultView onReset={() => setFilter(NO_FILTER)} />
        }
      />
    </Page>
  );
});

function useRecipeSummaries(filter: RecipeFilter): PagedQuery<RecipeSummary> {
  return useOffsetPagedQuery(
    ['journal', 'recipeSummaries', filter],
    PAGE_SIZE,
    (database, offset, limit) => listRecipeSummaries(database, filter, offset, limit),
  );
}

function renderSummary({ item }: { item: RecipeSummary }): ReactElement {
  return <RecipeListItem summary={item} />;
}

function openNewRecipe(): void {
  router.navigate('/recipes/new');
}

function FirstUseView(): ReactNode {
  return (
    <StatusView
      illustration={<WelcomeIllustration />}
      title={t('recipes.list.emptyTitle')}
      message={t('recipes.list.emptyMessage')}
      action={{ label: t('recipes.list.emptyAction'), icon: Plus, onPress: openNewRecipe }}
    />
  );
}

function NoResultView({ onReset }: { onReset: () => void }): ReactNode {
  return (
    <StatusView
      icon={SearchX}
      title={t('recipes.list.noResultTitle')}
      message={t('recipes.list.noResultMessage')}
      action={{ label: t('recipes.list.noResultAction'), onPress: onReset }}
    />
  );
}
