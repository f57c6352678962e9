import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { listModificationTexts, type Bake } from '@/lib/bake';
import { adoptBake, listChanges } from '@/lib/compare';
import { RATING_RANGE } from '@/lib/limits';
import type { Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';

import { AdoptBakeSheet, compareRecipes } from './AdoptBakeSheet';

function showSavedRecipe(): void {
  router.setParams({ sourceBakeId: undefined });
}

/** Shown while Recipe detail has a past bake's values in place of the recipe's. */
export function ReplayBanner(props: { recipe: Recipe; sourceBake: Bake }): ReactNode {
  const { recipe, sourceBake } = props;
  const { formatDay } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const adoptedRecipe = adoptBake(recipe, sourceBake);
  const comparison = compareRecipes(recipe, adoptedRecipe);
  const differsFromRecipe = listChanges(comparison).length > 0;
  const modificationTexts = listModificationTexts(sourceBake.modifications);

  return (
    <Card tone="highlight" style={styles.card}>
      <View style={styles.header}>
        <View style={[layout.grow, layout.tightStack]}>
          <AppText variant="label" color="onHighlightVariant">
            {t('compare.replay.label')}
          </AppText>
          <AppText variant="cardTitle" color="onHighlight">
            {t('compare.replay.title', { day: formatDay(sourceBake.bakedAt) })}
          </AppText>
          <Stars
            filledCount={sourceBake.rating}
            totalCount={RATING_RANGE.max}
            color="onHighlight"
            emptyColor="onHighlightVariant"
          />
        </View>
        <IconButton icon={X} label={t('compare.replay.showRecipe')} onPress={showSavedRecipe} />
      </View>
      <AppText color="onHighlight">
        {t('compare.replay.message')}
        {!differsFromRecipe && ` ${t('compare.replay.matchesRecipe')}`}
      </AppText>
      {modificationTexts.length > 0 && (
        <AppText variant="bodyStrong" color="onHighlight">
          {modificationTexts.map((text) => `• ${text}`).join('\n')}
        </AppText>
      )}
      {differsFromRecipe && (
        <Button
          variant="secondary"
          label={t('compare.replay.adopt')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <AdoptBakeSheet
          adoptedRecipe={adoptedRecipe}
          comparison={comparison}
          hasModificationTexts={modificationTexts.length > 0}
          onAdopted={showSavedRecipe}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', gap: spacing.md },
});
