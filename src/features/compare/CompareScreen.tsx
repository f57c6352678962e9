import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { memo, useEffect, type ReactNode } from 'react';

import { t } from '@/i18n';
import { hasDeletedRecipe, type Bake } from '@/lib/bake';
import type { Recipe } from '@/lib/recipe';
import { useDatabaseQuery } from '@/state/queries';
import { StackHeader } from '@/ui/Headers';
import { goBack } from '@/ui/navigation';
import { Page } from '@/ui/Page';
import { QueryPage } from '@/ui/QueryPage';
import { StatusView } from '@/ui/StatusView';

import { ComparisonPage } from './ComparisonPage';
import { loadComparison, type ComparisonRequest } from './loadComparison';
import { TooFewBakesView } from './TooFewBakesView';

export const CompareScreen = memo(function CompareScreen(): ReactNode {
  const { recipeId, bakeId, baselineId, targetId } = useLocalSearchParams<ComparisonRequest>();
  const request = { recipeId, bakeId, baselineId, targetId };
  const query = useDatabaseQuery(
    ['journal', 'comparison', request],
    (database) => loadComparison(database, request),
    { keepsPreviousData: true },
  );

  // With the recipe in the route, the screen stays usable if the bake that opened it is deleted.
  const loadedRecipeId = query.data && 'recipe' in query.data ? query.data.recipe.id : undefined;
  useEffect(() => {
    if (loadedRecipeId && !recipeId) router.setParams({ recipeId: loadedRecipeId });
  }, [loadedRecipeId, recipeId]);

  return (
    <QueryPage query={query} notFoundKind={bakeId ? 'bake' : 'recipe'}>
      {(loaded) => {
        if (loaded.status === 'ready') return <ComparisonPage {...loaded} />;
        if (loaded.status === 'unlinked') return <UnlinkedBakePage bake={loaded.bake} />;
        return <TooFewBakesPage recipe={loaded.recipe} status={loaded.status} />;
      }}
    </QueryPage>
  );
});

function TooFewBakesPage(props: { recipe: Recipe; status: 'noBakes' | 'oneBake' }): ReactNode {
  return (
    <Page>
      <StackHeader label={t('compare.title')} title={props.recipe.name} />
      <TooFewBakesView
        recipe={props.recipe}
        title={t(`compare.state.${props.status}.title`)}
        message={t(`compare.state.${props.status}.message`)}
      />
    </Page>
  );
}

function UnlinkedBakePage({ bake }: { bake: Bake }): ReactNode {
  const state = hasDeletedRecipe(bake) ? 'deletedRecipe' : 'noRecipe';
  const editAction = {
    label: t('compare.state.editBake'),
    onPress: () => router.push(`/bakes/${bake.id}/edit`),
  };
  return (
    <Page>
      <StackHeader label={t('compare.title')} title={bake.snapshot.name} />
      <StatusView
        icon={Unlink}
        title={t(`compare.state.${state}.title`)}
        message={t(`compare.state.${state}.message`)}
        action={state === 'noRecipe' ? editAction : { label: t('common.done'), onPress: goBack }}
      />
    </Page>
  );
}
