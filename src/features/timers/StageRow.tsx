import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Stage } from '@/lib/recipe';
import type { Timer } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import { borderWidths, radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { Countdown, useStatusText } from './Countdown';

const SMALL_ICON_SIZE = 16;
const MARKER_SIZE = 28;

type StageStatus = 'upcoming' | 'current' | 'finished';

interface StageRowProps {
  stage: Stage;
  number: number;
  isFinished: boolean;
  /** The stage's running or paused timer. */
  activeTimer: Timer | undefined;
  onStart: () => void;
  onTogglePause: (timer: Timer) => void;
}

export function StageRow({ stage, number, activeTimer, ...props }: StageRowProps): ReactNode {
  const inactiveStatus = props.isFinished ? 'finished' : 'upcoming';
  return (
    <Row fill={activeTimer ? 'timerContainer' : undefined}>
      <StageMarker number={number} status={activeTimer ? 'current' : inactiveStatus} />
      <View style={[layout.grow, layout.wrappingRow]}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{stage.name}</AppText>
          {stage.instruction !== '' && (
            <AppText variant="small" color="onSurfaceVariant">
              {stage.instruction}
            </AppText>
          )}
        </View>
        {activeTimer ? (
          <CountdownButton timer={activeTimer} onPress={() => props.onTogglePause(activeTimer)} />
        ) : (
          <StartButton stage={stage} onPress={props.onStart} />
        )}
      </View>
    </Row>
  );
}

function StageMarker({ number, status }: { number: number; status: StageStatus }): ReactNode {
  const colors = useColors();
  const isCurrent = status === 'current';
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`timers.stages.${status}`, { number })}
      style={[
        layout.centered,
        styles.marker,
        { backgroundColor: isCurrent ? colors.timer : colors.surfaceVariant },
      ]}
    >
      {status === 'finished' ? (
        <Icon source={Check} size={SMALL_ICON_SIZE} />
      ) : (
        <AppText variant="number" color={isCurrent ? 'onTimer' : 'onSurface'}>
          {number}
        </AppText>
      )}
    </View>
  );
}

function StartButton({ stage, onPress }: { stage: Stage; onPress: () => void }): ReactNode {
  const duration = useFormatter().formatDuration(stage.minutes);
  return (
    <StageButton
      icon={Play}
      label={t('timers.stages.start', { name: stage.name, duration })}
      onPress={onPress}
    >
      <AppText variant="number" color="timer">
        {duration}
      </AppText>
    </StageButton>
  );
}

function CountdownButton({ timer, onPress }: { timer: Timer; onPress: () => void }): ReactNode {
  const status = useStatusText(timer);
  const isPaused = timer.state === 'paused';
  const labelKey = isPaused ? 'timers.stages.resume' : 'timers.stages.pause';
  return (
    <StageButton
      icon={isPaused ? Play : Pause}
      label={t(labelKey, { name: timer.label, status })}
      onPress={onPress}
    >
      <Countdown timer={timer} variant="number" color="timer" />
    </StageButton>
  );
}

interface StageButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function StageButton({ icon, label, onPress, children }: StageButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, { borderColor: useColors().timer }]}
    >
      <Icon source={icon} color="timer" size={SMALL_ICON_SIZE} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: MARKER_SIZE, minHeight: MARKER_SIZE, borderRadius: radii.pill },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 92 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderRadius: radii.pill,
  },
});
