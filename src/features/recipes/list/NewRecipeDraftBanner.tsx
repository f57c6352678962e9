import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { useDatabaseQuery } from '@/state/queries';
import { Banner } from '@/ui/Banner';
import { PageControls } from '@/ui/Page';

import { findRecipeDraft } from '../editor/recipeDraft';

/** Offers the new recipe that was being written when the app last closed. */
export function NewRecipeDraftBanner({ onContinue }: { onContinue: () => void }): ReactNode {
  const { data: draft } = useDatabaseQuery(['journal', 'newRecipeDraft'], (database) =>
    findRecipeDraft(database, null),
  );
  if (!draft) return null;

  const name = draft.name.trim();
  return (
    <PageControls>
      <Banner
        tone="warning"
        icon={PencilLine}
        message={name ? t('recipes.list.namedDraft', { name }) : t('recipes.list.draft')}
        action={{ label: t('recipes.list.continueDraft'), onPress: onContinue }}
      />
    </PageControls>
  );
}
