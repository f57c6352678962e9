import type { ReactNode } from 'react';

import { saveRecipe } from '@/db/recipes';
import { t } from '@/i18n';
import { createUnmodifiedSetup } from '@/lib/bake';
import { compareBakes, toBakeValues, type BakeComparison } from '@/lib/compare';
import { MAX_INGREDIENT_COUNT } from '@/lib/limits';
import type { Recipe } from '@/lib/recipe';
import { useFormatter, useServices } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { useDatabaseMutation } from '@/state/queries';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';

import { buildRowDisplay } from './rowDisplay';
import { ComparedValueRow, TableHeader } from './TableRows';

export function compareRecipes(current: Recipe, adopted: Recipe): BakeComparison {
  return compareBakes(
    toBakeValues(createUnmodifiedSetup(current)),
    toBakeValues(createUnmodifiedSetup(adopted)),
  );
}

interface AdoptBakeSheetProps {
  adoptedRecipe: Recipe;
  /** The saved recipe against `adoptedRecipe`. */
  comparison: BakeComparison;
  hasModificationTexts: boolean;
  onAdopted: () => void;
  onClose: () => void;
}

/** Lists what a bake would change in its recipe, and asks before it updates the recipe. */
export function AdoptBakeSheet({ adoptedRecipe, ...props }: AdoptBakeSheetProps): ReactNode {
  const formatter = useFormatter();
  const { clock } = useServices();
  const mutation = useDatabaseMutation('journal', (database) =>
    saveRecipe(database, { ...adoptedRecipe, updatedAt: new Date(clock.getNow()).toISOString() }),
  );
  const { batchFactor, rows } = props.comparison;
  const labels = {
    baseline: t('compare.replay.currentColumn'),
    target: t('compare.replay.newColumn'),
  };
  const ingredientCount = adoptedRecipe.ingredients.length;
  const isUsable = ingredientCount > 0 && ingredientCount <= MAX_INGREDIENT_COUNT;

  function updateRecipe(): void {
    mutation.mutate(undefined, {
      onSuccess: () => {
        showNotice({ message: t('compare.replay.updated') });
        props.onAdopted();
      },
    });
  }

  return (
    <Sheet title={t('compare.replay.adoptTitle')} onClose={props.onClose}>
      <AppText color="onSurfaceVariant">{t('compare.replay.adoptMessage')}</AppText>
      <RowCard>
        <TableHeader title={adoptedRecipe.name} labels={labels} />
        {rows
          .filter((row) => row.kind !== 'modification')
          .filter((row) => row.status !== 'unchanged')
          .map((row) => (
            <ComparedValueRow
              key={row.key}
              row={buildRowDisplay(row, batchFactor, formatter)}
              labels={labels}
            />
          ))}
      </RowCard>
      {props.hasModificationTexts && <Banner message={t('compare.replay.textsStay')} />}
      {!isUsable && (
        <Banner
          tone="error"
          message={t('compare.replay.unusable', { max: MAX_INGREDIENT_COUNT })}
        />
      )}
      <Button
        label={t('compare.replay.confirm')}
        isDisabled={!isUsable}
        isBusy={mutation.isPending}
        onPress={updateRecipe}
      />
    </Sheet>
  );
}
