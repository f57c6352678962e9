import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { serializeJournal } from '@/db/journalExport';
import { t } from '@/i18n';
import { buildFileChunks, buildFileName, COLLECTION_NAMES } from '@/lib/journalFile/format';
import { useDatabase, useServices } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { sizes } from '@/theme';
import { ActionRow } from '@/ui/Row';

export function ExportRow(): ReactNode {
  const database = useDatabase();
  const { clock, fileExchange } = useServices();

  async function exportJournal(): Promise<void> {
    const journal = await serializeJournal(database);
    if (COLLECTION_NAMES.every((name) => journal[name].length === 0)) {
      showNotice({ message: t('profile.export.empty') });
      return;
    }
    const exportTime = clock.getNow();
    await fileExchange.shareFile(buildFileName(exportTime), buildFileChunks(journal, exportTime));
  }

  const { start, isPending } = useExclusiveMutation(() =>
    exportJournal().catch(() => showNotice({ message: t('profile.export.error') })),
  );

  return (
    <ActionRow
      title={t('profile.export.title')}
      description={t('profile.export.description')}
      icon={Share}
      trailing={isPending ? <ActivityIndicator size={sizes.icon} /> : undefined}
      onPress={start}
    />
  );
}
