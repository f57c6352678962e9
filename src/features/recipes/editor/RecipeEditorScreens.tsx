import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteDraft } from '@/db/drafts';
import { findRecipe } from '@/db/recipes';
import { CreationGate } from '@/features/tier/gates';
import { useDatabaseMutation, useDatabaseQuery } from '@/state/queries';
import { QueryPage } from '@/ui/QueryPage';

import { buildDraftKey, findRecipeDraft } from './recipeDraft';
import { RecipeEditor } from './RecipeEditor';

export function NewRecipeScreen(): ReactNode {
  return (
    <CreationGate kind="recipes">
      <EditorLoader recipeId={null} />
    </CreationGate>
  );
}

export function EditRecipeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorLoader recipeId={id} />;
}

function EditorLoader({ recipeId }: { recipeId: string | null }): ReactNode {
  const query = useDatabaseQuery(['editor', 'recipe', recipeId], async (database) => {
    const recipe = recipeId === null ? null : await findRecipe(database, recipeId);
    if (recipeId !== null && recipe === null) return null;
    return { recipe, draft: await findRecipeDraft(database, recipeId) };
  });
  const draftDeletion = useDatabaseMutation('journal', (database) =>
    deleteDraft(database, buildDraftKey(recipeId)),
  );

  return (
    <QueryPage query={query} notFoundKind="recipe">
      {({ recipe, draft }) => (
        <RecipeEditor
          // Starting over mounts a new form.
          key={String(draftDeletion.isSuccess)}
          recipe={recipe}
          draft={draftDeletion.isSuccess ? null : draft}
          onStartOver={() => draftDeletion.mutate()}
        />
      )}
    </QueryPage>
  );
}
