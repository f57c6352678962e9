import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { listBakes } from '@/db/bakePages';
import type { Database } from '@/db/database';
import { CreationGate } from '@/features/tier/gates';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { toCalendarDay } from '@/lib/calendar';
import { useDatabase, useFormatter, useServices } from '@/state/appContext';
import { dismissNotice, showNotice } from '@/state/notice';
import { useDatabaseQuery } from '@/state/queries';
import { useSettingsStore } from '@/state/settings';
import { goBack } from '@/ui/navigation';
import { QueryPage } from '@/ui/QueryPage';

import { preloadLog } from '../log/logQuery';
import { BakeEditor } from './BakeEditor';
import { loadEditedBakeStart, loadNewBakeStart, type NewBakeParams } from './editorStart';

export function NewBakeScreen(): ReactNode {
  return (
    <CreationGate kind="bakes">
      <NewBakeEditor />
    </CreationGate>
  );
}

function NewBakeEditor(): ReactNode {
  const params = useLocalSearchParams<NewBakeParams>();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  const { clock } = useServices();
  const tempUnit = useSettingsStore((settings) => settings.tempUnit);
  const query = useDatabaseQuery(['editor', 'newBake', params], () =>
    loadNewBakeStart(
      database,
      params,
      { today: toCalendarDay(clock.getNow()), tempUnit },
      formatter,
    ),
  );

  async function showInLog(bake: Bake): Promise<void> {
    await preloadLog(queryClient, database);
    dismissNotice();
    router.dismissTo({ pathname: '/log', params: { savedBakeId: bake.id } });
    // The bake is saved either way, and Compare is also on its detail screen.
    offerComparison(database, bake).catch(() => undefined);
  }

  return (
    <QueryPage query={query} notFoundKind="recipe">
      {(start) => <BakeEditor start={start} onSaved={showInLog} />}
    </QueryPage>
  );
}

async function offerComparison(database: Database, { id, recipeId }: Bake): Promise<void> {
  if (recipeId === null) return;
  const [latestBake, previousBake] = await listBakes(database, { recipeId }, null, 2);
  if (!previousBake) return;
  // The recipe's default pair is best against latest, which may not include a backdated bake.
  const params = latestBake?.id === id ? { recipeId } : { bakeId: id };
  showNotice({
    message: t('bakes.editor.savedCompare'),
    action: {
      label: t('bakes.editor.compare'),
      onPress: () => router.push({ pathname: '/compare', params }),
    },
  });
}

export function EditBakeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const query = useDatabaseQuery(['editor', 'editedBake', id], (database) =>
    loadEditedBakeStart(database, id, formatter),
  );

  function closeEditor(): void {
    dismissNotice();
    goBack();
  }

  return (
    <QueryPage query={query} notFoundKind="bake">
      {(start) => <BakeEditor start={start} onSaved={closeEditor} />}
    </QueryPage>
  );
}
