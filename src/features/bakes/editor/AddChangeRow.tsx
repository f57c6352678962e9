import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { createId } from '@/lib/ids';
import type { Ingredient } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { RowCard } from '@/ui/Card';
import type { IconSource } from '@/ui/Icon';
import { ActionRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

import type { ExtraChange } from './bakeFormValues';

interface AddChangeRowProps {
  ingredients: Ingredient[];
  /** `focusedField` is the key of `change` whose field receives focus. */
  onAdd: (change: ExtraChange, focusedField: string) => void;
  onLeaveOut: (ingredientIndex: number) => void;
}

export function AddChangeRow({ ingredients, onAdd, onLeaveOut }: AddChangeRowProps): ReactNode {
  const { formatGrams } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leaveOut' | null>(null);

  function buildAction(icon: IconSource, change: ExtraChange, focusedField: string): SheetAction {
    return {
      icon,
      label: t(`bakes.editor.change.${change.kind}.action`),
      description: t(`bakes.editor.change.${change.kind}.hint`),
      onPress: () => onAdd(change, focusedField),
    };
  }

  function listActions(): SheetAction[] {
    const ingredientId = createId();
    const actions = [
      buildAction(
        Plus,
        { kind: 'ingredient', ingredientId, name: '', grams: '', chosenType: null },
        'name',
      ),
      buildAction(ArrowLeftRight, { kind: 'swap', subject: '', from: '', to: '' }, 'from'),
      buildAction(PencilLine, { kind: 'text', text: '' }, 'text'),
    ];
    if (ingredients.length > 0) {
      actions.push({
        icon: CircleMinus,
        label: t('bakes.editor.change.leaveOut'),
        description: t('bakes.editor.change.leaveOutHint'),
        onPress: () => setOpenSheet('leaveOut'),
      });
    }
    return actions;
  }

  return (
    <>
      <ActionRow
        icon={Plus}
        color="primary"
        title={t('bakes.editor.change.add')}
        trailing={null}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('bakes.editor.change.menuTitle')}
          actions={listActions()}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'leaveOut' && (
        <Sheet title={t('bakes.editor.change.leaveOutTitle')} onClose={() => setOpenSheet(null)}>
          <RowCard>
            {ingredients.map(({ id, name, grams }, index) => (
              <ActionRow
                key={id}
                title={name}
                description={formatGrams(grams)}
                trailing={null}
                onPress={() => {
                  setOpenSheet(null);
                  onLeaveOut(index);
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
