import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RecipeChoice } from '@/db/recipeChoices';
import { t } from '@/i18n';
import { RATING_RANGE } from '@/lib/limits';
import { Chip } from '@/ui/Chip';
import { ChoiceSheet } from '@/ui/ChoiceSheet';
import { layout } from '@/ui/layout';

import { RecipePickerSheet } from '../RecipePickerSheet';

export interface LogFilter {
  recipe: RecipeChoice | null;
  minRating: number | null;
}

export const NO_FILTER: LogFilter = { recipe: null, minRating: null };

const MIN_RATINGS = [null, 5, 4, 3, 2];

function describeMinRating(rating: number | null): string {
  if (rating === null) return t('bakes.log.anyRating');
  if (rating === RATING_RANGE.max) return t('bakes.log.topRating');
  return t('bakes.log.minRating', { rating });
}

interface LogFiltersProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export function LogFilters({ filter, onChange }: LogFiltersProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'recipe' | 'rating' | null>(null);
  const recipeLabel = filter.recipe?.name ?? t('bakes.log.allRecipes');
  const ratingLabel = describeMinRating(filter.minRating);

  return (
    <View style={layout.wrappingRow}>
      <Chip
        label={recipeLabel}
        accessibilityLabel={`${t('bakes.log.recipeFilter')}: ${recipeLabel}`}
        trailingIcon={ChevronDown}
        isSelected={filter.recipe !== null}
        onPress={() => setOpenSheet('recipe')}
      />
      <Chip
        label={ratingLabel}
        accessibilityLabel={`${t('bakes.log.ratingFilter')}: ${ratingLabel}`}
        trailingIcon={ChevronDown}
        isSelected={filter.minRating !== null}
        onPress={() => setOpenSheet('rating')}
      />
      {openSheet === 'recipe' && (
        <RecipePickerSheet
          title={t('bakes.log.recipeFilter')}
          noneLabel={t('bakes.log.allRecipes')}
          selectedRecipeId={filter.recipe?.id ?? null}
          onSelect={(recipe) => onChange({ ...filter, recipe })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'rating' && (
        <ChoiceSheet
          title={t('bakes.log.ratingFilter')}
          choices={MIN_RATINGS.map((value) => ({ value, label: describeMinRating(value) }))}
          value={filter.minRating}
          onChange={(minRating) => onChange({ ...filter, minRating })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
