import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { t } from '@/i18n';
import { RATING_RANGE } from '@/lib/limits';
import type { RecipeTotals } from '@/lib/statistics';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { Row } from '@/ui/Row';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

const BAR_HEIGHT = 8;

export function TopRecipesSection({ recipes }: { recipes: RecipeTotals[] }): ReactNode {
  if (recipes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('statistics.top.title')} />
      <RowCard>
        {recipes.map((recipe, index) => (
          <TopRecipeRow key={recipe.id} recipe={recipe} rank={index + 1} />
        ))}
      </RowCard>
    </>
  );
}

function TopRecipeRow({ recipe, rank }: { recipe: RecipeTotals; rank: number }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const average = formatter.formatOneDecimal(recipe.averageRating);
  const bakes = formatBakeCount(recipe.bakeCount, formatter);
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Touchable
      accessibilityLabel={t('statistics.top.row', { rank, recipe: recipe.name, average, bakes })}
      onPress={() => router.push(`/recipes/${recipe.id}`)}
    >
      <Row>
        <AppText variant="numberLarge" color="onSurfaceVariant">
          {rank}
        </AppText>
        <View style={[layout.grow, layout.tightStack]}>
          <View style={layout.row}>
            <AppText variant="bodyStrong" numberOfLines={2} style={layout.grow}>
              {recipe.name}
            </AppText>
            <Stars filledCount={1} totalCount={1} />
            <AppText variant="number">{average}</AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...bar} width="100%" fill={colors.surfaceVariant} />
            <Rect
              {...bar}
              width={`${(100 * recipe.averageRating) / RATING_RANGE.max}%`}
              fill={colors.primary}
            />
          </Svg>
          <AppText variant="small" color="onSurfaceVariant">
            {bakes}
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
}
