import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { bindField, bindNarrowField, bindNextKey } from '@/features/forms/bindField';
import { t } from '@/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { TEMP_UNITS } from '@/lib/temperature';
import { spacing, textStyles } from '@/theme';
import { ChipGroup } from '@/ui/Chip';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { FieldError, NumberField, TextField } from '@/ui/TextField';

import { CategoryField } from './CategoryField';
import type { RecipeForm } from './formValues';

interface OverviewFieldsProps {
  form: RecipeForm;
  focusesName: boolean;
}

/** Name, category, yield and oven temperature. */
export function OverviewFields({ form, focusesName }: OverviewFieldsProps): ReactNode {
  const { control } = form;
  const name = useController({ control, name: 'name' });
  const category = useController({ control, name: 'category' }).field;
  const yieldText = useController({ control, name: 'yieldText' });
  const ovenTemp = useController({ control, name: 'ovenTemp' });
  const tempUnit = useController({ control, name: 'tempUnit', rules: { deps: 'ovenTemp' } }).field;

  return (
    <>
      <TextField
        {...bindField(name)}
        {...bindNextKey(() => form.setFocus('yieldText'))}
        label={t('recipes.editor.name')}
        placeholder={t('recipes.editor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={focusesName}
        autoCapitalize="words"
        inputStyle={styles.name}
      />
      <CategoryField value={category.value} onChange={category.onChange} />
      <View style={styles.row}>
        <TextField
          {...bindField(yieldText)}
          {...bindNextKey(() => form.setFocus('ovenTemp'))}
          label={t('recipes.editor.yield')}
          placeholder={t(`recipes.editor.yieldPlaceholder.${category.value}`)}
          maxLength={MAX_NAME_LENGTH}
          style={styles.yield}
        />
        <View style={[layout.tightStack, styles.oven]}>
          <View style={styles.ovenControls}>
            <NumberField
              {...bindNarrowField(ovenTemp)}
              {...bindNextKey(() => form.setFocus('ingredients.0.name'))}
              label={t('recipes.editor.oven')}
              style={layout.grow}
            />
            <ChipGroup
              accessibilityLabel={t('recipes.editor.tempUnit')}
              choices={TEMP_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }))}
              value={tempUnit.value}
              onChange={tempUnit.onChange}
            />
          </View>
          <FieldError message={ovenTemp.fieldState.error?.message} />
        </View>
      </View>
    </>
  );
}

export function NotesField({ form }: { form: RecipeForm }): ReactNode {
  const notes = useController({ control: form.control, name: 'notes' });
  return (
    <>
      <SectionHeader title={t('recipes.sections.notes')} />
      <TextField
        {...bindField(notes)}
        label={t('recipes.sections.notes')}
        isLabelHidden
        multiline
        placeholder={t('recipes.editor.notesPlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: textStyles.cardTitle.fontFamily, fontSize: textStyles.cardTitle.fontSize },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  yield: { flexGrow: 1, flexBasis: 130 },
  oven: { flexGrow: 1, flexBasis: 196 },
  ovenControls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
