import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Timer, TimerState } from '@/lib/timer';
import { borderWidths, radii, sizes, spacing, type ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { Countdown, useStatusText } from './Countdown';
import { useTimersQuery } from './useTimersQuery';

const APPEARANCES: Record<TimerState, { icon: IconSource; fill: ColorName; content: ColorName }> = {
  running: { icon: TimerIcon, fill: 'timerContainer', content: 'timer' },
  paused: { icon: Pause, fill: 'timerContainer', content: 'timer' },
  done: { icon: BellRing, fill: 'highlight', content: 'onHighlight' },
};

/** Shows the soonest timer above the tab bar. */
export function RunningTimerStrip(): ReactNode {
  const [soonestTimer, ...otherTimers] = useTimersQuery().data ?? [];
  if (!soonestTimer) return null;
  return <StripButton timer={soonestTimer} otherCount={otherTimers.length} />;
}

function StripButton({ timer, otherCount }: { timer: Timer; otherCount: number }): ReactNode {
  const colors = useColors();
  const status = useStatusText(timer);
  const { icon, fill, content } = APPEARANCES[timer.state];
  return (
    <Touchable
      accessibilityLabel={t('timers.strip.open', { label: timer.label, status })}
      onPress={() => router.navigate('/timers')}
      style={[
        layout.row,
        styles.strip,
        { backgroundColor: colors[fill], borderColor: colors[content] },
      ]}
    >
      <Icon source={icon} color={content} />
      <View style={[layout.row, layout.grow]}>
        <AppText variant="bodyStrong" color={content} numberOfLines={1} style={layout.shrink}>
          {timer.label}
        </AppText>
        {otherCount > 0 && (
          <AppText variant="small" color={content}>
            {t('timers.strip.more', { count: otherCount })}
          </AppText>
        )}
      </View>
      <Countdown timer={timer} variant="number" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderWidth: borderWidths.thick,
    borderRadius: radii.pill,
  },
});
