import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';

import { t } from '@/i18n';
import type { Timer } from '@/lib/timer';
import { buildNextStageRequest, findFurthestTimer, selectRecipeTimers } from '@/lib/timerPosition';
import { useFormatter } from '@/state/appContext';
import type { Action } from '@/ui/Banner';
import type { IconSource } from '@/ui/Icon';

import type { TimerActions } from './useTimerActions';
import { useTimersQuery } from './useTimersQuery';

interface NextStep extends Action {
  icon: IconSource;
  opensEditor: boolean;
}

/**
 * Returns what a done stage timer offers: its next stage, or logging the bake after the last one.
 * Null for any other timer, and when the baker has already started a later stage.
 */
export function useNextStep(timer: Timer | undefined, actions: TimerActions): NextStep | null {
  const formatter = useFormatter();
  const { data: timers = [] } = useTimersQuery();
  if (timer?.state !== 'done' || !timer.position) return null;

  const { position } = timer;
  if (findFurthestTimer(selectRecipeTimers(timers, position.recipeId))?.id !== timer.id)
    return null;

  const nextStage = buildNextStageRequest(position);
  if (!nextStage) {
    return {
      icon: NotebookPen,
      opensEditor: true,
      label: t('timers.logBake'),
      onPress: () =>
        router.navigate(position.isRecipeDeleted ? '/bakes/new' : position.logBakePath),
    };
  }
  return {
    icon: Play,
    opensEditor: false,
    label: t('timers.startNextStage', {
      name: nextStage.label,
      duration: formatter.formatDuration(nextStage.minutes),
    }),
    onPress: () => void actions.startTimer(nextStage),
  };
}
