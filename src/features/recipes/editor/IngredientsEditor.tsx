import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { readGrams } from '@/features/forms/fieldReaders';
import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';

import { FormulaTotals } from '../FormulaTotals';
import { resolveIngredientType, type RecipeForm } from './formValues';
import { IngredientFields } from './IngredientFields';
import { useFormRows } from './useFormRows';

export function IngredientsEditor({ form }: { form: RecipeForm }): ReactNode {
  const { rowKeys, actions } = useFormRows(form, 'ingredients');
  return (
    <>
      <View style={layout.tightStack}>
        <SectionHeader title={t('recipes.sections.ingredients')} />
        <AppText variant="small" color="onSurfaceVariant">
          {t('recipes.ingredient.hint')}
        </AppText>
      </View>
      <RowCard>
        <View style={styles.rows}>
          {rowKeys.map((rowKey, index) => (
            <IngredientFields
              key={rowKey}
              form={form}
              actions={actions}
              index={index}
              isLast={index === rowKeys.length - 1}
            />
          ))}
        </View>
        <TypedTotals form={form} />
      </RowCard>
    </>
  );
}

/** A component of its own, so that a keystroke renders the totals and not every row. */
function TypedTotals({ form }: { form: RecipeForm }): ReactNode {
  const { decimalSeparator } = useFormatter();
  const rows = useWatch({ control: form.control, name: 'ingredients' });
  const ingredients = rows.flatMap((row) => {
    const grams = readGrams(row.grams, decimalSeparator);
    return grams.error === undefined ? [{ grams: grams.value, ...resolveIngredientType(row) }] : [];
  });
  return <FormulaTotals ingredients={ingredients} />;
}

const styles = StyleSheet.create({ rows: { paddingVertical: spacing.xs } });
