import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import type { Database } from '@/db/database';
import { previewImport } from '@/db/journalImport';
import { t } from '@/i18n';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '@/lib/journalFile/format';
import { parseJournalFile } from '@/lib/journalFile/parse';
import { InvalidFileError } from '@/lib/journalFile/problems';
import type { PickedFile } from '@/services/fileExchange';
import { useDatabase, useServices } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { ActionRow } from '@/ui/Row';

import { ImportSheet, type CheckedFile } from './ImportSheet';

async function checkFile(database: Database, file: PickedFile): Promise<CheckedFile> {
  try {
    if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new InvalidFileError('tooLarge');
    }
    const journal = parseJournalFile(await file.readBytes());
    return { journal, counts: await previewImport(database, journal) };
  } finally {
    file.release();
  }
}

export function ImportRow(): ReactNode {
  const database = useDatabase();
  const { fileExchange } = useServices();

  const check = useMutation({ mutationFn: (file: PickedFile) => checkFile(database, file) });
  const pick = useExclusiveMutation(async () => {
    try {
      const file = await fileExchange.pickFile();
      if (file) check.mutate(file);
    } catch {
      showNotice({ message: t('profile.import.pickError') });
    }
  });

  return (
    <>
      <ActionRow
        title={t('profile.import.title')}
        description={t('profile.import.description')}
        icon={Download}
        onPress={pick.start}
      />
      {!check.isIdle && (
        <ImportSheet
          fileName={check.variables.name}
          checkedFile={check.data}
          checkError={check.error}
          onChooseAnother={pick.start}
          onClose={check.reset}
        />
      )}
    </>
  );
}
