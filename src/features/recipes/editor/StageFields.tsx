import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { bindField, bindNextKey } from '@/features/forms/bindField';
import { t } from '@/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DurationField } from '@/ui/DurationField';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { TextField } from '@/ui/TextField';
import { useColors } from '@/ui/useColors';

import { StageTag } from './StageTag';
import type { FormRowProps } from './useFormRows';

/** The final blank stage shows only its name field. */
export const StageFields = memo(function StageFields({
  form,
  actions,
  index,
  isLast,
}: FormRowProps): ReactNode {
  const colors = useColors();
  const name = useController({
    control: form.control,
    name: `stages.${index}.name`,
    rules: { onChange: actions.ensureBlankRow },
  });
  const number = index + 1;

  return (
    <Card style={[styles.card, isLast && [styles.blankCard, { borderColor: colors.fieldOutline }]]}>
      <Sortable.Handle mode={isLast ? 'fixed-order' : 'draggable'}>
        {isLast ? (
          <IconButton
            variant="text"
            icon={Plus}
            label={t('recipes.stage.add')}
            onPress={() => form.setFocus(`stages.${index}.name`)}
            style={styles.handle}
          />
        ) : (
          <DragHandle number={number} />
        )}
      </Sortable.Handle>
      <View style={[layout.grow, styles.fields]}>
        <View style={styles.nameRow}>
          <TextField
            {...bindField(name)}
            {...bindNextKey(() => form.setFocus(isLast ? 'notes' : `stages.${index}.duration`))}
            label={t('recipes.stage.nameLabel', { number })}
            isLabelHidden
            placeholder={isLast ? t('recipes.stage.add') : t('recipes.stage.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            style={layout.grow}
          />
          {!isLast && (
            <StageTag form={form} actions={actions} index={index} name={name.field.value} />
          )}
        </View>
        {!isLast && <StageDetailFields form={form} index={index} />}
      </View>
    </Card>
  );
});

/** Hidden from a screen reader, which reorders with the Move buttons in the tag's sheet. */
function DragHandle({ number }: { number: number }): ReactNode {
  return (
    <View aria-hidden testID="stage-handle" style={[layout.centered, styles.handle]}>
      <AppText variant="number" color="timer" selectable={false}>
        {number}
      </AppText>
      <Icon source={GripHorizontal} color="onSurfaceVariant" />
    </View>
  );
}

function StageDetailFields({ form, index }: Pick<FormRowProps, 'form' | 'index'>): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: `stages.${index}.duration` });
  const instruction = useController({ control, name: `stages.${index}.instruction` });
  const { ref, value, onChange } = field;
  const number = index + 1;
  return (
    <>
      <DurationField
        ref={ref}
        label={t('recipes.stage.fallbackName', { number })}
        value={value}
        onChange={onChange}
        onSubmitEditing={() => form.setFocus(`stages.${index}.instruction`)}
        errorMessage={fieldState.error?.message}
      />
      <TextField
        {...bindField(instruction)}
        label={t('recipes.stage.instructionLabel', { number })}
        isLabelHidden
        multiline
        placeholder={t('recipes.stage.instructionPlaceholder')}
        inputStyle={styles.instruction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm, paddingLeft: 0 },
  blankCard: { borderStyle: 'dashed' },
  handle: { width: sizes.touchTarget, minHeight: sizes.field },
  fields: { gap: spacing.sm },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  instruction: { minHeight: sizes.touchTarget },
});
