import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useFieldArray } from 'react-hook-form';

import { t } from '@/i18n';
import { dismissNotice, showNotice, useNoticeStore, type Notice } from '@/state/notice';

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
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name });
  const rowKeys = useMemo(() => fields.map((field) => field.id), [fields]);
  const showUndoNotice = useScreenNotice();

  const actions = useMemo(() => {
    function ensureBlankRow(): void {
      const lastRow = form.getValues(name).at(-1);
      if (lastRow && isBlankRow(lastRow)) return;
      append(BLANK_ROW_FACTORIES[name](), { shouldFocus: false });
    }

    function countMovableRows(): number {
      return form.getValues(name).length - 1;
    }

    function removeRow(index: number): void {
      const row = form.getValues(name)[index];
      remove(index);
      if (!row || isBlankRow(row)) return;
      const restoreRow = (): void =>
        insert(Math.min(index, countMovableRows()), row, { shouldFocus: false });
      showUndoNotice({
        message: t(`recipes.editor.removed.${name}`),
        action: { label: t('common.undo'), onPress: restoreRow },
      });
    }

    return { ensureBlankRow, countMovableRows, moveRow: move, removeRow };
  }, [append, form, insert, move, name, remove, showUndoNotice]);

  return { rowKeys, actions };
}

/** Returns a `showNotice` whose notice closes with the screen, since its action needs the form. */
function useScreenNotice(): (notice: Notice) => void {
  const noticeRef = useRef<Notice | null>(null);
  useEffect(
    () => () => {
      if (useNoticeStore.getState().notice === noticeRef.current) dismissNotice();
    },
    [],
  );
  return useCallback((notice) => {
    noticeRef.current = notice;
    showNotice(notice);
  }, []);
}
