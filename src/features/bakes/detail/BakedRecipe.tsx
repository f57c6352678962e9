import type { ReactNode } from 'react';

import { FormulaTotals } from '@/features/recipes/FormulaTotals';
import { t } from '@/i18n';
import { resolveBakedRecipe, type BakeSetup } from '@/lib/bake';
import { computeBakerPercentages } from '@/lib/formula';
import type { Ingredient } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { ValueRow } from '@/ui/ValueRow';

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
