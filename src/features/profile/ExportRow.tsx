import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { serializeJournal } from '@/db/journalExport';
import { t } from '@/i18n';
import {
  buildFileChunks,
  buildFileName,
  BYTES_PER_MEGABYTE,
  COLLECTION_NAMES,
  countFileBytes,
  MAX_FILE_MEGABYTES,
} from '@/lib/journalFile/format';
import { useDatabase, useServices } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { sizes } from '@/theme';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ActionRow } from '@/ui/Row';

interface ExportFile {
  name: string;
  chunks: string[];
}

function showExportError(): void {
  showNotice({ message: t('profile.export.error') });
}

export function ExportRow(): ReactNode {
  const database = useDatabase();
  const { clock, fileExchange } = useServices();
  const [oversizedFile, setOversizedFile] = useState<ExportFile | null>(null);

  async function exportJournal(): Promise<void> {
    const journal = await serializeJournal(database);
    if (COLLECTION_NAMES.every((name) => journal[name].length === 0)) {
      showNotice({ message: t('profile.export.empty') });
      return;
    }
    const exportTime = clock.getNow();
    const file = { name: buildFileName(exportTime), chunks: buildFileChunks(journal, exportTime) };
    if (countFileBytes(file.chunks) > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      setOversizedFile(file);
      return;
    }
    await fileExchange.shareFile(file.name, file.chunks);
  }

  async function shareOversizedFile(): Promise<void> {
    setOversizedFile(null);
    if (oversizedFile) await fileExchange.shareFile(oversizedFile.name, oversizedFile.chunks);
  }

  const journalExport = useExclusiveMutation(() => exportJournal().catch(showExportError));
  const oversizedExport = useExclusiveMutation(() => shareOversizedFile().catch(showExportError));
  const isPending = journalExport.isPending || oversizedExport.isPending;

  return (
    <>
      <ActionRow
        title={t('profile.export.title')}
        description={t('profile.export.description')}
        icon={Share}
        trailing={isPending ? <ActivityIndicator size={sizes.icon} /> : undefined}
        onPress={journalExport.start}
      />
      {oversizedFile && (
        <ConfirmDialog
          title={t('profile.export.tooLargeTitle')}
          message={t('profile.export.tooLargeMessage', { maxMegabytes: MAX_FILE_MEGABYTES })}
          actions={[{ label: t('profile.export.confirm'), onPress: oversizedExport.start }]}
          onCancel={() => setOversizedFile(null)}
        />
      )}
    </>
  );
}
