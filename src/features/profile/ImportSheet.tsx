import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { importJournal } from '@/db/journalImport';
import { t } from '@/i18n';
import type { Journal } from '@/lib/journalFile/format';
import type { MergeCounts } from '@/lib/journalFile/merge';
import { useDatabase } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import { describeImportError } from './describeImportError';
import { MergeCountsCard } from './MergeCountsCard';
import { reloadAllData } from './reloadAllData';

export interface CheckedFile {
  journal: Journal;
  counts: MergeCounts;
}

interface ImportSheetProps {
  fileName: string;
  /** Undefined while the check runs, and after it fails. */
  checkedFile: CheckedFile | undefined;
  checkError: Error | null;
  onChooseAnother: () => void;
  onClose: () => void;
}

export function ImportSheet(props: ImportSheetProps): ReactNode {
  const { checkedFile, checkError, onClose } = props;
  return (
    <Sheet title={t('profile.import.title')} onClose={onClose}>
      <View style={layout.row}>
        <Icon source={FileText} color="onSurfaceVariant" />
        <AppText variant="bodyStrong" color="onSurfaceVariant" style={layout.grow}>
          {props.fileName}
        </AppText>
      </View>
      {checkedFile && <ImportPreview {...checkedFile} onClose={onClose} />}
      {checkError && (
        <>
          <Banner tone="error" message={describeImportError(checkError)} />
          <AppText color="onSurfaceVariant">{t('profile.import.unchanged')}</AppText>
          <Button label={t('profile.import.chooseAnother')} onPress={props.onChooseAnother} />
        </>
      )}
      {!checkedFile && !checkError && (
        <View style={[layout.centered, styles.progress]}>
          <ActivityIndicator />
          <AppText color="onSurfaceVariant">{t('profile.import.checking')}</AppText>
        </View>
      )}
    </Sheet>
  );
}

function ImportPreview(props: CheckedFile & { onClose: () => void }): ReactNode {
  const { journal, counts, onClose } = props;
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => importJournal(database, journal),
    onSuccess: () => {
      reloadAllData(queryClient);
      playSuccessHaptic();
      showNotice({ message: t('profile.import.done') });
      onClose();
    },
  });

  const allCounts = Object.values(counts);
  if (allCounts.every(({ add, update }) => add + update === 0)) {
    const hasRecords = allCounts.some(({ skip }) => skip > 0);
    return (
      <>
        <Banner message={t(hasRecords ? 'profile.import.upToDate' : 'profile.import.noRecords')} />
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      </>
    );
  }

  const hasPhotos = journal.bakes.some((bake) => bake.photos.length > 0);
  return (
    <>
      <MergeCountsCard counts={counts} />
      <AppText variant="small" color="onSurfaceVariant">
        {t('profile.import.mergeNote')}
      </AppText>
      {hasPhotos && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('profile.import.photoNote')}
        </AppText>
      )}
      {isError && <Banner tone="error" message={t('profile.import.saveError')} />}
      <Button label={t('profile.import.confirm')} isBusy={isPending} onPress={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingVertical: 2 * spacing.xl },
});
