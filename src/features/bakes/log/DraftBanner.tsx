import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { findNewestBakeDraft } from '@/db/bakeDrafts';
import { t } from '@/i18n';
import { useDatabaseQuery, type ScopedQueryKey } from '@/state/queries';
import { Banner } from '@/ui/Banner';
import { PageControls } from '@/ui/Page';

export const BAKE_DRAFT_QUERY_KEY: ScopedQueryKey = ['journal', 'newestBakeDraft'];

/** Offers the bake that was being written when the app was killed. */
export function DraftBanner(): ReactNode {
  const draft = useDatabaseQuery(BAKE_DRAFT_QUERY_KEY, findNewestBakeDraft).data;
  if (!draft) return null;
  const { name, recipeId } = draft;
  return (
    <PageControls>
      <Banner
        tone="warning"
        icon={PencilLine}
        message={name ? t('bakes.log.draft', { name }) : t('bakes.log.unnamedDraft')}
        action={{
          label: t('bakes.log.continueDraft'),
          onPress: () =>
            router.push({ pathname: '/bakes/new', params: recipeId ? { recipeId } : {} }),
        }}
      />
    </PageControls>
  );
}
