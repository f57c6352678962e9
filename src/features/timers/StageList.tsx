import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Stage } from '@/lib/recipe';
import {
  findFurthestTimer,
  getStageId,
  listFinishedStageIds,
  selectRecipeTimers,
} from '@/lib/timerPosition';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, RowCard } from '@/ui/Card';
import { layout } from '@/ui/layout';

import { NotificationBanner } from './NotificationBanner';
import { StageRow } from './StageRow';
import { useNextStep } from './useNextStep';
import { useTimerActions } from './useTimerActions';
import { useTimersQuery } from './useTimersQuery';

interface StageListProps {
  recipeId: string;
  recipeName: string;
  /** May carry a past bake's minutes. Each stage lasts at least 1 minute. */
  stages: Stage[];
  /** The route that the last stage offers, such as /bakes/new?recipeId=…&factor=2. */
  logBakePath: string;
}

/** A recipe's stages, each with its timer, and the baker's position among them. */
export function StageList({
  recipeId,
  recipeName,
  stages,
  logBakePath,
}: StageListProps): ReactNode {
  const timersQuery = useTimersQuery();
  const actions = useTimerActions();
  const recipeTimers = selectRecipeTimers(timersQuery.data ?? [], recipeId);
  const furthestTimer = findFurthestTimer(recipeTimers);
  const finishedStageIds = listFinishedStageIds(recipeTimers);
  const nextStep = useNextStep(furthestTimer, actions);

  function startStage(stage: Stage, stageIndex: number): void {
    // A later stage continues the same bake, even if the recipe was reopened without its scale.
    const isContinuation = furthestTimer && stageIndex > furthestTimer.position.stageIndex;
    void actions.startTimer({
      label: stage.name,
      minutes: stage.minutes,
      position: {
        recipeId,
        recipeName,
        isRecipeDeleted: false,
        stages: stages.map(({ id, name, minutes }) => ({ id, name, minutes })),
        stageIndex,
        logBakePath: isContinuation ? furthestTimer.position.logBakePath : logBakePath,
      },
    });
  }

  if (stages.length === 0) return <NoStagesCard recipeId={recipeId} />;

  return (
    <View style={layout.stack}>
      {timersQuery.isError && (
        <Banner
          tone="error"
          message={t('timers.stages.loadError')}
          action={{ label: t('common.retry'), onPress: timersQuery.refetch }}
        />
      )}
      <RowCard>
        {stages.map((stage, stageIndex) => (
          <StageRow
            key={stage.id}
            stage={stage}
            number={stageIndex + 1}
            isFinished={finishedStageIds.includes(stage.id)}
            activeTimer={recipeTimers.find(
              (timer) => timer.state !== 'done' && getStageId(timer.position) === stage.id,
            )}
            onStart={() => startStage(stage, stageIndex)}
            onTogglePause={actions.togglePause}
          />
        ))}
        {furthestTimer && (
          <View style={styles.footer}>
            {nextStep && <Button variant="highlight" {...nextStep} style={styles.nextStep} />}
            <Button
              variant="quiet"
              icon={RotateCcw}
              label={t('timers.stages.startOver')}
              onPress={() => actions.removeTimers(recipeTimers, t('timers.stages.startedOver'))}
            />
          </View>
        )}
      </RowCard>
      {furthestTimer && <NotificationBanner />}
    </View>
  );
}

function NoStagesCard({ recipeId }: { recipeId: string }): ReactNode {
  return (
    <Card tone="muted" style={styles.emptyCard}>
      <AppText variant="rowTitle">{t('timers.stages.emptyTitle')}</AppText>
      <AppText color="onSurfaceVariant">{t('timers.stages.emptyMessage')}</AppText>
      <Button
        variant="text"
        icon={Plus}
        label={t('timers.stages.addStages')}
        onPress={() => router.push(`/recipes/${recipeId}/edit`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gap, paddingVertical: spacing.xs },
  nextStep: { marginTop: spacing.sm },
  emptyCard: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
});
