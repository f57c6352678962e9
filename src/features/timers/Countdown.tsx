import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { formatCountdown, getRemainingSeconds, MS_PER_SECOND, type Timer } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import { fontFamilies, opacities, radii, type ColorName, type TextVariant } from '@/theme';
import { AppText } from '@/ui/AppText';
import { useColors } from '@/ui/useColors';

import { describeStatus } from './timerText';
import { useTickingValue } from './useTickingValue';

interface CountdownProps {
  timer: Timer;
  variant: TextVariant;
  color: ColorName;
}

export function Countdown({ timer, variant, color }: CountdownProps): ReactNode {
  const remainingSeconds = useRemainingSeconds(timer);
  const isDone = timer.state === 'done';
  return (
    <AppText
      role="timer"
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isDone && styles.doneText}
    >
      {isDone ? t('timers.done') : formatCountdown(remainingSeconds)}
    </AppText>
  );
}

/** Hidden from screen readers, which get the same information from the Countdown. */
export function CountdownBar({ timer }: { timer: Timer }): ReactNode {
  const colors = useColors();
  const elapsedFraction = 1 - (useRemainingSeconds(timer) * MS_PER_SECOND) / timer.durationMs;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: colors.scrim }]} />
      <View
        style={[
          styles.bar,
          { width: `${elapsedFraction * 100}%`, backgroundColor: colors.highlight },
        ]}
      />
    </View>
  );
}

export function useRemainingSeconds(timer: Timer): number {
  return useTickingValue(timer, (now) => getRemainingSeconds(timer, now));
}

/** Returns the text of `describeStatus`, which changes at midnight and with the time zone. */
export function useStatusText(timer: Timer): string {
  const formatter = useFormatter();
  return useTickingValue(timer, (now) => describeStatus(timer, now, formatter));
}

const styles = StyleSheet.create({
  doneText: { fontFamily: fontFamilies.title },
  bar: { height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  track: { opacity: opacities.disabled },
});
