import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { MAX_INGREDIENT_COUNT, MAX_MODIFICATION_COUNT } from '@/lib/limits';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';

import { AddChangeRow } from './AddChangeRow';
import type { BakeForm } from './bakeFormValues';
import { ExtraChangeRow } from './ExtraChangeRow';
import { OvenField, WeightField } from './measurementFields';
import { StageTimes } from './StageTimes';

// Leaves room for a modification of every ingredient in the snapshot.
const MAX_EXTRA_CHANGE_COUNT = MAX_MODIFICATION_COUNT - MAX_INGREDIENT_COUNT;

export function ChangeFields({ form }: { form: BakeForm }): ReactNode {
  const { control } = form;
  const [snapshot, isPastSnapshot] = useWatch({ control, name: ['snapshot', 'isPastSnapshot'] });
  const { fields, append, remove } = useFieldArray({ control, name: 'extraChanges' });
  const { ingredients, stages } = snapshot;
  const sharedProps = { control, isPastSnapshot };

  return (
    <>
      <SectionHeader
        title={t(
          ingredients.length > 0 ? 'bakes.editor.changesTitle' : 'bakes.editor.detailsTitle',
        )}
      />
      <RowCard>
        {ingredients.map((ingredient, index) => (
          <WeightField key={ingredient.id} {...sharedProps} ingredient={ingredient} index={index} />
        ))}
        {fields.map(({ id, kind }, index) => (
          <ExtraChangeRow
            key={id}
            control={control}
            kind={kind}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_EXTRA_CHANGE_COUNT && (
          <AddChangeRow
            key="add"
            ingredients={ingredients}
            onAdd={(change, focusedField) =>
              append(change, { focusName: `extraChanges.${fields.length}.${focusedField}` })
            }
            onLeaveOut={(index) =>
              form.setValue(`weights.${index}`, '0', {
                shouldDirty: true,
                shouldValidate: form.formState.isSubmitted,
              })
            }
          />
        )}
      </RowCard>
      <RowCard>
        <OvenField {...sharedProps} snapshot={snapshot} />
        {stages.length > 0 && <StageTimes {...sharedProps} snapshot={snapshot} />}
      </RowCard>
    </>
  );
}
