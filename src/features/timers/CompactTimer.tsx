import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';

import { Countdown, useStatusText } from './Countdown';
import { TimerControls, type TimerProps } from './TimerControls';
import { describePosition } from './timerText';
import { useNextStep } from './useNextStep';

export function CompactTimer({ timer, actions }: TimerProps): ReactNode {
  const statusText = useStatusText(timer);
  const nextStep = useNextStep(timer, actions);
  return (
    <Card style={styles.card}>
      {timer.position && <AppText variant="label">{describePosition(timer.position)}</AppText>}
      <View style={[layout.wrappingRow, styles.titleRow]}>
        <AppText variant="bodyStrong" numberOfLines={2} style={layout.shrink}>
          {timer.label}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant" style={layout.shrink}>
          {statusText}
        </AppText>
      </View>
      <View style={[layout.wrappingRow, styles.countdownRow]}>
        <Countdown
          timer={timer}
          variant="numberLarge"
          color={timer.state === 'done' ? 'success' : 'timer'}
        />
        <TimerControls timer={timer} actions={actions} />
      </View>
      {nextStep && <Button variant="secondary" {...nextStep} style={styles.nextStep} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  titleRow: { alignItems: 'baseline', rowGap: 0 },
  countdownRow: { justifyContent: 'space-between', marginTop: spacing.xs },
  nextStep: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
