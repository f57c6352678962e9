import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { resolveIngredientType } from '@/features/recipes/editor/formValues';
import { t } from '@/i18n';
import { INGREDIENT_ROLES } from '@/lib/recipe';
import { Chip } from '@/ui/Chip';
import { ChoiceSheet } from '@/ui/ChoiceSheet';
import { layout } from '@/ui/layout';

import type { BakeFormControl } from './bakeFormValues';

const TYPE_NAMES = ['flour', ...INGREDIENT_ROLES] as const;

/** Shows the type suggested by an added ingredient's name, and lets the baker override it. */
export function AddedIngredientType(props: { control: BakeFormControl; index: number }): ReactNode {
  const { control, index } = props;
  const name = useWatch({ control, name: `extraChanges.${index}.name` });
  const { field } = useController({ control, name: `extraChanges.${index}.chosenType` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isFlour, role } = resolveIngredientType({ name, chosenType: field.value });
  const typeName = isFlour ? 'flour' : (role ?? 'other');

  return (
    <View style={layout.row}>
      <Chip
        label={t('bakes.editor.change.ingredient.type', {
          type: t(`bakes.editor.change.ingredient.types.${typeName}`),
        })}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('bakes.editor.change.ingredient.typeTitle')}
          choices={TYPE_NAMES.map((value) => ({
            value,
            label: t(`bakes.editor.change.ingredient.types.${value}`),
          }))}
          value={typeName}
          onChange={(value) =>
            field.onChange(
              value === 'flour' ? { isFlour: true, role: null } : { isFlour: false, role: value },
            )
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
