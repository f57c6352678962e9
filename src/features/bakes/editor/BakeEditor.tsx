import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { writeBakes } from '@/db/bakes';
import { deleteDraft, saveDraft } from '@/db/drafts';
import { RestoredDraftBanner } from '@/features/forms/RestoredDraftBanner';
import { useEditorSession } from '@/features/forms/useEditorSession';
import { PhotoField } from '@/features/photos/PhotoField';
import { usePhotoAttachments, type PhotoAttachments } from '@/features/photos/usePhotoAttachments';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { MAX_NOTES_LENGTH } from '@/lib/limits';
import { useDatabase, useFormatter, useServices } from '@/state/appContext';
import { showSaveError } from '@/state/queries';
import { Button } from '@/ui/Button';
import { FormBody, FormToolbar } from '@/ui/FormBody';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page, PageFooter } from '@/ui/Page';

import { BAKE_DRAFT_QUERY_KEY } from '../log/DraftBanner';
import type { BakeFormControl, BakeFormValues } from './bakeFormValues';
import { createBakeSchema } from './bakeSchema';
import { ChangeFields } from './ChangeFields';
import type { EditorStart } from './editorStart';
import { FormTextField } from './FormTextField';
import { OriginBanner } from './OriginBanner';
import { RatingField } from './RatingField';
import { RecipeField } from './RecipeField';
import { useDateField } from './useDateField';

/** Below this width, divided by the text scale, the date leaves no room for the title. */
const MIN_WIDTH_FOR_HEADER_DATE = 360;

interface BakeEditorProps {
  start: EditorStart;
  onSaved: (bake: Bake) => void;
}

export function BakeEditor({ start, onSaved }: BakeEditorProps): ReactNode {
  const [draftValues, setDraftValues] = useState(start.draftValues);
  // The key gives "Start over" a new form, with no state left from the draft.
  return (
    <BakeEditorForm
      key={draftValues ? 'draft' : 'initial'}
      start={{ ...start, draftValues }}
      onSaved={onSaved}
      onDraftDeleted={() => setDraftValues(null)}
    />
  );
}

function BakeEditorForm(props: BakeEditorProps & { onDraftDeleted: () => void }): ReactNode {
  const { draftKey, draftValues, initialValues, storedBake } = props.start;
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { decimalSeparator } = useFormatter();
  const { getNow } = useServices().clock;
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isDraftRestored = draftValues !== null;

  const form = useForm<BakeFormValues, unknown, Bake>({
    defaultValues: draftValues ?? initialValues,
    resolver: standardSchemaResolver(createBakeSchema({ decimalSeparator, getNow, storedBake })),
  });
  const { control } = form;
  const dateField = useDateField(control);

  const attachments = usePhotoAttachments({
    storedPhotos: initialValues.photos,
    getPhotos: () => form.getValues('photos'),
    setPhotos: (photos) => form.setValue('photos', photos, { shouldDirty: true }),
    persistDraft: () => saveDraft(database, draftKey, form.getValues()),
    isDraftRestored,
  });

  function releaseDraft(): void {
    attachments.deleteUnsavedFiles();
    void queryClient.invalidateQueries({ queryKey: BAKE_DRAFT_QUERY_KEY });
  }

  const session = useEditorSession({
    form,
    draftKey,
    isDraftRestored,
    write: (transaction, bake) => writeBakes(transaction, [bake]),
    onSaved: props.onSaved,
    onDiscarded: releaseDraft,
  });

  async function startOver(): Promise<void> {
    try {
      await deleteDraft(database, draftKey);
    } catch {
      showSaveError();
      return;
    }
    releaseDraft();
    props.onDraftDeleted();
  }

  // With no recipe yet, choosing one is the first step; otherwise changing it is a rare last one.
  const isRecipeFieldFirst = initialValues.snapshot.ingredients.length === 0;
  const isDateInHeader = width / fontScale >= MIN_WIDTH_FOR_HEADER_DATE;

  return (
    <Page>
      <EditorHeader
        control={control}
        isNew={storedBake === null}
        trailing={isDateInHeader && dateField.chip}
      />
      <FormBody ref={scrollRef}>
        {isDraftRestored && <RestoredDraftBanner onStartOver={startOver} />}
        <OriginBanner control={control} />
        {!isDateInHeader && <View style={layout.row}>{dateField.chip}</View>}
        {isRecipeFieldFirst && <RecipeField form={form} />}
        <RatingField control={control} onReveal={() => scrollRef.current?.scrollTo({ y: 0 })} />
        <FormPhotos control={control} attachments={attachments} />
        <FormTextField
          control={control}
          name="notes"
          label={t('bakes.editor.notes')}
          isLabelHidden
          placeholder={t('bakes.editor.notesPlaceholder')}
          maxLength={MAX_NOTES_LENGTH}
          multiline
        />
        <ChangeFields form={form} />
        {!isRecipeFieldFirst && <RecipeField form={form} />}
      </FormBody>
      <PageFooter>
        <Button
          label={t('bakes.editor.save')}
          isBusy={attachments.isImporting}
          onPress={session.submit}
        />
      </PageFooter>
      <FormToolbar />
      {dateField.sheet}
      {session.discardDialog}
    </Page>
  );
}

interface EditorHeaderProps {
  control: BakeFormControl;
  isNew: boolean;
  trailing: ReactNode;
}

function EditorHeader({ control, isNew, trailing }: EditorHeaderProps): ReactNode {
  const [recipeId, name] = useWatch({ control, name: ['recipeId', 'snapshot.name'] });
  return (
    <StackHeader
      isDismissal
      label={recipeId === null ? undefined : name}
      title={isNew ? t('bakes.logBake') : t('bakes.editor.editTitle')}
      trailing={trailing}
    />
  );
}

function FormPhotos(props: { control: BakeFormControl; attachments: PhotoAttachments }): ReactNode {
  const [photos, category] = useWatch({
    control: props.control,
    name: ['photos', 'snapshot.category'],
  });
  return <PhotoField photos={photos} category={category} attachments={props.attachments} />;
}
