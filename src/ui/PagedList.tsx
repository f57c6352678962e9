import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '@/state/queries';
import { spacing } from '@/theme';

import { usePageContentStyle } from './Page';
import { LoadErrorView, LoadingView } from './StatusView';

const FIRST_PASS_PROPS = { initialDrawBatchSize: 8 };

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  emptyView: ReactNode;
}

/** A list that fills the body of a screen and loads the next page as its end comes near. */
export function PagedList<Item>({
  query,
  emptyView,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const contentStyle = usePageContentStyle();
  if (query.isError) return <LoadErrorView onRetry={query.refetch} />;
  if (!query.data) return <LoadingView />;
  if (query.data.length === 0) return emptyView;
  return (
    <FlashList
      data={query.data}
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the visible rows, which would hide a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      // The default measures the first screenful two rows a pass.
      overrideProps={FIRST_PASS_PROPS}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      {...listProps}
    />
  );
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: spacing.gap } });
