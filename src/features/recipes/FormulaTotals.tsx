import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { computeHydration, sumFlourGrams, sumGrams } from '@/lib/formula';
import type { Ingredient } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Row';

type TypedWeight = Pick<Ingredient, 'grams' | 'isFlour' | 'role'>;

interface FormulaTotalsProps {
  ingredients: TypedWeight[];
  /** The weights before scaling, so that rounding to whole grams cannot move the hydration. */
  unscaledIngredients?: TypedWeight[];
  showsFlourPercent?: boolean;
}

/** The last row of an ingredient card: flour, hydration and total weight. */
export function FormulaTotals({
  ingredients,
  unscaledIngredients = ingredients,
  showsFlourPercent = false,
}: FormulaTotalsProps): ReactNode {
  const { formatGrams, formatPercent } = useFormatter();
  const flourGrams = sumFlourGrams(ingredients);
  const hydration = computeHydration(unscaledIngredients);
  const flourSuffix = showsFlourPercent ? ` · ${t('recipes.totals.wholeFlour')}` : '';
  return (
    <Row fill="surfaceVariant" style={styles.row}>
      {flourGrams > 0 && (
        <Total label={t('recipes.totals.flour')} value={formatGrams(flourGrams) + flourSuffix} />
      )}
      {hydration !== null && (
        <Total label={t('recipes.totals.hydration')} value={formatPercent(hydration)} />
      )}
      <Total label={t('recipes.totals.total')} value={formatGrams(sumGrams(ingredients))} />
    </Row>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <AppText variant="small" color="onSurfaceVariant">
      {label} <AppText variant="smallStrong">{value}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
