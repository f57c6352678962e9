import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { SqlExecutor } from '@/db/database';
import { deleteDraft, saveDraft } from '@/db/drafts';
import { t } from '@/i18n';
import { useDatabase } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { reloadScope, showSaveError } from '@/state/queries';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { playSuccessHaptic } from '@/ui/haptics';

import { useIsOnlyEditor } from './singleEditor';

interface EditorSessionOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  draftKey: string;
  /** True when the form opened with a stored draft, which counts as unsaved input. */
  isDraftRestored: boolean;
  /** Writes the record. The draft is deleted in the same transaction. */
  write: (transaction: SqlExecutor, output: Output) => Promise<void>;
  /** Navigates away. */
  onSaved: (output: Output) => void | Promise<void>;
  onDiscarded?: () => void;
}

interface EditorSession {
  submit: () => void;
  /** The question shown on leaving with unsaved input. Render it in the screen. */
  discardDialog: ReactNode;
}

/** Stores each change of `form` as a draft, asks before leaving it, and saves it once. */
export function useEditorSession<Values extends FieldValues, Output>(
  options: EditorSessionOptions<Values, Output>,
): EditorSession {
  const { form, draftKey } = options;
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  // A second editor closes with no question, and does not touch its draft.
  const isOnlyEditor = useIsOnlyEditor();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because a second tap and the navigation after a save both come before the next render.
  const phaseRef = useRef<'editing' | 'saving' | 'closed'>('editing');

  useEffect(() => {
    if (!isOnlyEditor) return undefined;
    // One write at a time, with the newest values, so that Save never waits behind a backlog.
    let isWriting = false;
    let isStale = false;

    async function writeDraft(): Promise<void> {
      isStale = true;
      if (isWriting) return;
      isWriting = true;
      while (isStale && phaseRef.current === 'editing') {
        isStale = false;
        // The form still holds the input after a failed draft write, and Save reports failures.
        await saveDraft(database, draftKey, form.getValues()).catch(() => undefined);
      }
      isWriting = false;
    }

    const unsubscribe = form.subscribe({ formState: { values: true }, callback: writeDraft });
    return () => {
      isStale = false;
      unsubscribe();
    };
  }, [database, draftKey, form, isOnlyEditor]);

  const hasUnsavedInput = form.formState.isDirty || options.isDraftRestored;

  // Input that was typed and then reverted has left a draft, which is not worth offering again.
  useEffect(() => {
    if (hasUnsavedInput || !isOnlyEditor) return undefined;
    return navigation.addListener('beforeRemove', () => {
      deleteDraft(database, draftKey).catch(() => undefined);
    });
  }, [database, draftKey, hasUnsavedInput, isOnlyEditor, navigation]);

  usePreventRemove(hasUnsavedInput && isOnlyEditor, ({ data }) => {
    if (phaseRef.current === 'closed') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // Not a mutation hook, whose pending state would render the whole form again before the write.
  async function save(output: Output): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    try {
      await database.runTransaction(async (transaction) => {
        await options.write(transaction, output);
        await deleteDraft(transaction, draftKey);
      });
    } catch {
      phaseRef.current = 'editing';
      showSaveError();
      return;
    }
    phaseRef.current = 'closed';
    reloadScope(queryClient, 'journal');
    playSuccessHaptic();
    // Awaited, so that the form does not render its submitted state just before it closes.
    await options.onSaved(output);
  }

  function submit(): void {
    void form.handleSubmit(save, () => showNotice({ message: t('common.editor.fixErrors') }))();
  }

  function discardAndLeave(action: NavigationAction): void {
    phaseRef.current = 'closed';
    setBlockedAction(null);
    // A draft that could not be deleted is offered again the next time the editor opens.
    deleteDraft(database, draftKey).then(options.onDiscarded, () => undefined);
    navigation.dispatch(action);
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('common.editor.discardTitle')}
      message={t('common.editor.discardMessage')}
      actions={[
        {
          label: t('common.editor.discard'),
          variant: 'danger',
          onPress: () => discardAndLeave(blockedAction),
        },
      ]}
      cancelLabel={t('common.editor.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { submit, discardDialog };
}
