import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompareSummaryCard } from '@/features/compare/CompareSummaryCard';
import { ReplayBanner } from '@/features/compare/ReplayBanner';
import { StageList } from '@/features/timers/StageList';
import { t } from '@/i18n';
import { createUnmodifiedSetup, resolveBakedRecipe, type Bake } from '@/lib/bake';
import { sumBy } from '@/lib/numbers';
import type { Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card, RowCard } from '@/ui/Card';
import { SectionHeader, StackHeader } from '@/ui/Headers';
import { Page, PageBody, PageFooter } from '@/ui/Page';
import { ActionRow } from '@/ui/Row';

import { IngredientsSection } from './IngredientsSection';
import { RecipeMenu } from './RecipeMenu';

export interface RecipeDetailProps {
  recipe: Recipe;
  bakeCount: number;
  /** A bake of `recipe` whose weights, times and temperature show in place of the recipe's. */
  sourceBake: Bake | null;
}

export function RecipeDetail({ recipe, bakeCount, sourceBake }: RecipeDetailProps): ReactNode {
  const { formatDuration, formatNumber, formatTemperature } = useFormatter();
  const [factor, setFactor] = useState(1);

  const setup = sourceBake ?? createUnmodifiedSetup(recipe);
  const { ovenTemp, tempUnit, stages: allStages } = resolveBakedRecipe(setup);
  const stages = allStages.filter((stage) => stage.minutes > 0);
  const totalTime = formatDuration(sumBy(stages, (stage) => stage.minutes));
  const logBakePath = buildLogBakePath(recipe.id, factor, sourceBake);
  const openEditor = (): void => router.navigate(`/recipes/${recipe.id}/edit`);

  const factorText =
    factor === 1 ? '' : t('recipes.scale.factor', { factor: formatNumber(factor) });
  const headerTexts = [
    t(`common.category.${recipe.category}`),
    `${recipe.yieldText} ${factorText}`.trim(),
    ovenTemp === null ? '' : formatTemperature(ovenTemp, tempUnit),
  ];

  return (
    <Page>
      <StackHeader
        label={headerTexts.filter(Boolean).join(' · ')}
        title={recipe.name}
        trailing={<RecipeMenu recipe={recipe} bakeCount={bakeCount} onEdit={openEditor} />}
      />
      <PageBody>
        {sourceBake ? (
          <ReplayBanner recipe={recipe} sourceBake={sourceBake} />
        ) : (
          <CompareSummaryCard recipeId={recipe.id} />
        )}
        <IngredientsSection
          setup={setup}
          factor={factor}
          onFactorChange={setFactor}
          onEdit={openEditor}
        />
        {stages.length > 0 && (
          <>
            <SectionHeader
              title={t('recipes.sections.stages')}
              trailing={
                <AppText variant="small" color="onSurfaceVariant">
                  {t('recipes.detail.totalTime', { duration: totalTime })}
                </AppText>
              }
            />
            <StageList
              recipeId={recipe.id}
              recipeName={recipe.name}
              stages={stages}
              logBakePath={logBakePath}
            />
          </>
        )}
        {stages.length === 0 && !sourceBake && (
          <RowCard>
            <ActionRow
              icon={Plus}
              title={t('recipes.detail.addStages')}
              description={t('recipes.detail.addStagesHint')}
              onPress={openEditor}
            />
          </RowCard>
        )}
        {recipe.notes !== '' && (
          <>
            <SectionHeader title={t('recipes.sections.notes')} />
            <Card tone="muted">
              <AppText selectable>{recipe.notes}</AppText>
            </Card>
          </>
        )}
      </PageBody>
      <PageFooter>
        <View style={styles.footerRow}>
          <Button
            variant="secondary"
            icon={History}
            label={t('recipes.detail.history')}
            onPress={() => router.navigate(`/recipes/${recipe.id}/history`)}
            style={styles.historyButton}
          />
          <Button
            label={t('recipes.detail.logBake')}
            onPress={() => router.navigate(logBakePath)}
            style={styles.logButton}
          />
        </View>
      </PageFooter>
    </Page>
  );
}

function buildLogBakePath(recipeId: string, factor: number, sourceBake: Bake | null): string {
  const parameters = new URLSearchParams({ recipeId });
  if (factor !== 1) parameters.set('factor', String(factor));
  if (sourceBake) parameters.set('sourceBakeId', sourceBake.id);
  return `/bakes/new?${parameters.toString()}`;
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  historyButton: { flexGrow: 1 },
  logButton: { flexGrow: 4 },
});
