import type { ReactNode } from 'react';

import { listUploadedPhotoUris } from '@/db/backupProgress';
import type { Database } from '@/db/database';
import { t } from '@/i18n';
import type { PhotoStorage } from '@/services/photoStorage';
import { useFormatter, useServices } from '@/state/appContext';
import { useDatabaseQuery } from '@/state/queries';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface DeleteAccountDialogProps {
  isDeleting: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** An imported photo is downloaded only when shown, so the server may hold its only copy. */
async function countServerOnlyPhotos(
  database: Database,
  photoStorage: PhotoStorage,
): Promise<number> {
  let missingCount = 0;
  for (const localUri of await listUploadedPhotoUris(database)) {
    if ((await photoStorage.resolveUri(localUri, 'full')) === null) missingCount += 1;
  }
  return missingCount;
}

export function DeleteAccountDialog(props: DeleteAccountDialogProps): ReactNode {
  const { photoStorage } = useServices();
  const { formatCount } = useFormatter();
  const countQuery = useDatabaseQuery(['photoFiles', 'serverOnlyCount'], (database) =>
    countServerOnlyPhotos(database, photoStorage),
  );

  function describePhotoLoss(): string | null {
    if (countQuery.isError) return t('pro.deleteAccount.uncountedPhotoLoss');
    const count = countQuery.data;
    return count ? t('pro.deleteAccount.photoLoss', { count, total: formatCount(count) }) : null;
  }

  return (
    <ConfirmDialog
      title={t('pro.deleteAccount.title')}
      message={[describePhotoLoss(), t('pro.deleteAccount.message')].filter(Boolean).join('\n\n')}
      actions={[
        {
          label: t('pro.deleteAccount.confirm'),
          variant: 'danger',
          isBusy: countQuery.isPending || props.isDeleting,
          onPress: props.onConfirm,
        },
      ]}
      onCancel={props.onCancel}
    />
  );
}
