import type { ReactNode } from 'react';

import { deleteDraft } from '@/db/drafts';
import { UnsavedDraftBanner } from '@/features/forms/UnsavedDraftBanner';
import { t } from '@/i18n';
import { useDatabaseQuery } from '@/state/queries';

import { buildDraftKey, findRecipeDraft } from '../editor/recipeDraft';

/** Offers the new recipe that was being written when the app last closed. */
export function NewRecipeDraftBanner({ onContinue }: { onContinue: () => void }): ReactNode {
  const { data: draft } = useDatabaseQuery(['journal', 'newRecipeDraft'], (database) =>
    findRecipeDraft(database, null),
  );
  if (!draft) return null;

  const name = draft.name.trim();
  return (
    <UnsavedDraftBanner
      message={name ? t('recipes.list.namedDraft', { name }) : t('recipes.list.draft')}
      onContinue={onContinue}
      discardDraft={(database) => deleteDraft(database, buildDraftKey(null))}
    />
  );
}
