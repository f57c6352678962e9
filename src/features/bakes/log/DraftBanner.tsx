import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { buildNewBakeDraftKey, findNewestBakeDraft, listDraftPhotoUris } from '@/db/bakeDrafts';
import type { Database } from '@/db/database';
import { deleteDraft } from '@/db/drafts';
import { UnsavedDraftBanner } from '@/features/forms/UnsavedDraftBanner';
import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { useDatabaseQuery, type ScopedQueryKey } from '@/state/queries';

export const BAKE_DRAFT_QUERY_KEY: ScopedQueryKey = ['journal', 'newestBakeDraft'];

/** Offers the bake that was being written when the app was killed. */
export function DraftBanner(): ReactNode {
  const { photoStorage } = useServices();
  const draft = useDatabaseQuery(BAKE_DRAFT_QUERY_KEY, findNewestBakeDraft).data;
  if (!draft) return null;
  const { name, recipeId } = draft;

  async function discardDraft(database: Database): Promise<void> {
    const draftKey = buildNewBakeDraftKey(recipeId ?? undefined);
    const localUris = await listDraftPhotoUris(database, draftKey);
    await deleteDraft(database, draftKey);
    // After a failure the file is still queued for PhotoFileCleanup.
    await Promise.allSettled(localUris.map((localUri) => photoStorage.deletePhoto(localUri)));
  }

  return (
    <UnsavedDraftBanner
      message={name ? t('bakes.log.draft', { name }) : t('bakes.log.unnamedDraft')}
      onContinue={() =>
        router.push({ pathname: '/bakes/new', params: recipeId ? { recipeId } : {} })
      }
      discardDraft={discardDraft}
    />
  );
}
