import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormulaTotals } from '@/features/recipes/FormulaTotals';
import { t } from '@/i18n';
import { resolveBakedRecipe, type BakeSetup } from '@/lib/bake';
import { computeBakerPercentages } from '@/lib/formula';
import type { Ingredient } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';

import { formatStageMinutes } from '../stageText';

/** The weights, temperature and times that were actually used. */
export function BakedRecipe({ setup }: { setup: BakeSetup }): ReactNode {
  const formatter = useFormatter();
  const { ingredients, stages, ovenTemp, tempUnit } = resolveBakedRecipe(setup);
  const hasMethod = ovenTemp !== null || stages.length > 0;
  if (ingredients.length === 0 && !hasMethod) return null;

  return (
    <>
      <SectionHeader title={t('bakes.detail.bakedTitle')} />
      {ingredients.length > 0 && <BakedIngredients ingredients={ingredients} />}
      {hasMethod && (
        <RowCard>
          {ovenTemp !== null && (
            <ValueRow
              name={t('bakes.oven')}
              value={formatter.formatTemperature(ovenTemp, tempUnit)}
            />
          )}
          {stages.map(({ id, name, minutes }) => (
            <ValueRow key={id} name={name} value={formatStageMinutes(minutes, formatter)} />
          ))}
        </RowCard>
      )}
    </>
  );
}

function BakedIngredients({ ingredients }: { ingredients: Ingredient[] }): ReactNode {
  const { formatGrams, formatPercent } = useFormatter();
  const percentTexts = computeBakerPercentages(ingredients)?.map(formatPercent);
  return (
    <RowCard>
      {ingredients.map(({ id, name, grams }, index) => (
        <ValueRow key={id} name={name} value={formatGrams(grams)} percent={percentTexts?.[index]} />
      ))}
      <FormulaTotals ingredients={ingredients} />
    </RowCard>
  );
}

function ValueRow(props: { name: string; value: string; percent?: string }): ReactNode {
  const { name, value, percent } = props;
  return (
    <Row accessibilityLabel={[name, value, percent].filter(Boolean).join(', ')}>
      <AppText style={layout.grow}>{name}</AppText>
      <AppText variant="number">{value}</AppText>
      {percent !== undefined && (
        <AppText variant="number" color="primary" align="right" style={styles.percent}>
          {percent}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 60 },
});
