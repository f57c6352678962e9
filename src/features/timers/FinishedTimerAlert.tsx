import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsEditorOpen } from '@/features/forms/singleEditor';
import { t } from '@/i18n';
import type { Timer } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import type { Action } from '@/ui/Banner';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { playSuccessHaptic } from '@/ui/haptics';

import { describeCompletion } from './timerText';
import { useNextStep } from './useNextStep';
import { useOpenTimers } from './useOpenTimers';
import type { TimerActions } from './useTimerActions';

interface FinishedTimerAlertProps {
  /** The done timers that the baker has not seen. */
  timers: [Timer, ...Timer[]];
  actions: TimerActions;
  onAcknowledge: () => void;
}

/** A haptic, a screen-reader announcement and, except on the Timers tab, a dialog. */
export function FinishedTimerAlert({
  timers,
  actions,
  onAcknowledge,
}: FinishedTimerAlertProps): ReactNode {
  const [firstTimer] = timers;
  const formatter = useFormatter();
  const nextStep = useNextStep(firstTimer, actions);
  const isEditorOpen = useIsEditorOpen();
  const openTimers = useOpenTimers();
  const isTimersTabVisible = usePathname() === '/timers';
  const hasSeveralTimers = timers.length > 1;
  const { title, body } = hasSeveralTimers
    ? {
        title: t('timers.finished.severalTitle', { count: timers.length }),
        body: timers.map((timer) => timer.label).join('\n'),
      }
    : describeCompletion(firstTimer, formatter);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const acknowledgeTimers = useEffectEvent(onAcknowledge);
  useEffect(() => {
    if (isTimersTabVisible) acknowledgeTimers();
  }, [isTimersTabVisible]);

  function getMainAction(): Action {
    if (hasSeveralTimers) {
      return { label: t('timers.finished.openTimers'), onPress: () => openTimers() };
    }
    if (nextStep && !(nextStep.opensEditor && isEditorOpen)) return nextStep;
    return {
      label: t('timers.finished.dismiss'),
      onPress: () =>
        actions.removeTimers(timers, t('timers.dismissed', { label: firstTimer.label })),
    };
  }

  if (isTimersTabVisible) return null;
  const mainAction = getMainAction();
  return (
    <ConfirmDialog
      title={title}
      message={body}
      actions={[
        {
          label: mainAction.label,
          onPress: () => {
            onAcknowledge();
            mainAction.onPress();
          },
        },
      ]}
      cancelLabel={t('timers.finished.later')}
      onCancel={onAcknowledge}
    />
  );
}
