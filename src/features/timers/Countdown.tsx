import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { formatCountdown, getRemainingSeconds, MS_PER_SECOND, type Timer } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import {
  fontFamilies,
  opacities,
  radii,
  textStyles,
  type ColorName,
  type TextVariant,
} from '@/theme';
import { AppText } from '@/ui/AppText';
import { useColors } from '@/ui/useColors';

import { describeStatus } from './timerText';
import { useTickingValue } from './useTickingValue';

/** The longest text that fits a 320 pt screen at the display size with large text, as 9:59:59. */
const MAX_DISPLAY_LENGTH = 7;
const LONG_DISPLAY_SCALE = 0.78;

interface CountdownProps {
  timer: Timer;
  variant: TextVariant;
  color: ColorName;
}

export function Countdown({ timer, variant, color }: CountdownProps): ReactNode {
  const remainingSeconds = useRemainingSeconds(timer);
  const isDone = timer.state === 'done';
  const text = isDone ? t('timers.done') : formatCountdown(remainingSeconds);
  const isLongDisplay = variant === 'display' && text.length > MAX_DISPLAY_LENGTH;
  return (
    <AppText
      role="timer"
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[isDone && styles.doneText, isLongDisplay && styles.longDisplay]}
    >
      {text}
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
  longDisplay: { fontSize: textStyles.display.fontSize * LONG_DISPLAY_SCALE },
  bar: { height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  track: { opacity: opacities.disabled },
});
