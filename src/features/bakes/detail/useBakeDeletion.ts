import { useQueryClient } from '@tanstack/react-query';

import { deleteBake, findBake, saveBake } from '@/db/bakes';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { useDatabase } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { reloadScope, showSaveError } from '@/state/queries';
import { goBack } from '@/ui/navigation';

/**
 * Returns a function that deletes the bake, closes the screen and offers Undo. It uses no
 * mutation hook, because Undo runs after the screen has unmounted.
 */
export function useBakeDeletion(bakeId: string): () => void {
  const database = useDatabase();
  const queryClient = useQueryClient();

  function offerUndo(bake: Bake, message: string): void {
    showNotice({ message, action: { label: t('common.undo'), onPress: () => restoreBake(bake) } });
  }

  async function restoreBake(bake: Bake): Promise<void> {
    try {
      await saveBake(database, bake);
      reloadScope(queryClient, 'journal');
      showNotice({ message: t('bakes.detail.restored') });
    } catch {
      offerUndo(bake, t('bakes.detail.restoreFailed'));
    }
  }

  return async function deleteWithUndo() {
    try {
      // The bake is read again so that Undo restores its photos' current backup state.
      const deletedBake = await database.runTransaction(async (transaction) => {
        const bake = await findBake(transaction, bakeId);
        await deleteBake(transaction, bakeId);
        return bake;
      });
      if (!deletedBake) return;
      goBack();
      reloadScope(queryClient, 'journal');
      offerUndo(deletedBake, t('bakes.detail.deleted'));
    } catch {
      showSaveError();
    }
  };
}
