import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Timer } from '@/lib/timer';
import { radii } from '@/theme';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';

import type { TimerActions } from './useTimerActions';

export interface TimerProps {
  timer: Timer;
  actions: TimerActions;
}

export function TimerControls({ timer, actions }: TimerProps): ReactNode {
  const { label, state } = timer;
  if (state === 'done') {
    return (
      <IconButton
        icon={Check}
        label={t('timers.dismiss', { label })}
        onPress={() => actions.removeTimers([timer], t('timers.dismissed', { label }))}
        style={styles.button}
      />
    );
  }
  return (
    <View style={layout.row}>
      <IconButton
        icon={state === 'paused' ? Play : Pause}
        label={t(state === 'paused' ? 'timers.resume' : 'timers.pause', { label })}
        onPress={() => actions.togglePause(timer)}
        style={styles.button}
      />
      <IconButton
        icon={X}
        label={t('timers.cancel', { label })}
        onPress={() => actions.removeTimers([timer], t('timers.cancelled', { label }))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radii.pill } });
