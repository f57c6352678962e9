import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompareSummaryCard } from '@/features/compare/CompareSummaryCard';
import { ReplayBanner } from '@/features/compare/ReplayBanner';
import { StageList } from '@/features/timers/StageList';
import { t } from '@/i18n';
import { createUnmodifiedSetup, resolveBakedRecipe, type Bake } from '@/lib/bake';
import { sumBy } from '@/lib/numbers';
import type { Recipe, Stage } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeader, StackHeader } from '@/ui/Headers';
import { Page, PageBody, PageFooter } from '@/ui/Page';

import { IngredientsSection } from './IngredientsSection';
import { RecipeMenu } from './RecipeMenu';

// A longer yield would push the oven temperature out of the header's two lines.
const MAX_HEADER_YIELD_LENGTH = 16;
const NO_BREAK_SPACE = '\u00a0';

export interface RecipeDetailProps {
  recipe: Recipe;
  bakeCount: number;
  /** A bake of `recipe` whose weights, times and temperature show in place of the recipe's. */
  sourceBake: Bake | null;
}

export function RecipeDetail({ recipe, bakeCount, sourceBake }: RecipeDetailProps): ReactNode {
  const { formatNumber, formatTemperature } = useFormatter();
  const [factor, setFactor] = useState(1);

  const setup = sourceBake ?? createUnmodifiedSetup(recipe);
  const { ovenTemp, tempUnit, stages: allStages } = resolveBakedRecipe(setup);
  const stages = allStages.filter((stage) => stage.minutes > 0);
  const logBakePath = buildLogBakePath(recipe.id, factor, sourceBake);
  const openEditor = (): void => router.navigate(`/recipes/${recipe.id}/edit`);

  const factorText =
    factor === 1 ? '' : t('recipes.scale.factor', { factor: formatNumber(factor) });
  const yieldText = `${recipe.yieldText} ${factorText}`.trim();
  const isYieldInHeader = recipe.yieldText.length <= MAX_HEADER_YIELD_LENGTH;
  const headerTexts = [
    t(`common.category.${recipe.category}`),
    isYieldInHeader && yieldText,
    ovenTemp !== null && formatTemperature(ovenTemp, tempUnit).replace(' ', NO_BREAK_SPACE),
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
        {!isYieldInHeader && (
          <AppText color="onSurfaceVariant">{t('recipes.detail.makes', { yieldText })}</AppText>
        )}
        <IngredientsSection
          setup={setup}
          factor={factor}
          onFactorChange={setFactor}
          onEdit={openEditor}
        />
        <SectionHeader
          title={t('recipes.sections.stages')}
          trailing={<TotalTime stages={stages} />}
        />
        <StageList
          recipeId={recipe.id}
          recipeName={recipe.name}
          stages={stages}
          logBakePath={logBakePath}
        />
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

function TotalTime({ stages }: { stages: Stage[] }): ReactNode {
  const { formatDuration } = useFormatter();
  if (stages.length === 0) return null;
  const duration = formatDuration(sumBy(stages, (stage) => stage.minutes));
  return (
    <AppText variant="small" color="onSurfaceVariant">
      {t('recipes.detail.totalTime', { duration })}
    </AppText>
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
