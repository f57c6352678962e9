import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { bindField } from '@/features/forms/bindField';
import { t } from '@/i18n';
import { MAX_MODIFICATION_LENGTH, MAX_NAME_LENGTH } from '@/lib/limits';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { FieldError, NumberField } from '@/ui/TextField';
import { useColors } from '@/ui/useColors';

import { AddedIngredientType } from './AddedIngredientType';
import type { BakeFormControl, ExtraChange } from './bakeFormValues';
import { FormTextField } from './FormTextField';

interface FieldsProps {
  control: BakeFormControl;
  index: number;
}

interface ExtraChangeRowProps extends FieldsProps {
  kind: ExtraChange['kind'];
  onRemove: () => void;
}

export function ExtraChangeRow({ kind, onRemove, ...fieldsProps }: ExtraChangeRowProps): ReactNode {
  const title = t(`bakes.editor.change.${kind}.title`);
  return (
    <View style={[styles.row, { backgroundColor: useColors().highlightContainer }]}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="bodyStrong" style={layout.grow}>
          {title}
        </AppText>
        <IconButton
          variant="quiet"
          icon={X}
          label={t('bakes.editor.change.remove', { title })}
          onPress={onRemove}
        />
      </View>
      {kind === 'ingredient' && <IngredientFields {...fieldsProps} />}
      {kind === 'swap' && <SwapFields {...fieldsProps} />}
      {kind === 'text' && (
        <FormTextField
          control={fieldsProps.control}
          name={`extraChanges.${fieldsProps.index}.text`}
          label={title}
          isLabelHidden
          placeholder={t('bakes.editor.change.text.hint')}
          maxLength={MAX_MODIFICATION_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
        />
      )}
    </View>
  );
}

function IngredientFields({ control, index }: FieldsProps): ReactNode {
  // The weight field is too narrow for its message, which goes below the row.
  const { errorMessage: gramsError, ...gramsProps } = bindField(
    useController({ control, name: `extraChanges.${index}.grams` }),
  );
  return (
    <>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name={`extraChanges.${index}.name`}
          label={t('bakes.editor.change.ingredient.name')}
          isLabelHidden
          placeholder={t('bakes.editor.change.ingredient.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          style={styles.wideField}
        />
        <NumberField
          {...gramsProps}
          isInvalid={gramsError !== undefined}
          label={t('bakes.editor.change.ingredient.weight')}
          isLabelHidden
          unit={t('bakes.editor.gramsUnit')}
          style={layout.grow}
        />
      </View>
      <FieldError message={gramsError} />
      <AddedIngredientType control={control} index={index} />
    </>
  );
}

function SwapFields({ control, index }: FieldsProps): ReactNode {
  return (
    <>
      <View style={styles.fields}>
        {(['from', 'to'] as const).map((side) => (
          <FormTextField
            key={side}
            control={control}
            name={`extraChanges.${index}.${side}`}
            label={t(`bakes.editor.change.swap.${side}`)}
            placeholder={t(`bakes.editor.change.swap.${side}Placeholder`)}
            maxLength={MAX_NAME_LENGTH}
            style={layout.grow}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name={`extraChanges.${index}.subject`}
        label={t('bakes.editor.change.swap.subject')}
        maxLength={MAX_NAME_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingLeft: spacing.gap, paddingRight: 10, paddingBottom: spacing.md },
  header: { marginBottom: -spacing.sm, marginRight: -spacing.xs },
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wideField: { flex: 2, minWidth: 0 },
});
