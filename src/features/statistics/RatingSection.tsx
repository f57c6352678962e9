import { useState, type ReactNode } from 'react';

import type { RatingHistory } from '@/db/statistics';
import { t } from '@/i18n';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { SelectField } from '@/ui/SelectField';

import { BakedRecipeSheet } from './BakedRecipeSheet';
import { RatingChart } from './RatingChart';
import { getRatingCaption } from './statisticsText';

interface RatingSectionProps {
  /** Null when no bake is linked to a recipe. */
  history: RatingHistory | null;
  onSelectRecipe: (recipeId: string) => void;
}

export function RatingSection({ history, onSelectRecipe }: RatingSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('statistics.rating.title')} />
      {history ? (
        <Card style={layout.stack}>
          <SelectField
            label={t('statistics.rating.recipe')}
            value={history.recipe.name}
            onPress={() => setIsSheetOpen(true)}
          />
          <RatingChart history={history} />
          <AppText variant="small" color="onSurfaceVariant">
            {getRatingCaption(history)}
          </AppText>
        </Card>
      ) : (
        <Banner message={t('statistics.rating.noRecipes')} />
      )}
      {history && isSheetOpen && (
        <BakedRecipeSheet
          selectedId={history.recipe.id}
          onSelect={onSelectRecipe}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
