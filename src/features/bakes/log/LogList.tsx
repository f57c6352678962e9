import type { FlashListRef } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '@/db/bakeLog';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { useServices } from '@/state/appContext';
import { useBake } from '@/state/journal';
import { spacing } from '@/theme';
import { PagedList } from '@/ui/PagedList';

import { useIsBestBake } from '../useIsBestBake';
import type { LogFilter } from './LogFilters';
import { useLogEntries } from './logQuery';
import { LogRow } from './LogRow';

/** The rows that a small phone shows above a snackbar without scrolling. */
const VISIBLE_ROW_COUNT = 2;

/** Returns "January", or "December 2026" outside the current year. */
function formatMonth(day: string, now: number): string {
  return dayjs(day).format(dayjs(day).isSame(now, 'year') ? 'MMMM' : 'MMMM YYYY');
}

interface LogListProps {
  filter: LogFilter;
  /** A bake that was just logged, which must be visible without scrolling. */
  savedBakeId: string | undefined;
  emptyView: ReactNode;
}

export function LogList({ filter, savedBakeId, emptyView }: LogListProps): ReactNode {
  const { clock } = useServices();
  const listRef = useRef<FlashListRef<LogEntry>>(null);
  const recipeId = filter.recipe?.id;
  const minRating = filter.minRating ?? undefined;
  const query = useLogEntries({ recipeId, minRating });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [recipeId, minRating, savedBakeId]);

  const lastVisibleDay = query.data?.[VISIBLE_ROW_COUNT - 1]?.bake.bakedAt;

  return (
    <PagedList
      ref={listRef}
      query={query}
      emptyView={emptyView}
      keyExtractor={(entry) => entry.bake.id}
      ListHeaderComponent={
        savedBakeId && lastVisibleDay ? (
          <BackdatedBake bakeId={savedBakeId} lastVisibleDay={lastVisibleDay} />
        ) : null
      }
      renderItem={({ item: { bake, isBest, isFirstOfMonth } }) => (
        <LogRow
          bake={bake}
          isBest={isBest}
          heading={isFirstOfMonth ? formatMonth(bake.bakedAt, clock.getNow()) : undefined}
        />
      )}
    />
  );
}

/** Repeats a backdated bake at the top, since its own row can be any number of pages down. */
function BackdatedBake(props: { bakeId: string; lastVisibleDay: string }): ReactNode {
  const bake = useBake(props.bakeId).data;
  return bake && bake.bakedAt < props.lastVisibleDay ? <JustLoggedRow bake={bake} /> : null;
}

function JustLoggedRow({ bake }: { bake: Bake }): ReactNode {
  const month = formatMonth(bake.bakedAt, useServices().clock.getNow());
  const isBest = useIsBestBake(bake);
  return (
    <View style={styles.justLogged}>
      <LogRow bake={bake} isBest={isBest} heading={t('bakes.log.justLogged', { month })} />
    </View>
  );
}

const styles = StyleSheet.create({ justLogged: { marginBottom: spacing.gap } });
