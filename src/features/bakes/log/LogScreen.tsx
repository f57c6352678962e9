import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState, type ReactNode } from 'react';

import { useUsageLabel } from '@/features/tier/useUsageLabel';
import { t } from '@/i18n';
import { useRecordCounts } from '@/state/journal';
import { IconButton } from '@/ui/Button';
import { TabHeader } from '@/ui/Headers';
import { Page, PageControls } from '@/ui/Page';
import { StatusView } from '@/ui/StatusView';

import { DraftBanner } from './DraftBanner';
import { EmptyLogIllustration } from './EmptyLogIllustration';
import { LogFilters, NO_FILTER } from './LogFilters';
import { LogList } from './LogList';

function openBakeEditor(): void {
  router.push('/bakes/new');
}

export const LogScreen = memo(function LogScreen(): ReactNode {
  const { savedBakeId } = useLocalSearchParams<{ savedBakeId?: string }>();
  const usageLabel = useUsageLabel('bakes');
  const hasBakes = (useRecordCounts().data?.bakes ?? 0) > 0;
  const [filter, setFilter] = useState(NO_FILTER);

  // A newly saved bake clears the filters, which could hide it.
  const [lastSavedBakeId, setLastSavedBakeId] = useState(savedBakeId);
  if (savedBakeId !== undefined && savedBakeId !== lastSavedBakeId) {
    setLastSavedBakeId(savedBakeId);
    setFilter(NO_FILTER);
  }

  const isFiltered = filter.recipe !== null || filter.minRating !== null;
  const emptyView =
    isFiltered && hasBakes ? (
      <StatusView
        icon={SearchX}
        title={t('bakes.log.noResultTitle')}
        message={t('bakes.log.noResultMessage')}
        action={{ label: t('bakes.log.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
      />
    ) : (
      <StatusView
        illustration={<EmptyLogIllustration />}
        title={t('bakes.log.emptyTitle')}
        message={t('bakes.log.emptyMessage')}
        action={{ label: t('bakes.logBake'), icon: Plus, onPress: openBakeEditor }}
      />
    );

  return (
    <Page>
      <TabHeader
        label={usageLabel}
        title={t('common.tabs.log')}
        trailing={
          <IconButton
            variant="highlight"
            icon={Plus}
            label={t('bakes.logBake')}
            onPress={openBakeEditor}
          />
        }
      />
      <DraftBanner />
      {hasBakes && (
        <PageControls>
          <LogFilters filter={filter} onChange={setFilter} />
        </PageControls>
      )}
      <LogList
        filter={filter}
        savedBakeId={isFiltered ? undefined : savedBakeId}
        emptyView={emptyView}
      />
    </Page>
  );
});
