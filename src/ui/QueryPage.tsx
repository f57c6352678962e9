import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { StackHeader } from './Headers';
import { Page } from './Page';
import { LoadErrorView, LoadingView, StatusView } from './StatusView';

type NotFoundKind = 'page' | 'recipe' | 'bake';

interface QueryPageProps<Data> {
  query: UseQueryResult<Data | null>;
  /** What is missing when the query returns null. */
  notFoundKind: NotFoundKind;
  /** Renders the whole Page once there is data. */
  children: (data: Data) => ReactNode;
}

/** Gives a stack screen its loading, error and not-found states. */
export function QueryPage<Data>({
  query,
  notFoundKind,
  children,
}: QueryPageProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundPage kind={notFoundKind} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Page>
      <StackHeader title="" />
      {query.isError ? <LoadErrorView onRetry={query.refetch} /> : <LoadingView />}
    </Page>
  );
}

export function NotFoundPage({ kind = 'page' }: { kind?: NotFoundKind }): ReactNode {
  return (
    <Page>
      <StackHeader title="" />
      <StatusView
        icon={SearchX}
        title={t(`common.notFound.${kind}.title`)}
        message={t(`common.notFound.${kind}.message`)}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
