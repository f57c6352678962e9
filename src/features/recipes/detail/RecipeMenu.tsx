import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { deleteRecipe } from '@/db/recipes';
import { t } from '@/i18n';
import type { Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { useDatabaseMutation } from '@/state/queries';
import { ActionSheet } from '@/ui/ActionSheet';
import { IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface RecipeMenuProps {
  recipe: Recipe;
  bakeCount: number;
  onEdit: () => void;
}

export function RecipeMenu({ recipe, bakeCount, onEdit }: RecipeMenuProps): ReactNode {
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={recipe.name}
          onClose={closeOverlay}
          actions={[
            { label: t('recipes.detail.edit'), icon: Pencil, onPress: onEdit },
            {
              label: t('recipes.delete.action'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setOverlay('deletion'),
            },
          ]}
        />
      )}
      {overlay === 'deletion' && (
        <DeletionDialog recipe={recipe} bakeCount={bakeCount} onCancel={closeOverlay} />
      )}
    </>
  );
}

type DeletionDialogProps = Omit<RecipeMenuProps, 'onEdit'> & { onCancel: () => void };

function DeletionDialog({ recipe, bakeCount: count, onCancel }: DeletionDialogProps): ReactNode {
  const { formatCount } = useFormatter();
  const { name } = recipe;
  const deletion = useDatabaseMutation('journal', (database, bakeHandling: 'keep' | 'delete') =>
    deleteRecipe(database, recipe.id, bakeHandling),
  );

  function confirmDeletion(bakeHandling: 'keep' | 'delete'): void {
    deletion.mutate(bakeHandling, {
      onSuccess: () => {
        // The screens behind this one may show the recipe's bakes, which may be gone too.
        router.dismissTo('/');
        showNotice({ message: t('recipes.delete.done', { name }) });
      },
    });
  }

  if (count === 0) {
    return (
      <ConfirmDialog
        title={t('recipes.delete.title')}
        message={t('recipes.delete.message', { name })}
        actions={[
          { label: t('common.delete'), variant: 'danger', onPress: () => confirmDeletion('keep') },
        ]}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('recipes.delete.bakesTitle', { count, total: formatCount(count) })}
      message={t('recipes.delete.bakesMessage', { name })}
      actions={[
        {
          label: t('recipes.delete.keepBakes', { count }),
          variant: 'secondary',
          onPress: () => confirmDeletion('keep'),
        },
        {
          label: t('recipes.delete.deleteBakes', { count }),
          variant: 'danger',
          onPress: () => confirmDeletion('delete'),
        },
      ]}
      onCancel={onCancel}
    />
  );
}
