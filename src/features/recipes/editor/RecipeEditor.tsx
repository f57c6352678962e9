import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, type FieldPath } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { writeRecipes } from '@/db/recipes';
import { RestoredDraftBanner } from '@/features/forms/RestoredDraftBanner';
import { useEditorSession } from '@/features/forms/useEditorSession';
import { t } from '@/i18n';
import { createId } from '@/lib/ids';
import type { Recipe } from '@/lib/recipe';
import { useFormatter, useServices } from '@/state/appContext';
import { reloadScope } from '@/state/queries';
import { useSettingsStore } from '@/state/settings';
import { Button } from '@/ui/Button';
import { FormBody, FormToolbar } from '@/ui/FormBody';
import { StackHeader } from '@/ui/Headers';
import { Page, PageFooter } from '@/ui/Page';

import {
  createBlankValues,
  toRecipeValues,
  type RecipeFields,
  type RecipeValues,
} from './formValues';
import { IngredientsEditor } from './IngredientsEditor';
import { NotesField, OverviewFields } from './OverviewFields';
import { buildDraftKey } from './recipeDraft';
import { createRecipeSchema } from './recipeSchema';
import { StagesEditor } from './StagesEditor';

interface RecipeEditorProps {
  /** Null for a new recipe. */
  recipe: Recipe | null;
  draft: RecipeValues | null;
  onStartOver: () => void;
}

export function RecipeEditor({ recipe, draft, onStartOver }: RecipeEditorProps): ReactNode {
  const formatter = useFormatter();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const preferredUnit = useSettingsStore((settings) => settings.tempUnit);
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [recipeId] = useState(() => recipe?.id ?? createId());
  const [schema] = useState(() => createRecipeSchema(formatter.decimalSeparator));
  const [defaultValues] = useState(
    () => draft ?? (recipe ? toRecipeValues(recipe, formatter) : createBlankValues(preferredUnit)),
  );
  const form = useForm<RecipeValues, unknown, RecipeFields>({
    defaultValues,
    resolver: standardSchemaResolver(schema),
    // The library follows registration order, which is not screen order once rows are added.
    shouldFocusError: false,
  });

  const session = useEditorSession({
    form,
    draftKey: buildDraftKey(recipe?.id ?? null),
    isDraftRestored: draft !== null,
    write: (transaction, fields) => {
      const updatedAt = new Date(clock.getNow()).toISOString();
      const createdAt = recipe?.createdAt ?? updatedAt;
      return writeRecipes(transaction, [{ ...fields, id: recipeId, createdAt, updatedAt }]);
    },

    onSaved: () => {
      if (recipe) router.dismissTo(`/recipes/${recipeId}`);
      else router.replace(`/recipes/${recipeId}`);
    },
    onDiscarded: () => reloadScope(queryClient, 'journal'),
  });

  function submitRecipe(): void {
    Keyboard.dismiss();
    // Focusing a field scrolls it into view.
    const firstIssue = schema.safeParse(form.getValues()).error?.issues[0];
    if (firstIssue) form.setFocus(firstIssue.path.join('.') as FieldPath<RecipeValues>);
    session.submit();
  }

  return (
    <Page>
      <StackHeader
        isDismissal
        label={recipe?.name}
        title={recipe ? t('recipes.editor.editTitle') : t('recipes.editor.newTitle')}
      />
      <FormBody ref={scrollViewRef}>
        {draft && <RestoredDraftBanner onStartOver={onStartOver} />}
        <OverviewFields form={form} focusesName={!recipe && !draft} />
        <IngredientsEditor form={form} />
        <StagesEditor form={form} scrollableRef={scrollViewRef} />
        <NotesField form={form} />
      </FormBody>
      <PageFooter>
        <Button label={t('recipes.editor.save')} onPress={submitRecipe} />
      </PageFooter>
      <FormToolbar />
      {session.discardDialog}
    </Page>
  );
}
