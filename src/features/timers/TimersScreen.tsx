import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Timer } from '@/lib/timer';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TabHeader } from '@/ui/Headers';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Page, PageBody } from '@/ui/Page';
import { LoadErrorView, LoadingView } from '@/ui/StatusView';
import { useColors } from '@/ui/useColors';

import { CompactTimer } from './CompactTimer';
import { CustomTimerSheet } from './CustomTimerSheet';
import { FeaturedTimer } from './FeaturedTimer';
import { NotificationBanner } from './NotificationBanner';
import { QuickTimers } from './QuickTimers';
import { summarizeTimers } from './timerText';
import { useTimerActions } from './useTimerActions';
import { useTimersQuery } from './useTimersQuery';

export const TimersScreen = memo(function TimersScreen(): ReactNode {
  // Set by a tap on a notification.
  const { timerId } = useLocalSearchParams<{ timerId?: string }>();
  const { data: timers, isError, refetch } = useTimersQuery();

  function renderBody(): ReactNode {
    if (isError) return <LoadErrorView onRetry={refetch} />;
    if (!timers) return <LoadingView />;
    // The key scrolls back to the top, where the tapped timer is.
    return <TimersBody key={timerId} timers={timers} tappedTimerId={timerId} />;
  }

  return (
    <Page>
      <TabHeader label={timers && summarizeTimers(timers)} title={t('common.tabs.timers')} />
      {renderBody()}
    </Page>
  );
});

interface TimersBodyProps {
  timers: Timer[];
  tappedTimerId: string | undefined;
}

function TimersBody({ timers, tappedTimerId }: TimersBodyProps): ReactNode {
  const actions = useTimerActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const featuredTimer = timers.find((timer) => timer.id === tappedTimerId) ?? timers[0];
  const otherTimers = timers.filter((timer) => timer !== featuredTimer);

  return (
    <PageBody>
      <NotificationBanner />
      {featuredTimer ? <FeaturedTimer timer={featuredTimer} actions={actions} /> : <NoTimersCard />}
      {otherTimers.map((timer) => (
        <CompactTimer key={timer.id} timer={timer} actions={actions} />
      ))}
      <QuickTimers onStart={actions.startTimer} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('timers.custom.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomTimerSheet onStart={actions.startTimer} onClose={() => setIsSheetOpen(false)} />
      )}
    </PageBody>
  );
}

function NoTimersCard(): ReactNode {
  const colors = useColors();
  return (
    <Card tone="muted" style={[layout.centered, styles.emptyCard]}>
      <View style={[styles.emptyIcon, { backgroundColor: colors.timer }]}>
        <Icon source={TimerIcon} color="onTimer" size={32} />
      </View>
      <AppText variant="cardTitle" align="center">
        {t('timers.emptyTitle')}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {t('timers.emptyMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as a quick timer's card, so that the buttons do not move when the first one starts.
  emptyCard: { gap: spacing.xs, minHeight: 204 },
  emptyIcon: { marginBottom: spacing.sm, padding: spacing.gap, borderRadius: radii.card },
});
