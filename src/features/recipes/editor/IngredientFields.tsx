import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { bindNarrowField, bindNextKey } from '@/features/forms/bindField';
import { t } from '@/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { spacing } from '@/theme';
import { layout } from '@/ui/layout';
import { FieldError, NumberField, TextField } from '@/ui/TextField';

import { IngredientTag } from './IngredientTag';
import { BlankTag } from './RowTag';
import type { FormRowProps } from './useFormRows';

// Both widths grow with the system text size, until the row wraps.
const MIN_NAME_WIDTH = 100;
const GRAMS_WIDTH = 90;
const FIELD_GAP = 6;

export const IngredientFields = memo(function IngredientFields({
  form,
  actions,
  index,
  isLast,
}: FormRowProps): ReactNode {
  const { control } = form;
  const { fontScale } = useWindowDimensions();
  const rules = { onChange: actions.ensureBlankRow };
  const name = useController({ control, name: `ingredients.${index}.name`, rules });
  const grams = useController({ control, name: `ingredients.${index}.grams`, rules });
  const number = index + 1;

  // Next on the blank row ends the list.
  const focusAfterName = (): void =>
    form.setFocus(isLast ? 'stages.0.name' : `ingredients.${index}.grams`);
  const focusAfterGrams = (): void =>
    form.setFocus(isLast ? 'stages.0.name' : `ingredients.${index + 1}.name`);

  return (
    <View style={[layout.tightStack, styles.row]}>
      <View style={styles.fields}>
        <TextField
          {...bindNarrowField(name)}
          {...bindNextKey(focusAfterName)}
          label={t('recipes.ingredient.nameLabel', { number })}
          isLabelHidden
          placeholder={t('recipes.ingredient.placeholder')}
          maxLength={MAX_NAME_LENGTH}
          style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}
        />
        <View style={styles.amount}>
          <NumberField
            {...bindNarrowField(grams)}
            {...bindNextKey(focusAfterGrams)}
            label={t('recipes.ingredient.gramsLabel', { number })}
            isLabelHidden
            unit={t('recipes.ingredient.gramsUnit')}
            style={{ width: GRAMS_WIDTH * fontScale }}
          />
          {isLast ? (
            <BlankTag />
          ) : (
            <IngredientTag form={form} actions={actions} index={index} name={name.field.value} />
          )}
        </View>
      </View>
      <FieldError message={name.fieldState.error?.message} />
      <FieldError message={grams.fieldState.error?.message} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: FIELD_GAP },
  amount: { flexDirection: 'row', gap: FIELD_GAP },
});
