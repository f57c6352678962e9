import { useMemo } from 'react';
import { useFieldArray } from 'react-hook-form';

import { createBlankIngredient, createBlankStage, isBlankRow, type RecipeForm } from './formValues';

const BLANK_ROW_FACTORIES = { ingredients: createBlankIngredient, stages: createBlankStage };

export interface RowActions {
  /** Appends a blank row when the last row has been filled in. */
  ensureBlankRow: () => void;
  /** Returns the number of rows before the final blank one. */
  countMovableRows: () => number;
  moveRow: (fromIndex: number, toIndex: number) => void;
  removeRow: (index: number) => void;
}

export interface FormRowProps {
  form: RecipeForm;
  actions: RowActions;
  index: number;
  /** True for the final blank row, which cannot be moved or removed. */
  isLast: boolean;
}

/** `actions` keeps its identity, so that a memoized row renders only when it changes itself. */
export function useFormRows(
  form: RecipeForm,
  name: keyof typeof BLANK_ROW_FACTORIES,
): { rowKeys: string[]; actions: RowActions } {
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name });
  const rowKeys = useMemo(() => fields.map((field) => field.id), [fields]);
  const actions = useMemo(
    () => ({
      ensureBlankRow: () => {
        const lastRow = form.getValues(name).at(-1);
        if (lastRow && isBlankRow(lastRow)) return;
        append(BLANK_ROW_FACTORIES[name](), { shouldFocus: false });
      },
      countMovableRows: () => form.getValues(name).length - 1,
      moveRow: move,
      removeRow: remove,
    }),
    [append, form, move, name, remove],
  );
  return { rowKeys, actions };
}
