import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { RecipeChoice } from '@/db/recipeChoices';
import { findRecipe } from '@/db/recipes';
import { listCategoryChoices } from '@/features/recipes/categoryChoices';
import { t } from '@/i18n';
import { createUnmodifiedSetup } from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { useDatabase, useFormatter } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { RowCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ActionRow } from '@/ui/Row';

import { RecipePickerSheet } from '../RecipePickerSheet';
import { toMeasurements, type BakeForm, type BakeFormValues } from './bakeFormValues';
import { FormTextField } from './FormTextField';
import { linkRecipe } from './linkRecipe';

/** Returns whether changing the recipe would replace values that cannot be looked up again. */
function hasOwnMeasurements(values: BakeFormValues, formatter: Formatter): boolean {
  const { snapshot, weights, ovenTemp, durations } = values;
  if (values.isPastSnapshot && snapshot.ingredients.length > 0) return true;
  const prefilled = toMeasurements(createUnmodifiedSetup(snapshot), formatter);
  return JSON.stringify({ weights, ovenTemp, durations }) !== JSON.stringify(prefilled);
}

/** Links the bake to a recipe, or takes a name and a category for a bake that has none. */
export function RecipeField({ form }: { form: BakeForm }): ReactNode {
  const { control } = form;
  const database = useDatabase();
  const formatter = useFormatter();
  const [recipeId, snapshot] = useWatch({ control, name: ['recipeId', 'snapshot'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unconfirmedLink, setUnconfirmedLink] = useState<{ choice: RecipeChoice | null } | null>(
    null,
  );
  const isLinked = recipeId !== null;

  async function applyChoice(choice: RecipeChoice | null): Promise<void> {
    setUnconfirmedLink(null);
    try {
      const recipe = choice && (await findRecipe(database, choice.id));
      form.reset(linkRecipe(form.getValues(), recipe, formatter), { keepDefaultValues: true });
    } catch {
      showNotice({ message: t('common.error.loadTitle') });
    }
  }

  function selectChoice(choice: RecipeChoice | null): void {
    if ((choice?.id ?? null) === recipeId) return;
    if (hasOwnMeasurements(form.getValues(), formatter)) setUnconfirmedLink({ choice });
    else void applyChoice(choice);
  }

  return (
    <>
      <RowCard>
        <ActionRow
          icon={BookOpen}
          title={isLinked ? snapshot.name : t('bakes.editor.recipe.choose')}
          description={t(
            isLinked ? 'bakes.editor.recipe.change' : 'bakes.editor.recipe.chooseHint',
          )}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowCard>
      {!isLinked && (
        <>
          <FormTextField
            control={control}
            name="snapshot.name"
            label={t('bakes.editor.recipe.name')}
            placeholder={t('bakes.editor.recipe.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          <ChipGroup
            isScrollable
            accessibilityLabel={t('bakes.editor.recipe.category')}
            choices={listCategoryChoices()}
            value={snapshot.category}
            onChange={(value) => form.setValue('snapshot.category', value, { shouldDirty: true })}
          />
        </>
      )}
      {isPickerOpen && (
        <RecipePickerSheet
          title={t('bakes.editor.recipe.choose')}
          noneLabel={t('bakes.editor.recipe.none')}
          selectedRecipeId={recipeId}
          onSelect={selectChoice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {unconfirmedLink && (
        <ConfirmDialog
          title={t('bakes.editor.recipe.replaceTitle')}
          message={t('bakes.editor.recipe.replaceMessage')}
          actions={[
            {
              label: t('bakes.editor.recipe.replace'),
              onPress: () => applyChoice(unconfirmedLink.choice),
            },
          ]}
          onCancel={() => setUnconfirmedLink(null)}
        />
      )}
    </>
  );
}
