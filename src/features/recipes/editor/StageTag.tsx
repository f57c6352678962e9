import Bubbles from 'lucide-react-native/icons/bubbles';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { t } from '@/i18n';
import { STAGE_KINDS, type StageKind } from '@/lib/recipe';
import type { IconSource } from '@/ui/Icon';

import { resolveStageKind } from './formValues';
import { LabeledChipGroup } from './LabeledChipGroup';
import { RowTag, type RowTagSource } from './RowTag';

const KIND_ICONS: Record<StageKind, IconSource> = {
  mix: RefreshCw,
  bulk: Bubbles,
  shape: Hand,
  proof: Hourglass,
  bake: Flame,
  rest: Moon,
  other: Ellipsis,
};

export function StageTag({ form, actions, index, name }: RowTagSource): ReactNode {
  const { field } = useController({ control: form.control, name: `stages.${index}.chosenKind` });
  const kind = resolveStageKind({ name, chosenKind: field.value });
  const tag = t(`recipes.stage.kind.${kind}`);
  const title = name.trim() || t('recipes.stage.fallbackName', { number: index + 1 });

  return (
    <RowTag
      icon={KIND_ICONS[kind]}
      tone="timer"
      label={tag}
      accessibilityLabel={t('recipes.stage.optionsLabel', { name: title, tag })}
      sheetTitle={title}
      actions={actions}
      index={index}
    >
      <LabeledChipGroup
        label={t('recipes.stage.kindLabel')}
        choices={STAGE_KINDS.map((value) => ({ value, label: t(`recipes.stage.kind.${value}`) }))}
        value={kind}
        onChange={field.onChange}
      />
    </RowTag>
  );
}
