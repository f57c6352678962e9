import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';

import { readBackupProgress } from '@/db/backupProgress';
import { requeueFailedUploads } from '@/db/photoUploads';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import type { BackupProgress } from '@/lib/photoBackup';
import { useFormatter } from '@/state/appContext';
import { useIsPro } from '@/state/entitlement';
import { useDatabaseMutation, useDatabaseQuery } from '@/state/queries';
import { useServerAccess } from '@/state/serverAccess';
import type { ColorName } from '@/theme';
import type { Action } from '@/ui/Banner';
import type { IconSource } from '@/ui/Icon';

import { selectBackupStatus, type BackupStatus } from './backupStatus';

interface Appearance {
  icon: IconSource;
  color: ColorName;
}

interface BackupSummary extends Appearance {
  kind: BackupStatus['kind'];
  progress: BackupProgress;
  message: string;
  action: Action | null;
}

const APPEARANCES: Record<BackupStatus['kind'], Appearance> = {
  locked: { icon: CloudOff, color: 'onSurfaceVariant' },
  lapsed: { icon: CloudOff, color: 'onSurfaceVariant' },
  unregistered: { icon: Cloud, color: 'onSurfaceVariant' },
  signedOut: { icon: CloudOff, color: 'onSurfaceVariant' },
  empty: { icon: Cloud, color: 'pro' },
  full: { icon: CloudAlert, color: 'error' },
  offline: { icon: CloudOff, color: 'onSurfaceVariant' },
  uploading: { icon: CloudUpload, color: 'pro' },
  failed: { icon: CloudAlert, color: 'error' },
  missing: { icon: ImageOff, color: 'onSurfaceVariant' },
  complete: { icon: CloudCheck, color: 'success' },
};

/** Describes one bake's backup, or the whole journal's when `bakeId` is null. Null until loaded. */
export function useBackupSummary(bakeId: string | null): BackupSummary | null {
  const formatter = useFormatter();
  const isPro = useIsPro();
  const serverAccess = useServerAccess();
  const progress = useDatabaseQuery(['backup', 'progress', bakeId], (database) =>
    readBackupProgress(database, bakeId),
  ).data;
  // A write in the 'journal' scope also starts the backup worker.
  const retryMutation = useDatabaseMutation('journal', (database) =>
    requeueFailedUploads(database, bakeId),
  );

  function selectAction(kind: BackupStatus['kind']): Action | null {
    if (kind === 'failed' || kind === 'full' || kind === 'missing') {
      return { label: t('backup.retry'), onPress: () => retryMutation.mutate() };
    }
    if (kind === 'signedOut') {
      return { label: t('backup.connect'), onPress: () => router.push('/restore') };
    }
    return null;
  }

  if (!progress) return null;
  const status = selectBackupStatus(progress, isPro, serverAccess);
  return {
    ...APPEARANCES[status.kind],
    kind: status.kind,
    progress,
    message: formatStatus(status, formatter),
    action: selectAction(status.kind),
  };
}

function formatStatus(status: BackupStatus, formatter: Formatter): string {
  if (!('photoCount' in status)) return t(`backup.status.${status.kind}`);
  const count = status.photoCount;
  return t(`backup.status.${status.kind}`, { count, total: formatter.formatCount(count) });
}
