import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Timer } from '@/lib/timer';
import { sizes, spacing, type ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

import { Countdown, CountdownBar, useStatusText } from './Countdown';
import { TimerControls, type TimerProps } from './TimerControls';
import { describeNextStage, describePosition } from './timerText';
import { useNextStep } from './useNextStep';

/** The filled card of the first timer in the list. */
export function FeaturedTimer({ timer, actions }: TimerProps): ReactNode {
  const statusText = useStatusText(timer);
  const nextStep = useNextStep(timer, actions);
  const isDone = timer.state === 'done';
  const color = isDone ? 'onHighlight' : 'onTimer';

  return (
    <Card tone={isDone ? 'highlight' : 'timer'} style={styles.card}>
      <TimerHeading timer={timer} color={color} />
      <Countdown timer={timer} variant="display" color={color} />
      {!isDone && <CountdownBar timer={timer} />}
      <View style={[layout.row, !isDone && styles.footer]}>
        <View style={layout.grow}>
          <AppText variant="bodyStrong" color={color}>
            {statusText}
          </AppText>
          {timer.position && !isDone && (
            <AppText variant="small" color={color} numberOfLines={2}>
              {describeNextStage(timer.position)}
            </AppText>
          )}
        </View>
        <TimerControls timer={timer} actions={actions} />
      </View>
      {nextStep && <Button variant="secondary" {...nextStep} style={styles.footer} />}
    </Card>
  );
}

function TimerHeading({ timer, color }: { timer: Timer; color: ColorName }): ReactNode {
  const { label, position } = timer;
  const text = (
    <View style={layout.shrink}>
      {position && (
        <AppText variant="label" color={color}>
          {describePosition(position)}
        </AppText>
      )}
      <AppText variant="heading" color={color} numberOfLines={2}>
        {label}
      </AppText>
    </View>
  );
  if (!position || position.isRecipeDeleted) return text;

  return (
    <Touchable
      accessibilityLabel={t('timers.openRecipe', { label, position: describePosition(position) })}
      onPress={() => router.push(`/recipes/${position.recipeId}`)}
      style={[layout.row, styles.recipeLink]}
    >
      {text}
      <Icon source={ChevronRight} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  recipeLink: { justifyContent: 'space-between', minHeight: sizes.touchTarget },
  footer: { marginTop: spacing.sm },
});
