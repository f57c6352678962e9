import Bubbles from 'lucide-react-native/icons/bubbles';
import Candy from 'lucide-react-native/icons/candy';
import Cuboid from 'lucide-react-native/icons/cuboid';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { t } from '@/i18n';
import { INGREDIENT_ROLES, type IngredientRole } from '@/lib/recipe';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import type { IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';

import { resolveIngredientType } from './formValues';
import { LabeledChipGroup } from './LabeledChipGroup';
import { RowTag, type RowTagSource, type TagTone } from './RowTag';

// Flour and water are coloured because the percentages and hydration depend on them.
const TAG_STYLES: Record<IngredientRole | 'flour' | 'none', { icon: IconSource; tone: TagTone }> = {
  flour: { icon: Wheat, tone: 'highlight' },
  water: { icon: Droplet, tone: 'timer' },
  leavening: { icon: Bubbles, tone: 'muted' },
  salt: { icon: Sparkles, tone: 'muted' },
  sugar: { icon: Candy, tone: 'muted' },
  fat: { icon: Cuboid, tone: 'muted' },
  other: { icon: Tag, tone: 'muted' },
  none: { icon: Ellipsis, tone: 'muted' },
};

export function IngredientTag({ form, actions, index, name }: RowTagSource): ReactNode {
  const { field } = useController({
    control: form.control,
    name: `ingredients.${index}.chosenType`,
  });
  const { isFlour, role } = resolveIngredientType({ name, chosenType: field.value });
  const tagName = isFlour ? 'flour' : (role ?? 'none');
  const tag = t(`recipes.ingredient.tag.${tagName}`);
  const title = name.trim() || t('recipes.ingredient.fallbackName', { number: index + 1 });

  return (
    <RowTag
      {...TAG_STYLES[tagName]}
      label={tag}
      accessibilityLabel={t('recipes.ingredient.optionsLabel', { name: title, tag })}
      sheetTitle={title}
      actions={actions}
      index={index}
    >
      <AppText color="onSurfaceVariant">{t('recipes.ingredient.typeHint')}</AppText>
      <View style={layout.row}>
        <Chip
          role="switch"
          icon={Wheat}
          label={t('recipes.ingredient.isFlour')}
          isSelected={isFlour}
          onPress={() => field.onChange({ isFlour: !isFlour, role })}
        />
      </View>
      <LabeledChipGroup
        label={t('recipes.ingredient.roleLabel')}
        choices={[null, ...INGREDIENT_ROLES].map((value) => ({
          value,
          label: t(`recipes.ingredient.role.${value ?? 'none'}`),
        }))}
        value={role}
        onChange={(chosenRole) => field.onChange({ isFlour, role: chosenRole })}
      />
    </RowTag>
  );
}
