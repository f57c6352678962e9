import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { readBackupProgress } from '@/db/backupProgress';
import { wipeDatabase, type BackupHandling } from '@/db/wipe';
import { t } from '@/i18n';
import { useDatabase, useFormatter, useServices } from '@/state/appContext';
import { useIsPro } from '@/state/entitlement';
import { showNotice } from '@/state/notice';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ActionRow } from '@/ui/Row';

import { reloadAllData } from './reloadAllData';

const DOUBLE_TAP_TIMEOUT_MS = 500;

export function DeleteAllRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        title={t('profile.deleteAll.title')}
        description={t('profile.deleteAll.description')}
        icon={Trash}
        color="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAllDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { fileExchange, notificationScheduler, photoStorage } = useServices();
  const { formatCount } = useFormatter();
  const isPro = useIsPro();

  async function deleteAllData(backupHandling: BackupHandling): Promise<void> {
    // The database goes first: if its transaction fails, every record still has its files.
    await wipeDatabase(database, backupHandling);
    const results = await Promise.allSettled([
      notificationScheduler.cancelAll(),
      photoStorage.deleteAllPhotos(),
      fileExchange.deleteSharedFile(),
    ]);
    reloadAllData(queryClient);
    const isComplete = results.every((result) => result.status === 'fulfilled');
    showNotice({ message: t(`profile.deleteAll.${isComplete ? 'done' : 'cleanupError'}`) });
  }

  async function countBackedUpPhotos(): Promise<number> {
    const { uploadedCount } = await readBackupProgress(database, null);
    if (uploadedCount > 0) {
      // The next question's buttons appear where a second tap on the first one would land.
      await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
    }
    return uploadedCount;
  }

  function showError(): void {
    showNotice({ message: t('profile.deleteAll.error') });
  }

  const deletion = useMutation({
    mutationFn: deleteAllData,
    onError: showError,
    onSettled: onClose,
  });
  const backupCheck = useMutation({
    mutationFn: countBackedUpPhotos,
    onError: showError,
  });

  function confirmDeletion(): void {
    backupCheck.mutate(undefined, {
      onSuccess: (photoCount) => {
        if (photoCount === 0) deletion.mutate('keep');
      },
    });
  }

  const backedUpCount = backupCheck.data ?? 0;
  if (backedUpCount > 0) {
    const choices = [
      { handling: 'delete', label: t('profile.deleteAll.deleteBackups'), variant: 'danger' },
      { handling: 'keep', label: t('profile.deleteAll.keepBackups'), variant: 'secondary' },
    ] as const;
    return (
      <ConfirmDialog
        title={t('profile.deleteAll.backupQuestion')}
        message={t('profile.deleteAll.backupMessage', {
          count: backedUpCount,
          total: formatCount(backedUpCount),
        })}
        actions={choices.map(({ handling, label, variant }) => ({
          label,
          variant,
          isBusy: deletion.isPending && deletion.variables === handling,
          onPress: () => deletion.mutate(handling),
        }))}
        onCancel={onClose}
      />
    );
  }

  const keptText = t(isPro ? 'profile.deleteAll.keptPro' : 'profile.deleteAll.keptFree');
  return (
    <ConfirmDialog
      title={t('profile.deleteAll.question')}
      message={`${t('profile.deleteAll.message')} ${keptText}`}
      actions={[
        {
          label: t('profile.deleteAll.confirm'),
          variant: 'danger',
          isBusy: backupCheck.isPending || deletion.isPending,
          onPress: confirmDeletion,
        },
      ]}
      onCancel={onClose}
    />
  );
}
