import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { searchReference, type SearchableText } from '@/lib/referenceSearch';
import { spacing } from '@/theme';
import { ChipGroup, type Choice } from '@/ui/Chip';
import { PageControls, usePageContentStyle } from '@/ui/Page';
import { SearchField } from '@/ui/SearchField';
import { StatusView } from '@/ui/StatusView';

interface ReferenceBrowserProps<Entry, Category> {
  entries: readonly Entry[];
  categories: Choice<Category>[];
  searchLabel: string;
  noMatchMessage: string;
  getSearchableText: (entry: Entry) => SearchableText;
  renderEntry: (entry: Entry) => ReactElement;
}

/** A bundled list below a search field and a category filter. */
export function ReferenceBrowser<Category, Entry extends { id: string; category: Category }>(
  props: ReferenceBrowserProps<Entry, Category>,
): ReactNode {
  const contentStyle = usePageContentStyle();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const matches = searchReference(
    props.entries.filter((entry) => category === null || entry.category === category),
    searchText,
    props.getSearchableText,
  );

  function clearFilters(): void {
    setSearchText('');
    setCategory(null);
  }

  return (
    <>
      <PageControls>
        <SearchField label={props.searchLabel} value={searchText} onChangeText={setSearchText} />
        <ChipGroup
          isScrollable
          accessibilityLabel={t('tools.reference.filterLabel')}
          choices={[{ value: null, label: t('tools.reference.all') }, ...props.categories]}
          value={category}
          onChange={setCategory}
        />
      </PageControls>
      {matches.length === 0 ? (
        <StatusView
          icon={SearchX}
          title={t('tools.reference.noMatchTitle')}
          message={props.noMatchMessage}
          action={{ label: t('tools.reference.showAll'), onPress: clearFilters }}
        />
      ) : (
        <FlashList
          // A new key starts each set of results at the top.
          key={`${category}:${searchText}`}
          data={matches}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <View style={styles.entry}>{props.renderEntry(item)}</View>}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.md } });
